import type { ReactElement } from 'react';
import { acceptProposals, canAccept, proposalsFor, type Proposal } from '@/core/lending/proposals';
import { formatMoney } from '@/core/numbers';
import { chargeNames, proposalText as text } from '@/i18n/lendingBill';
import { Group, Text } from '@/ui';
import { useSession } from '../SessionScope';
import { FormSheet } from '../sheets/FormSheet';
import { useLedger } from '../useLedger';
import { AmountRow } from './AmountRow';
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

  const label = priced.length < proposals.length ? text.acceptPriced : text.acceptAll;
  return (
    <Group
      title={text.title}
      note={open.length < proposals.length ? text.closedNote : text.note}
      action={priced.length > 0 ? { label, onPress: acceptPriced } : undefined}
    >
      {proposals.map((proposal) => (
        <AmountRow
          key={proposal.id}
          label={chargeNames[proposal.kind]}
          detail={describeReason(db, proposal)}
          value={proposal.amount === null ? text.noAmount : formatMoney(proposal.amount)}
          onPress={
            open.includes(proposal)
              ? () => openSheet(<ProposalSheet proposal={proposal} />)
              : undefined
          }
        />
      ))}
    </Group>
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
    </FormSheet>
  );
}
