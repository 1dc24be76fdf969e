import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { doubtOn } from '@/core/lending/attention';
import { hasCreditDue } from '@/core/lending/proposals';
import { recover } from '@/core/lending/takeBack';
import type { Movement } from '@/core/records/registry';
import { stillLost } from '@/core/stock/tally';
import { useWorkspace } from '@/hooks/useWorkspace';
import { countText, joinParts, lossText, unitsOf } from '@/i18n/lending';
import { Button, CountField, Group, Row, rules, Sheet, useForm } from '@/ui';
import { explain } from './failures';
import { attentionHref } from './links';
import { useLedger } from './useLedger';
import { dayOf, titleOf } from './wording';

const SHOWN_AT_FIRST = 5;

interface Props {
  db: Catalogue;
  losses: readonly Movement[];
  /** What tells the rows apart: the item within a session, and the borrower on an item. */
  naming: 'item' | 'borrower';
}

const stateOf = ({ kind }: Movement): 'missing' | 'broken' =>
  kind === 'missing' ? 'missing' : 'broken';

/** Units that left the stock, each with its way back. Most never return, so older ones fold away. */
export function Losses({ db, losses, naming }: Props): ReactElement | null {
  const [chosen, setChosen] = useState<Movement>();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (losses.length === 0) return null;
  const showAll = { label: lossText.showAll(losses.length), onPress: () => setMost(Infinity) };

  function renderLoss(loss: Movement): ReactElement {
    const session = getRecord(db, 'borrowSession', loss.sessionId);
    const name = naming === 'item' ? titleOf(db, loss) : session?.borrowerName;
    const title = countText[stateOf(loss)](stillLost(db, loss.id));
    const label = lossText.recover[stateOf(loss)];
    return (
      <Row
        key={loss.id}
        title={title}
        meta={joinParts(name, session && dayOf(loss.at, session), loss.note)}
        controls={
          <Button
            label={label}
            accessibilityLabel={joinParts(label, title, name)}
            variant="text"
            compact
            onPress={() => setChosen(loss)}
          />
        }
      />
    );
  }

  return (
    <>
      <Group
        title={lossText.title}
        note={lossText.note}
        action={losses.length > most ? showAll : undefined}
      >
        {losses.slice(-most).map(renderLoss)}
      </Group>
      {chosen && <RecoverSheet db={db} loss={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

function RecoverSheet({
  db,
  loss,
  onClose,
}: {
  db: Catalogue;
  loss: Movement;
  onClose(): void;
}): ReactElement {
  const router = useRouter();
  const { device } = useWorkspace();
  const { announce } = useLedger();
  const lost = stillLost(db, loss.id);
  const title = titleOf(db, loss);
  const form = useForm({ qty: String(lost) }, { qty: rules.count });

  function save(): void {
    const values = form.validate();
    if (!values) return;
    const result = device.run(recover, { lossId: loss.id, ...values });
    if (!result.ok) return form.setError('qty', explain(result.failure));
    onClose();
    const item = getRecord(db, 'item', loss.itemId);
    const after = device.data().db;
    if (item && doubtOn(after, item)) return router.push(attentionHref({ itemId: item.id }));
    const session = getRecord(db, 'borrowSession', loss.sessionId);
    const credit =
      session &&
      hasCreditDue(after, session, result.value.at) &&
      lossText.creditDue(session.borrowerName);
    announce(joinParts(lossText.done(unitsOf(values.qty, title)), credit), [result.value]);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={lossText.confirm} onPress={save} />}
    >
      <CountField
        label={lossText.howMany[stateOf(loss)]}
        hint={countText[stateOf(loss)](lost)}
        {...form.field('qty')}
        onSubmit={save}
      />
    </Sheet>
  );
}
