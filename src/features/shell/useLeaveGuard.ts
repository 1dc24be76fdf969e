import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { unsavedQuestion } from '@/i18n/common';
import { guardLeaving } from '@/services/device/leaving';
import { useConfirm } from '@/ui';

/**
 * Asks before a screen with unsaved edits is left. After a save, call the function that it
 * gives, and then navigate.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);
  const ask = useCallback(
    async () => (released.current = await confirm(unsavedQuestion)),
    [confirm],
  );
  useEffect(() => {
    released.current = false;
    const holds = (): boolean => !released.current && navigation.isFocused();
    return dirty ? guardLeaving({ holds, ask }) : undefined;
  }, [dirty, navigation, ask]);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
