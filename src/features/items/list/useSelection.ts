import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null while rows open their item instead of being ticked. */
  ids: ReadonlySet<string> | null;
  /** The same function on every render, so rows that take it are not drawn again. */
  toggle(id: string): void;
  select(ids: readonly string[]): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => listener.remove();
    }, [selecting]),
  );

  return { ids, toggle, select: (next) => setIds(new Set(next)), end: () => setIds(null) };
}
