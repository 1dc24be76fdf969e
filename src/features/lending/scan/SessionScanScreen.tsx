import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { findByCode, type Coded } from '@/core/catalogue/codes';
import type { ScanMode, Step } from '@/core/lending/scan';
import { offerToAssign } from '@/features/scan/offerToAssign';
import { ScanSurface, type ScanFeedback } from '@/features/scan/ScanSurface';
import { UnknownCodeSheet } from '@/features/scan/UnknownCodeSheet';
import { useFeedbackToast } from '@/features/scan/useFeedbackToast';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { common } from '@/i18n/common';
import { sessionText } from '@/i18n/lending';
import { scanText as text } from '@/i18n/lendingScan';
import { Button, Column, Inline, Segments, space } from '@/ui';
import { sessionHref } from '../links';
import { SessionScope, useSession } from '../SessionScope';
import { TallyList } from './TallyList';
import { useMoves } from './useMoves';

const options = (['lend', 'return'] as const).map((value) => ({ value, label: text.modes[value] }));

export function SessionScanScreen({ id, mode }: { id: string; mode: ScanMode }): ReactElement {
  return (
    <SessionScope id={id}>
      <Scanner mode={mode} />
    </SessionScope>
  );
}

function Scanner({ mode }: { mode: ScanMode }): ReactElement {
  const { db, session, hasSheet, openSheet, closeSheet } = useSession();
  const router = useRouter();
  const tell = useFeedbackToast();
  const back = sessionHref(session.id);
  const goBack = useGoBack(back);
  const [steps, setSteps] = useState<Record<ScanMode, Step[]>>({ lend: [], return: [] });
  const moves = useMoves(mode, (step) =>
    setSteps((all) => ({ ...all, [mode]: [...all[mode], step] })),
  );

  function take(scanned: Coded): ScanFeedback {
    if (scanned.type === 'location') return { tone: 'red', message: text.isPlace(scanned.name) };
    return moves.scan(scanned);
  }

  const takeChosen = (chosen: Coded): void => tell(take(chosen));

  function onCode(code: string): ScanFeedback {
    const scanned = findByCode(db, code);
    if (scanned) return take(scanned);
    const answers = { onMatch: takeChosen, onAssigned: takeChosen, onClose: closeSheet };
    return offerToAssign(db, code, () => openSheet(<UnknownCodeSheet code={code} {...answers} />));
  }

  return (
    <Screen
      title={mode === 'lend' ? sessionText.scanToLend : sessionText.scanToReturn}
      subtitle={session.borrowerName}
      back={back}
      scroll={false}
      onScan={null}
      toolbar={
        <Column style={{ paddingBottom: space.sm }}>
          <Segments
            label={text.modes.label}
            options={options}
            value={mode}
            onChange={(next) => router.setParams({ mode: next })}
          />
        </Column>
      }
      footer={
        <Inline wrap>
          {[moves.search, moves.kit].map(({ label, onPress }) => (
            <Button key={label} label={label} onPress={onPress} variant="secondary" compact />
          ))}
          <Button label={common.done} onPress={goBack} compact grow />
        </Inline>
      }
    >
      <ScanSurface hint={text.hint[mode]} onCode={onCode} paused={hasSheet}>
        <TallyList mode={mode} steps={steps[mode]} all={moves.all} onAsk={moves.ask} />
      </ScanSurface>
    </Screen>
  );
}
