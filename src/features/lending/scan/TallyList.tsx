import type { ReactElement } from 'react';
import { tallyOf, waitingFor, type ScanMode, type Step, type TallyRow } from '@/core/lending/scan';
import { countsFor } from '@/core/lending/lines';
import { splitOf } from '@/core/lending/takeBack';
import { undoEntries } from '@/core/lending/undo';
import type { Item, Movement } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { useScrollToTop } from '@/features/items/useScrollToTop';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { formatCount } from '@/i18n/common';
import { countText, joinParts, unitsOf } from '@/i18n/lending';
import { scanText as text } from '@/i18n/lendingScan';
import { Badge, Column, List, Row, SectionHeading, Text, useToast, type Action } from '@/ui';
import { describeEntries } from '../history/describe';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { describeHarm } from '../wording';

const THUMBNAIL = 40;

interface Props {
  mode: ScanMode;
  steps: readonly Step[];
  /** Lends the whole plan, or returns everything. */
  all: Action;
  onAsk(item: Item, replaces?: readonly Movement[]): void;
}

type Listed = { key: string } & (
  | { type: 'heading'; title: string; action: Action }
  | ({ type: 'moved' } & TallyRow)
  | { type: 'waiting'; item: Item; qty: number }
);

/** What this visit has moved, latest first, and then what is still waiting. */
export function TallyList({ mode, steps, all, onAsk }: Props): ReactElement {
  const { db, session, sessionId } = useSession();
  const { attempt } = useLedger();
  const toast = useToast();
  const list = useScrollToTop<Listed>(`${mode} ${steps.length}`);
  const { rows, units, latest } = tallyOf(db, sessionId, steps);
  const waiting = waitingFor(db, sessionId, mode);

  function undoLast(): void {
    if (!attempt(undoEntries, { entries: latest }).ok) return;
    toast(text.undone(describeEntries(db, session, latest).title));
  }

  const section = (title: string, action: Action, listed: Listed[]): Listed[] =>
    listed.length > 0 ? [{ type: 'heading', key: action.label, title, action }, ...listed] : [];
  const data = [
    ...section(
      text.tally[mode](units),
      { label: text.undoLast, icon: 'undo', onPress: undoLast },
      rows.map((row) => ({ type: 'moved', ...row })),
    ),
    ...section(
      text.waiting[mode],
      all,
      waiting.map((row) => ({ type: 'waiting', key: row.item.id, ...row })),
    ),
  ];

  function metaOf({ item, movements }: TallyRow): string {
    if (mode === 'lend') return countText.available(stockOf(db, item).available);
    return joinParts(
      ...describeHarm(splitOf(movements)),

      countText.stillOut(countsFor(db, sessionId, item.id).stillOut),
    );
  }

  function renderRow(row: Listed): ReactElement {
    if (row.type === 'heading') return <SectionHeading title={row.title} action={row.action} />;
    const { item, qty } = row;
    const look = {
      title: item.title,
      leading: <Thumbnail photoId={item.photoIds[0]} size={THUMBNAIL} />,
    };
    if (row.type === 'waiting') {
      const meta = (mode === 'lend' ? countText.toLend : countText.out)(qty);
      return <Row {...look} meta={meta} onPress={() => onAsk(item)} />;
    }
    return (
      <Row
        {...look}
        meta={metaOf(row)}
        label={joinParts(text.change(unitsOf(qty, item.title)), metaOf(row))}
        trailing={<Badge label={formatCount(qty)} icon="pencil" tone="accent" large />}
        onPress={() => onAsk(item, row.movements)}
      />
    );
  }

  const idle = mode === 'return' && data.length === 0;
  return (
    <List
      ref={list}
      data={data}
      keyOf={({ key }) => key}
      getItemType={({ type }) => type}
      renderRow={renderRow}
      footer={
        // With no rows, this is what lets a keyboard scroll the list.
        <Column tabIndex={data.length === 0 ? 0 : undefined}>
          <Text variant="meta" align="center">
            {idle ? text.nothingOut : text.help[mode]}
          </Text>
        </Column>
      }
    />
  );
}
