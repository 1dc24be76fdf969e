import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { getLive } from '@/core/data/catalogue';
import { recentBorrowers } from '@/core/lending/overview';
import { defaultDates } from '@/core/lending/periods';
import { startSessionWith } from '@/core/lending/start';
import { packingLines } from '@/core/packing/rows';
import { stockOf } from '@/core/stock/stock';
import { Screen } from '@/features/shell/Screen';
import { useLeaveGuard } from '@/features/shell/useLeaveGuard';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { useRun } from '@/hooks/useWorkspace';
import { countText, outText, termsText as text } from '@/i18n/lending';
import { Button, CountField, Notice, rules, useForm, useToast } from '@/ui';
import { explain } from '../failures';
import { sessionHref } from '../links';
import { TermsFields } from './TermsFields';
import { useTermsForm } from './useTermsForm';

/** It may start from an item, or from a packing list. */
export function NewSessionScreen({
  itemId,
  listId,
}: {
  itemId?: string;
  listId?: string;
}): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const db = useCatalogue();
  const now = useNow();
  const { timeZone, taxRate } = settingsOf(db);
  const item = getLive(db, 'item', itemId);
  const list = getLive(db, 'packingList', listId);
  const recent = useMemo(() => recentBorrowers(db), [db]);
  const form = useTermsForm({
    borrowerName: list ? list.eventLabel || list.name : '',
    contactNote: '',
    // A team mostly rents or mostly lends.
    isRental: recent[0]?.isRental ?? false,
    taxRate,
    ...defaultDates(now, timeZone),
  });
  const units = useForm({ qty: '1' }, { qty: rules.count });
  const release = useLeaveGuard(form.dirty);
  const isBooking = form.values.startAt > now;

  function save(): void {
    const [wanted, terms] = [units.validate(), form.validate()];
    if (!terms || !wanted) return;
    const first = item && { itemId: item.id, ...wanted };
    const result = run(startSessionWith, { terms, listId: list?.id, first });
    if (result.ok) {
      release();
      return router.replace(sessionHref(result.value.id));
    }
    const { kind } = result.failure;
    const message = explain(result.failure);
    if (kind === 'dueBeforeStart') form.setError('dueAt', message);
    else if (kind === 'notAvailable' || kind === 'noUnits') units.setError('qty', message);
    else toast(message, { error: true });
  }

  return (
    <Screen
      title={outText.newSession}
      back="/out"
      footer={<Button label={isBooking ? text.book : text.create} onPress={save} />}
    >
      {list && <Notice message={text.fromList(list.name, packingLines(db, list.id).length)} />}
      {item && (
        <CountField
          label={text.quantityOf(item.title)}
          hint={countText.available(stockOf(db, item).available)}
          {...units.field('qty')}
        />
      )}
      <TermsFields form={form} timeZone={timeZone} recent={recent} />
    </Screen>
  );
}
