import type { ReactElement } from 'react';
import { effectOf } from '@/core/lending/bill';
import { sumOf } from '@/core/lending/lists';
import { acceptProposals, canAccept, proposalsFor, type Proposal } from '@/core/lending/proposals';
import { formatMoney } from '@/core/numbers';
import { joinParts } from '@/i18n/lending';
import { chargeNames, proposalText as text } from '@/i18n/lendingBill';
import { Button, Group, Row, Text } from '@/ui';
import { useSession } from '../SessionScope';
import { FormSheet } from '../sheets/FormSheet';
import { useLedger } from '../useLedger';
import { AmountRow } from './AmountRow';
import { LateWorking } from './LateWorking';
import { describeReason } from './rows';
import { SumFields, useSumForm } from './sumForm';

export function Proposals(): ReactElement | null {
  const { db, session, sessionId, now, openSheet } = useSession();
  const { attempt, announce } = useLedger();
  const proposals = proposalsFor(db, session, now);
  if (proposals.length === 0) return null;
  const open = proposals.filter((proposal) => canAccept(db, sessionId, proposal));
  const priced = open.filter(({ amount }) => amount !== null);

  function acceptPriced(): void {
    const result = attempt(acceptProposals, { sessionId, proposals: priced });
    if (result.ok) announce(text.accepted(priced.length), result.value);
  }

  const sum = sumOf(priced, ({ kind, amount }) => effectOf({ kind, amount: amount ?? 0 }));
  return (
    <Group title={text.title} note={open.length < proposals.length ? text.closedNote : text.note}>
      {proposals.map((proposal) => (
        <AmountRow
          key={proposal.id}
          label={chargeNames[proposal.kind]}
          detail={describeReason(db, proposal)}
          value={describeAmount(proposal)}
          proposed={open.includes(proposal)}
          onPress={
            open.includes(proposal)
              ? () => openSheet(<ProposalSheet proposal={proposal} />)
              : undefined
          }
        />
      ))}
      {priced.length > 0 && (
        <Button
          label={(sum < 0 ? text.creditSum : text.addSum)(formatMoney(Math.abs(sum)))}
          variant="text"
          onPress={acceptPriced}
        />
      )}
    </Group>
  );
}

function describeAmount({ kind, amount }: Proposal): string {
  return amount === null ? text.noAmount : formatMoney(effectOf({ kind, amount }));
}

/** Says, away from the bill, that something waits on it. */
export function ProposalsNotice({ onPress }: { onPress(): void }): ReactElement | null {
  const { db, session, now } = useSession();
  const waiting = proposalsFor(db, session, now).filter((one) => canAccept(db, session.id, one));
  if (waiting.length === 0) return null;
  const names = new Set(waiting.map(({ kind }) => chargeNames[kind]));
  return (
    <Row
      title={text.waiting(waiting.length)}
      meta={joinParts(...names)}
      icon="receipt-text-outline"
      tone="amber"
      onPress={onPress}
    />
  );
}

function ProposalSheet({ proposal }: { proposal: Proposal }): ReactElement {
  const { db, sessionId } = useSession();
  const { form, save, record } = useSumForm(proposal.amount, (run, { amount, note }) =>
    run(acceptProposals, { sessionId, note, proposals: [{ ...proposal, amount }] }),
  );
  return (
    <FormSheet
      title={chargeNames[proposal.kind]}
      dirty={form.dirty}
      submit={{ label: text.accept, onPress: save }}
      other={{ label: text.waive, onPress: () => record({ amount: 0, note: form.values.note }) }}
    >
      <Text>{describeReason(db, proposal)}</Text>
      <SumFields form={form} onSubmit={save} />
      {proposal.kind === 'late' && <LateWorking proposed={proposal.covers} />}
    </FormSheet>
  );
}
