import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace';

/**
 * What `read`, a function that never changes, makes of a file on this device. Undefined until
 * then, and null if the file is gone or cannot be read.
 */
export function useStoredFile<Value>(
  path: string,
  read: (uri: string) => Promise<Value>,
): Value | null | undefined {
  const { files } = useWorkspace();
  const [found, setFound] = useState<{ path: string; value: Value | null }>();
  useEffect(() => {
    void files
      .uri(path)
      .then((uri) => (uri ? read(uri) : null))
      .catch(() => null)
      .then((value) => setFound({ path, value }));
  }, [files, path, read]);
  return found?.path === path ? found.value : undefined;
}
