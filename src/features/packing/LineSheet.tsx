import { useState, type ReactElement } from 'react';
import { setPackingRowsDeleted, setQtyNeeded, type PackingLine } from '@/core/packing/rows';
import { stockOf } from '@/core/stock/stock';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { packingRowText as text } from '@/i18n/packing';
import { Button, Field, Inline, Sheet, Stepper, useToast } from '@/ui';

export function LineSheet({
  line: { row, item },
  onClose,
}: {
  line: PackingLine;
  onClose(): void;
}): ReactElement {
  const run = useRun();
  const toast = useToast();
  const { available } = useCatalogueValue((db) => stockOf(db, item));
  const [qtyNeeded, setQuantity] = useState(row.qtyNeeded);
  const dirty = qtyNeeded !== row.qtyNeeded;

  function save(): void {
    if (dirty) run(setQtyNeeded, { rowId: row.id, qtyNeeded });
    onClose();
  }

  function remove(): void {
    const setDeleted = (deleted: boolean): unknown =>
      run(setPackingRowsDeleted, { rowIds: [row.id], deleted });
    setDeleted(true);
    onClose();
    toast(text.removed(item.title), { undo: () => setDeleted(false) });
  }

  return (
    <Sheet
      title={item.title}
      dirty={dirty}
      onClose={onClose}
      footer={
        <Inline wrap>
          <Button label={text.remove} variant="secondary" danger grow onPress={remove} />
          <Button label={common.save} grow onPress={save} />
        </Inline>
      }
    >
      <Field label={text.quantity} hint={text.available(available)}>
        <Stepper
          label={text.quantity}
          min={1}
          value={qtyNeeded}
          onChange={setQuantity}
          onSubmit={save}
        />
      </Field>
    </Sheet>
  );
}
