import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/features/shell/Screen';
import { sessionText as text } from '@/i18n/lending';
import { Segments } from '@/ui';
import { BillButtons, BillView } from '../bill/BillView';
import { HistoryView } from '../history/HistoryView';
import { scanHref } from '../links';
import { SessionScope, useSession } from '../SessionScope';
import { ItemsView } from './ItemsView';
import { NextSteps } from './NextSteps';
import { useSessionActions } from './useSessionActions';

const views = { items: ItemsView, bill: BillView, history: HistoryView };
const viewNames = ['items', 'bill', 'history'] as const;

export function SessionScreen({ id }: { id: string }): ReactElement {
  return (
    <SessionScope id={id}>
      <Session />
    </SessionScope>
  );
}

function Session(): ReactElement {
  const router = useRouter();
  const { session, status } = useSession();
  const actions = useSessionActions();
  const [chosen, setChosen] = useState<keyof typeof views>('items');
  const offered = viewNames.filter((name) => name !== 'bill' || session.isRental);
  const view = offered.includes(chosen) ? chosen : 'items';
  const Body = views[view];
  const scan = (): void => router.push(scanHref(session.id, actions.likelyMode));
  return (
    <Screen
      title={session.borrowerName}
      back="/out"
      scroll={false}
      menu={actions.menu}
      onScan={status === 'closed' ? undefined : scan}
      toolbar={
        <Segments
          label={text.views.label}
          options={offered.map((value) => ({ value, label: text.views[value] }))}
          value={view}
          onChange={(next) => setChosen(next)}
        />
      }
      footer={view === 'bill' ? <BillButtons /> : <NextSteps />}
    >
      <Body onShowBill={() => setChosen('bill')} />
    </Screen>
  );
}
