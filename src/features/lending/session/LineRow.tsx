import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { getRecord } from '@/core/data/catalogue';
import { countsOf } from '@/core/lending/lines';
import type { BorrowLine, Item } from '@/core/records/registry';
import { lineTally } from '@/core/stock/tally';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { countText, joinParts, sessionText } from '@/i18n/lending';
import { ActionSheet, Badge, Inline, Row, type Action } from '@/ui';
import { PriceSheet } from '../bill/PriceSheet';
import { useMoves } from '../scan/useMoves';
import { useSession } from '../SessionScope';
import { PlanSheet } from '../sheets/PlanSheet';
import { describeCounts, describeHarmLeft, describeOutstanding } from '../wording';

const text = sessionText.line;

export function LineRow({ line, short }: { line: BorrowLine; short: number }): ReactElement {
  const router = useRouter();
  const { db, session, status, openSheet, closeSheet } = useSession();
  const lending = useMoves('lend');
  const returning = useMoves('return');
  const item = getRecord(db, 'item', line.itemId);
  const title = item?.title ?? sessionText.unknownItem;
  const counts = countsOf(db, line);
  const outstanding = describeOutstanding(counts, status);
  const meta = describeCounts(db, line);
  const warnings = describeHarmLeft(lineTally(db, line.id));
  if (counts.excess > 0) warnings.push(countText.excess(counts.excess));
  if (short > 0) warnings.push(countText.short(short));

  function offerActions(chosen: Item): void {
    const showItem = (): void => router.push(`/item/${chosen.id}`);
    if (status === 'closed') return showItem();
    const actions: (Action | false)[] = [
      counts.stillOut > 0 && {
        label: text.takeBack,
        icon: 'tray-arrow-down',
        onPress: () => returning.ask(chosen),
      },
      { label: text.lend, icon: 'tray-arrow-up', onPress: () => lending.ask(chosen) },
      {
        label: text.plan,
        icon: 'calendar-edit',
        onPress: () => openSheet(<PlanSheet item={chosen} />),
      },
      session.isRental && {
        label: text.price,
        icon: 'tag-outline',
        onPress: () => openSheet(<PriceSheet line={line} />),
      },
      { label: text.open, icon: 'open-in-app', onPress: showItem },
    ];
    const offered = actions.filter((action) => action !== false);
    openSheet(<ActionSheet title={title} actions={offered} onClose={closeSheet} />);
  }

  return (
    <Row
      leading={<Thumbnail photoId={item?.photoIds[0]} />}
      title={title}
      meta={meta === outstanding ? undefined : meta}
      label={joinParts(title, ...new Set([outstanding, meta]), ...warnings)}
      trailing={
        outstanding ? (
          <Badge label={outstanding} large />
        ) : (
          counts.qtyOut > 0 &&
          counts.excess === 0 && <Badge label={countText.resolved} tone="green" icon="check" />
        )
      }
      onPress={item && (() => offerActions(item))}
    >
      {warnings.length > 0 && (
        <Inline wrap gap="xs">
          {warnings.map((label) => (
            <Badge key={label} label={label} tone="amber" />
          ))}
        </Inline>
      )}
    </Row>
  );
}
