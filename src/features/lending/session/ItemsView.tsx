import type { ReactElement } from 'react';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { clashesOf } from '@/core/lending/availability';
import { lossesOn } from '@/core/lending/itemHistory';
import { countsOf, linesOf } from '@/core/lending/lines';
import { gather } from '@/core/lending/lists';
import type { BorrowLine } from '@/core/records/registry';
import { RefusalNotice } from '@/features/sync/RefusalNotice';
import { sessionText as text } from '@/i18n/lending';
import { Chip, Chips, Empty, List, SectionHeading, type Action } from '@/ui';
import { AttentionNotice } from '../attention/AttentionNotice';
import { ProposalsNotice } from '../bill/Proposals';
import { ClashNotice } from '../ClashNotice';
import { DocumentRows } from '../documents/DocumentRows';
import { Losses } from '../Losses';
import { useMoves } from '../scan/useMoves';
import { useSession } from '../SessionScope';
import { LineRow } from './LineRow';
import { Summary } from './Summary';
import { useSessionActions } from './useSessionActions';

type Listed = BorrowLine | { type: 'heading'; id: string; title: string };

/** What went out in a box or kit stays together, under its name. Finished lines come last. */
function underHeadings(db: Catalogue, lines: readonly BorrowLine[]): Listed[] {
  const isDone = (line: BorrowLine): number => {
    const { stillOut, toLend } = countsOf(db, line);
    return Number(stillOut + toLend === 0);
  };
  const sorted = [...lines].sort((a, b) => isDone(a) - isDone(b));
  const groups = gather(sorted, ({ containerId }) => containerId);
  return groups.flatMap((group): Listed[] => {
    const kit = getRecord(db, 'container', group[0].containerId);
    if (!kit && groups.length === 1) return group;
    return [
      { type: 'heading', id: kit?.id ?? 'loose', title: kit?.name ?? text.looseItems },
      ...group,
    ];
  });
}

export function ItemsView({ onShowBill }: { onShowBill(): void }): ReactElement {
  const { db, session, sessionId, now, status } = useSession();
  const lines = linesOf(db, sessionId);
  const clashes = clashesOf(db, { session, now });
  const shortOf = new Map(clashes.map(({ item, short }) => [item.id, short]));
  return (
    <List
      data={underHeadings(db, lines)}
      keyOf={({ id }) => id}
      getItemType={({ type }) => type}
      renderRow={(row) =>
        row.type === 'heading' ? (
          <SectionHeading title={row.title} />
        ) : (
          <LineRow line={row} short={shortOf.get(row.itemId) ?? 0} />
        )
      }
      header={
        <>
          <RefusalNotice recordId={sessionId} />
          <AttentionNotice db={db} sessionId={sessionId} />
          <Summary />
          <ProposalsNotice onPress={onShowBill} />
          <ClashNotice clashes={clashes} />
          {status !== 'closed' && <Shortcuts />}
        </>
      }
      empty={
        <Empty
          icon="package-variant"
          tone="neutral"
          {...text.empty[status === 'overdue' ? 'open' : status]}
        />
      }
      footer={
        lines.length > 0 && (
          <>
            <Losses db={db} losses={lossesOn(db, lines)} naming="item" />
            <DocumentRows kind="handOver" />
          </>
        )
      }
    />
  );
}

/** Ways to lend, plan and return without the camera. */
function Shortcuts(): ReactElement {
  const { status } = useSession();
  const { totals, planKit } = useSessionActions();
  const lending = useMoves('lend');
  const returning = useMoves('return');
  const actions: Action[] = status === 'upcoming' ? [planKit] : [lending.search, lending.kit];
  if (totals.toLend > 0) actions.unshift(lending.all);
  if (totals.stillOut > 0) actions.unshift(returning.all);
  return (
    <Chips scroll>
      {actions.map(({ label, icon, onPress }) => (
        <Chip key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </Chips>
  );
}
