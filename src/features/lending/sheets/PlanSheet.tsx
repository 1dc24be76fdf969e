import type { ReactElement } from 'react';
import { availabilityOf, clashOver } from '@/core/lending/availability';
import { plan } from '@/core/lending/lend';
import { countsFor, findLine } from '@/core/lending/lines';
import type { Item } from '@/core/records/registry';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { planText as text } from '@/i18n/lending';
import { CountField, rules, useForm } from '@/ui';
import { ClashNotice } from '../ClashNotice';
import { explain } from '../failures';
import { useSession } from '../SessionScope';
import { FormSheet } from './FormSheet';
import { countSoFar } from './typed';

export function PlanSheet({ item }: { item: Item }): ReactElement {
  const { db, session, sessionId, now, closeSheet } = useSession();
  const run = useRun();
  const planned = findLine(db, sessionId, item.id)?.qtyPlanned ?? 0;
  const { stillOut, qtyOut } = countsFor(db, sessionId, item.id);
  const form = useForm({ qty: String(planned || qtyOut || 1) }, { qty: rules.count });
  const availability = availabilityOf(db, item, { session, now });
  const needed = stillOut + Math.max(0, countSoFar(form.values.qty) - qtyOut);

  function setPlan(values: { qty: number } | null): void {
    if (!values) return;
    const result = run(plan, { sessionId, itemId: item.id, ...values });
    if (result.ok) closeSheet();
    else form.setError('qty', explain(result.failure));
  }
  const save = (): void => setPlan(form.validate());
  const remove = { label: text.remove, danger: true, onPress: () => setPlan({ qty: 0 }) };

  return (
    <FormSheet
      title={item.title}
      dirty={form.dirty}
      submit={{ label: common.save, onPress: save }}
      other={planned > 0 ? remove : undefined}
    >
      <CountField
        label={text.quantity}
        hint={text.free(availability.free)}
        autoFocus
        {...form.field('qty')}
        onSubmit={save}
      />
      <ClashNotice clashes={[clashOver(availability, needed)]} />
    </FormSheet>
  );
}
