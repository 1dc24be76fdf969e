import type { ReactElement } from 'react';
import { lendPlanned, type GroupOutcome } from '@/core/lending/lend';
import type { OnSession } from '@/core/lending/lifecycle';
import { countsFor } from '@/core/lending/lines';
import { scanInto, waitingFor, type ScanMode, type Step } from '@/core/lending/scan';
import { returnAll } from '@/core/lending/takeBack';
import type { Container, Item, Movement } from '@/core/records/registry';
import type { Result } from '@/core/result';
import type { ScanFeedback } from '@/features/scan/ScanSurface';
import { useWorkspace } from '@/hooks/useWorkspace';
import { countText, sessionText } from '@/i18n/lending';
import { scanText } from '@/i18n/lendingScan';
import { useToast, type Action } from '@/ui';
import type { LendingFailure } from '../failures';
import { describeEntries } from '../history/describe';
import { useSession } from '../SessionScope';
import { LendSheet } from '../sheets/LendSheet';
import { ItemThenSheet, KitPicker, Shortlist } from '../sheets/pickers';
import { ReturnSheet } from '../sheets/ReturnSheet';
import { useLedger } from '../useLedger';
import { feedbackOn } from './feedback';

interface Moves extends Record<'search' | 'kit' | 'all', Action> {
  scan(scanned: Item | Container): ScanFeedback;
  /** Opens the sheet that asks how many. */
  ask(item: Item, replaces?: readonly Movement[]): void;
}

const modes = {
  lend: { QuantitySheet: LendSheet, moveAll: lendPlanned, allLabel: sessionText.lendPlanned },
  return: { QuantitySheet: ReturnSheet, moveAll: returnAll, allLabel: sessionText.returnAll },
};

/** Every way to lend, or to return. A screen with no tally for `onStep` offers Undo in a toast. */
export function useMoves(mode: ScanMode, onStep?: (step: Step) => void): Moves {
  const { db, session, sessionId, now, openSheet } = useSession();
  const { device } = useWorkspace();
  const { announce } = useLedger();
  const toast = useToast();
  const { QuantitySheet, moveAll, allLabel } = modes[mode];

  function record(
    result: Result<GroupOutcome, LendingFailure>,
    scanned?: Item | Container,
  ): ScanFeedback {
    if (result.ok)
      onStep?.({ movements: result.value.movements, single: scanned?.type === 'item' });
    return feedbackOn({ db: device.data().db, session, now }, { mode, result, scanned });
  }

  function report(result: Result<GroupOutcome, LendingFailure>, kit?: Container): void {
    const { tone, message } = record(result, kit);
    if (result.ok && tone !== 'red') announce(message, result.value.movements);
    else toast(message, { error: true });
  }

  function onMoved(movements: Movement[]): void {
    if (onStep) onStep({ movements });
    else announce(describeEntries(db, session, movements).title, movements);
  }

  const sheetFor = (item: Item, replaces?: readonly Movement[]): ReactElement => (
    <QuantitySheet item={item} replaces={replaces} onMoved={onMoved} />
  );
  const ask: Moves['ask'] = (item, replaces) => openSheet(sheetFor(item, replaces));
  const move = (scanned: Item | Container): Result<GroupOutcome, LendingFailure> =>
    device.run(scanInto, { sessionId, mode, scanned });

  const picker = (): ReactElement =>
    mode === 'lend' ? (
      <ItemThenSheet sheetFor={sheetFor} />
    ) : (
      <Shortlist
        title={scanText.chooseItem}
        emptyText={scanText.nothingOut}
        choices={waitingFor(db, sessionId, mode).map(({ item }) => item)}
        metaOf={({ id }) => countText.out(countsFor(db, sessionId, id).stillOut)}
        onPick={ask}
      />
    );

  return {
    ask,
    scan: (scanned) => record(move(scanned), scanned),
    search: { label: scanText.search[mode], icon: 'magnify', onPress: () => openSheet(picker()) },
    kit: {
      label: scanText.kit,
      icon: 'package-variant-closed',
      onPress: () => openSheet(<KitPicker onPick={(kit) => report(move(kit), kit)} />),
    },
    all: {
      label: allLabel,
      icon: 'check-all',
      onPress: () =>
        report(device.run<OnSession, GroupOutcome, LendingFailure>(moveAll, { sessionId })),
    },
  };
}
