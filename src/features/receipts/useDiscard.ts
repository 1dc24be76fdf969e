import { useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { receiptText as text } from '@/i18n/receipts';
import { useConfirm, type Action } from '@/ui';
import { useGoBack } from '../shell/useGoBack';

export function useDiscard(id: string, beforeLeaving?: () => void): Action {
  const { jobs } = useWorkspace();
  const confirm = useConfirm();
  const goBack = useGoBack('/receipt');
  return {
    label: text.discard,
    icon: 'trash-can-outline',
    danger: true,
    async onPress() {
      const question = { ...text.discardQuestion, confirmLabel: common.discard, danger: true };
      if (!(await confirm(question))) return;
      beforeLeaving?.();
      goBack();
      jobs.dismissReceipt(id);
    },
  };
}
