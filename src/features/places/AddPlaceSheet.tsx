import { useState, type ReactElement } from 'react';
import type { Place } from '@/core/catalogue/places';
import { kindsInside, type PlaceKind } from '@/core/storage/hierarchy';
import { nextInSeries } from '@/core/storage/names';
import { addPlace } from '@/core/storage/places';
import { proposeName } from '@/core/storage/tree';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { placeFormText as text, placeText } from '@/i18n/places';
import { Button, Inline, Sheet, useForm } from '@/ui';
import { PlaceNameFields, type PlaceName } from './PlaceNameFields';
import { describePlaceFailure } from './wording';

interface Props {
  parent: Place | null;
  kinds?: readonly PlaceKind[];
  /** What was searched for and not found. */
  name?: string;
  /** Offers to stay open for the next of a run, such as Bays 1 to 12. */
  several?: boolean;
  onAdded?(place: Place): void;
  onClose(): void;
}

export function AddPlaceSheet({
  parent,
  kinds = kindsInside(parent),
  name,
  several,
  onAdded,
  onClose,
}: Props): ReactElement {
  const db = useCatalogue();
  const run = useRun();
  const [lastAdded, setLastAdded] = useState<Place>();
  const proposal = (kind: PlaceKind = 'box'): PlaceName => ({
    kind,
    name: name || proposeName(db, parent, kind),
  });
  const form = useForm(() => proposal(kinds[0]));
  const typed = form.touched.includes('name');

  function add(then: (place: Place) => void): void {
    const added = run(addPlace, { ...form.values, parentId: parent?.id });
    if (!added.ok) return form.setError('name', describePlaceFailure(added.failure));
    then(added.value);
    onAdded?.(added.value);
  }

  function startNext(place: Place): void {
    setLastAdded(place);
    form.reset({ kind: place.kind, name: nextInSeries(place.name) });
  }

  return (
    <Sheet
      title={parent ? placeText.addIn(parent.name) : placeText.add}
      dirty={typed}
      onClose={onClose}
      footer={
        <Inline wrap>
          {several && (
            <Button
              label={text.addAnother}
              variant="secondary"
              grow
              onPress={() => add(startNext)}
            />
          )}
          <Button label={common.add} grow onPress={() => add(onClose)} />
        </Inline>
      }
    >
      <PlaceNameFields
        form={form}
        kinds={kinds}
        hint={lastAdded && text.added(lastAdded.name)}
        onKind={(kind) => (typed ? form.set({ kind }) : form.reset(proposal(kind)))}
        onSubmit={() => add(onClose)}
      />
    </Sheet>
  );
}
