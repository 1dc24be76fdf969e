import { useState, type ReactElement } from 'react';
import { findByCode, nameOf, type Coded } from '@/core/catalogue/codes';
import { placementIn } from '@/core/catalogue/places';
import type { Stowed } from '@/core/scan/putAway';
import { useWorkspace } from '@/hooks/useWorkspace';
import { putAwayText as text } from '@/i18n/scan';
import { Button, IconButton, List, Notice, SectionHeading, Text } from '@/ui';
import { PlacePicker } from '../places/PlacePicker';
import { PlaceRow } from '../places/PlaceRow';
import { Screen } from '../shell/Screen';
import { CodedRow } from './CodedRow';
import { ScanSurface, type ScanFeedback } from './ScanSurface';
import { UnknownCodeSheet } from './UnknownCodeSheet';
import { useFeedbackToast } from './useFeedbackToast';
import { usePutAway } from './usePutAway';

/** Scan a shelf or a box, then scan things into it. */
export function PutAwayScreen({ placeId }: { placeId?: string }): ReactElement {
  const tell = useFeedbackToast();
  const { device } = useWorkspace();
  const { target, moves, fill, take, undo } = usePutAway(placeId);
  const [picking, setPicking] = useState(false);
  const [unknown, setUnknown] = useState('');
  const takeChosen = (record: Coded): void => tell(take(record));

  function scan(code: string): ScanFeedback | 'red' {
    const record = findByCode(device.data().db, code);
    if (record) return take(record);
    setUnknown(code);
    return 'red';
  }

  function renderMove(move: Stowed): ReactElement {
    const name = nameOf(move.thing);
    const controls = (
      <>
        {move.thing.type === 'container' && (
          <Button
            variant="text"
            compact
            label={text.fill}
            accessibilityLabel={`${text.fill} ${name}`}
            onPress={() => fill(move.thing.id)}
          />
        )}
        <IconButton icon="undo" label={text.undo(name)} onPress={() => tell(undo(move))} />
      </>
    );
    return <CodedRow record={move.thing} meta={text.into(move.target.name)} controls={controls} />;
  }

  const destination = target ? (
    <PlaceRow
      place={target}
      onPress={() => setPicking(true)}
      trailing={
        <Text variant="metaStrong" color="accent">
          {text.change}
        </Text>
      }
    />
  ) : (
    <Notice
      message={text.start}
      actions={[{ label: text.choose, onPress: () => setPicking(true) }]}
    />
  );

  return (
    <Screen title={text.title} scroll={false} onScan={null}>
      <ScanSurface
        hint={target ? text.hint(target.name) : text.firstHint}
        paused={picking || !!unknown}
        onCode={scan}
      >
        <List
          data={moves}
          keyOf={({ thing }) => thing.id}
          renderRow={renderMove}
          header={
            <>
              {destination}
              {moves.length > 0 && <SectionHeading title={text.tally(moves.length)} />}
            </>
          }
          empty={target && <Text color="quiet">{text.nothingYet}</Text>}
        />
      </ScanSurface>
      {picking && (
        <PlacePicker
          title={text.choose}
          selected={placementIn(target ?? null)}
          onPick={({ containerId, locationId }) => fill(containerId ?? locationId)}
          onClose={() => setPicking(false)}
        />
      )}
      {unknown ? (
        <UnknownCodeSheet
          code={unknown}
          placeId={target?.id}
          onMatch={takeChosen}
          onAssigned={takeChosen}
          onClose={() => setUnknown('')}
        />
      ) : null}
    </Screen>
  );
}
