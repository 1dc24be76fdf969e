import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { recordCount } from '@/core/checks/restock';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { restockText as text } from '@/i18n/check';
import { common, describeFailure } from '@/i18n/common';
import { quantityText } from '@/i18n/itemEditor';
import { Button, CountField, Inline, rules, Sheet, useForm, useToast } from '@/ui';

export function CountSheet({ item, onClose }: { item: Item; onClose(): void }): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const { quantity, out } = useCatalogueValue((db) => stockOf(db, item));
  const form = useForm({ quantity: String(quantity) }, { quantity: rules.count });

  function save(): void {
    const count = form.validate();
    if (!count) return;
    const saved = run(recordCount, { itemId: item.id, ...count });
    if (!saved.ok) {
      const { failure } = saved;
      return form.setError(
        'quantity',
        failure.kind === 'fewerThanOut'
          ? quantityText.fewerThanOut(failure.out)
          : describeFailure(failure),
      );
    }
    onClose();
    toast(text.counted(item.title, count.quantity));
  }

  function openItem(): void {
    onClose();
    router.push(`/item/${item.id}`);
  }

  return (
    <Sheet
      title={item.title}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Inline wrap>
          <Button
            label={text.openItem}
            variant="secondary"
            grow
            disabled={form.dirty}
            onPress={openItem}
          />
          <Button label={common.save} grow onPress={save} />
        </Inline>
      }
    >
      <CountField
        {...form.field('quantity')}
        label={text.count}
        hint={text.countHint(out)}
        autoFocus
        onSubmit={save}
      />
    </Sheet>
  );
}
