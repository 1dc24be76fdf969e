import type { Command } from '@/core/data/transaction';
import { undoBulkEdit, type BulkEdit } from '@/core/items/bulk';
import { limits } from '@/core/limits';
import { useRun } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { selectionText } from '@/i18n/itemList';
import { taxonomyText } from '@/i18n/taxonomy';
import { useToast } from '@/ui';

type RunBulkEdit = <Input>(
  command: Command<Input, BulkEdit, { kind: 'notFound' } | { kind: 'tooManyTags' }>,
  input: Input,
  describe: (changed: number) => string,
) => boolean;

/** Runs a change to several items, and reports it with an offer to undo. */
export function useBulkEdit(): RunBulkEdit {
  const run = useRun();
  const toast = useToast();

  function undo(edit: BulkEdit): void {
    const result = run(undoBulkEdit, edit);
    if (!result.ok) toast(describeFailure(result.failure), { error: true });
  }

  return (command, input, describe) => {
    const result = run(command, input);
    if (!result.ok) {
      const { failure } = result;
      const message =
        failure.kind === 'tooManyTags'
          ? taxonomyText.tooManyTags(limits.tagsPerItem)
          : describeFailure(failure);
      toast(message, { error: true });
    } else if (result.value.length === 0) toast(selectionText.unchanged);
    else toast(describe(result.value.length), { undo: () => undo(result.value) });
    return result.ok;
  };
}
