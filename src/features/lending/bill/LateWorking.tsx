import type { ReactElement } from 'react';
import { sumOf } from '@/core/lending/lists';
import { lateLines } from '@/core/lending/overtime';
import { formatMoney } from '@/core/numbers';
import { proposalText as text } from '@/i18n/lendingBill';
import { Group } from '@/ui';
import { useSession } from '../SessionScope';
import { titleOf } from '../wording';
import { AmountRow } from './AmountRow';
import { describeWorking } from './rows';

/** How a proposed late fee comes about, for the borrower who asks. */
export function LateWorking({ proposed }: { proposed: number }): ReactElement {
  const { db, session, now } = useSession();
  const lines = lateLines(db, session, now);
  const settled = sumOf(lines, ({ amount }) => amount) - proposed;
  return (
    <Group title={text.working}>
      {lines.map(({ line, qty, days, amount }) => (
        <AmountRow
          key={`${line.id} ${days}`}
          label={titleOf(db, line)}
          detail={describeWorking(line, qty, days)}
          value={formatMoney(amount)}
        />
      ))}
      {settled > 0 && <AmountRow label={text.settled} value={formatMoney(-settled)} />}
    </Group>
  );
}
