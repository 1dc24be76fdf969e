import { deleteItems, restoreItems } from '@/core/items/remove';
import { useRun } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { itemDeletionText as text } from '@/i18n/items';
import { useConfirm, useToast } from '@/ui';

interface ItemDeletion {
  /** Deletes with an offer to undo, or explains why not. Tells whether any were deleted. */
  remove(itemIds: readonly string[]): boolean;
  restore(itemIds: readonly string[]): void;
}

export function useItemDeletion(): ItemDeletion {
  const run = useRun();
  const toast = useToast();
  const confirm = useConfirm();

  function restore(itemIds: readonly string[]): void {
    const result = run(restoreItems, { itemIds });
    if (!result.ok) return toast(describeFailure(result.failure), { error: true });
    const losses = (['lostCode', 'lostPlace'] as const)
      .filter((loss) => result.value[loss].length > 0)
      .map((loss) => text[loss](result.value[loss].length));
    toast([text.restored(itemIds.length), ...losses].join('; '), { error: losses.length > 0 });
  }

  function remove(itemIds: readonly string[]): boolean {
    const result = run(deleteItems, { itemIds });
    if (result.ok) {
      const { deletedIds, kept } = result.value;
      const count = deletedIds.length;
      toast(kept.length > 0 ? text.deletedSome(count, kept.length) : text.deleted(count), {
        undo: () => restore(deletedIds),
      });
    } else if (result.failure.kind === 'itemInUse') {
      void confirm({
        title: text.refusedTitle(itemIds.length),
        message: text.inUse(result.failure.item.title, result.failure.borrowers),
        confirmLabel: text.understood,
        cancelLabel: null,
      });
    } else toast(describeFailure(result.failure), { error: true });
    return result.ok;
  }

  return { remove, restore };
}
