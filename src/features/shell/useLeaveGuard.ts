import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { unsavedQuestion } from '@/i18n/common';
import { useConfirm } from '@/ui';

/**
 * Asks before a screen with unsaved edits is left. After a save, call the function that it
 * gives, and then navigate.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);
  useEffect(() => {
    released.current = false;
  }, [dirty]);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirm(unsavedQuestion))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
