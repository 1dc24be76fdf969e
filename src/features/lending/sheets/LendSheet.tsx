import type { ReactElement } from 'react';
import { availabilityOf, clashOver } from '@/core/lending/availability';
import { lend } from '@/core/lending/lend';
import { countsFor } from '@/core/lending/lines';
import { sumOf } from '@/core/lending/lists';
import type { Item, Movement } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { useRun } from '@/hooks/useWorkspace';
import { countText, joinParts } from '@/i18n/lending';
import { lendText } from '@/i18n/lendingScan';
import { CountField, Notice, rules, useForm } from '@/ui';
import { ClashNotice } from '../ClashNotice';
import { explain } from '../failures';
import { useSession } from '../SessionScope';
import { describeCautions } from '../wording';
import { FormSheet } from './FormSheet';
import { countSoFar } from './typed';

export interface MoveSheetProps {
  item: Item;
  /** Scans that the typed quantity takes the place of. */
  replaces?: readonly Movement[];
  onMoved(movements: Movement[]): void;
}

export function LendSheet({ item, replaces = [], onMoved }: MoveSheetProps): ReactElement {
  const { db, session, sessionId, now, closeSheet } = useSession();
  const run = useRun();
  const scanned = sumOf(replaces, ({ qty }) => qty);
  const available = stockOf(db, item).available + scanned;
  const { stillOut, toLend } = countsFor(db, sessionId, item.id);
  const form = useForm(
    { qty: String(scanned || Math.min(toLend, available) || 1) },
    { qty: rules.count },
  );
  const qty = countSoFar(form.values.qty);
  const availability = availabilityOf(db, item, { session, now, outNow: true });
  const clash = clashOver(availability, stillOut - scanned + qty);
  const cautions = describeCautions(db, item, now).join(' ');

  function save(): void {
    const values = form.validate();
    if (!values) return;
    const result = run(lend, { sessionId, itemId: item.id, replaces, ...values });
    if (!result.ok) return form.setError('qty', explain(result.failure));
    closeSheet();
    onMoved([result.value]);
  }

  return (
    <FormSheet
      title={item.title}
      dirty={form.dirty}
      submit={{ label: lendText.confirm, onPress: save }}
    >
      <CountField
        label={lendText.quantity}
        hint={joinParts(
          countText.available(available),
          toLend > 0 && countText.planned(toLend + scanned),
        )}
        autoFocus
        {...form.field('qty')}
        onSubmit={save}
      />
      {cautions !== '' && <Notice tone="amber" message={cautions} />}
      {qty <= available && <ClashNotice clashes={[clash]} />}
    </FormSheet>
  );
}
