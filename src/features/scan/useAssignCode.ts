import { codeKey } from '@/core/catalogue/codeKey';
import { assignCode, type Coded } from '@/core/catalogue/codes';
import { useRun } from '@/hooks/useWorkspace';
import { codeText } from '@/i18n/scan';
import { useConfirm, useToast } from '@/ui';
import { describeCodeFailure } from './describeCodeFailure';

/** Asks first if that would orphan printed labels, shows any refusal, and tells whether it was done. */
export function useAssignCode(): (record: Coded, code: string) => Promise<boolean> {
  const run = useRun();
  const confirm = useConfirm();
  const toast = useToast();
  return async ({ type, id, qrCode }, code) => {
    const replaces = qrCode && codeKey(qrCode) !== codeKey(code);
    if (replaces && !(await confirm(codeText.replaceQuestion(qrCode)))) return false;
    const assigned = run(assignCode, { type, id, code });
    if (!assigned.ok) toast(describeCodeFailure(assigned.failure), { error: true });
    return assigned.ok;
  };
}
