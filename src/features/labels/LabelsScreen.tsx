import { useMemo, useState, type ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { findCoded, labelGroup, withContents } from '@/core/labels/labels';
import { limits } from '@/core/limits';
import { findPlace } from '@/core/storage/places';
import { useCatalogue } from '@/hooks/useCatalogue';
import { sheetText as text } from '@/i18n/labels';
import { Field, Notice, OptionPicker, SelectField, Stepper, type IconName } from '@/ui';
import { ItemPicker } from '../items/ItemPicker';
import { PlacePicker } from '../places/PlacePicker';
import { Screen } from '../shell/Screen';
import { PrintButtons } from './PrintButtons';
import { StockFields } from './StockFields';
import { useLabelStock } from './useLabelStock';

type Source = keyof typeof text.sources;

/** The ids are fixed when chosen, so that items with no code can be printed again after a jam. */
interface Batch {
  source: Source;
  ids: readonly string[];
  name?: string;
}

const icons: Record<Source, IconName> = {
  item: 'cube-outline',
  uncoded: 'qrcode-plus',
  chosen: 'checkbox-multiple-marked-outline',
  container: 'package-variant-closed',
  location: 'warehouse',
  place: 'map-marker-outline',
  blank: 'sticker-outline',
};

const options = (Object.keys(icons) as Source[]).map((value) => ({
  value,
  label: text.sources[value],
  icon: icons[value],
}));

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

function placeBatch(db: Catalogue, placeId: string | null | undefined): Batch | undefined {
  const place = findPlace(db, placeId);
  return (
    place && {
      source: 'place',
      ids: idsOf(withContents(db, place)),
      name: text.placeSource(place.name),
    }
  );
}

interface Props {
  selection?: readonly string[];
  placeId?: string;
}

export function LabelsScreen({ selection, placeId }: Props): ReactElement {
  const db = useCatalogue();
  const stock = useLabelStock();
  const [batch, setBatch] = useState((): Batch | undefined =>
    selection ? { source: 'chosen', ids: selection } : placeBatch(db, placeId),
  );
  const [picking, setPicking] = useState<'source' | 'chosen' | 'place' | null>(null);
  const [wantedBlanks, setWantedBlanks] = useState(30);
  const records = useMemo(() => findCoded(db, batch?.ids ?? []), [db, batch]);
  const blanks = batch?.source === 'blank' ? wantedBlanks : 0;
  const count = records.length + blanks;
  const uncoded = records.filter(({ qrCode }) => !qrCode).length;
  const tooMany = count > limits.labelsPerPrint;
  const close = (picker: typeof picking) => (): void =>
    setPicking((open) => (open === picker ? null : open));

  function choose(source: Source): void {
    if (source === 'chosen' || source === 'place') setPicking(source);
    else setBatch({ source, ids: source === 'blank' ? [] : idsOf(labelGroup(db, source)) });
  }

  return (
    <Screen
      title={text.title}
      back="/more"
      footer={
        <PrintButtons
          title={text.title}
          ids={batch?.ids ?? []}
          blanks={blanks}
          stock={stock}
          disabled={count === 0 || tooMany}
        />
      }
    >
      <SelectField
        label={text.what}
        placeholder={text.whatExample}
        text={batch && (batch.name ?? text.sources[batch.source])}
        icon={batch && icons[batch.source]}
        hint={uncoded > 0 ? text.willMint(uncoded) : undefined}
        error={tooMany ? text.tooMany(limits.labelsPerPrint) : undefined}
        onPress={() => setPicking('source')}
      />
      {batch && count === 0 && <Notice message={text.nothing} />}
      {blanks > 0 && (
        <Field label={text.blankCount} hint={text.blankHelp}>
          <Stepper
            label={text.blankCount}
            value={blanks}
            min={1}
            max={limits.labelsPerPrint}
            onChange={setWantedBlanks}
          />
        </Field>
      )}
      <StockFields stock={stock} count={count} />
      {picking === 'source' && (
        <OptionPicker
          title={text.what}
          options={options}
          selected={batch ? [batch.source] : []}
          onPick={choose}
          onClose={close('source')}
        />
      )}
      {picking === 'chosen' && (
        <ItemPicker
          multiple
          title={text.what}
          onPick={(items) => setBatch({ source: 'chosen', ids: idsOf(items) })}
          onClose={close('chosen')}
        />
      )}
      {picking === 'place' && (
        <PlacePicker
          noCreate
          title={text.what}
          onPick={({ containerId, locationId }) =>
            setBatch(placeBatch(db, containerId ?? locationId))
          }
          onClose={close('place')}
        />
      )}
    </Screen>
  );
}
