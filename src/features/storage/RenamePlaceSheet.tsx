import type { ReactElement } from 'react';
import type { Place } from '@/core/catalogue/places';
import { kindsLike } from '@/core/storage/hierarchy';
import { renamePlace } from '@/core/storage/places';
import { PlaceNameFields, type PlaceName } from '@/features/places/PlaceNameFields';
import { describePlaceFailure } from '@/features/places/wording';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { placeFormText } from '@/i18n/places';
import { Button, Sheet, useForm } from '@/ui';

export function RenamePlaceSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose(): void;
}): ReactElement {
  const run = useRun();
  const form = useForm<PlaceName>({ name: place.name, kind: place.kind });

  function save(): void {
    const renamed = run(renamePlace, { place, ...form.values });
    if (renamed.ok) onClose();
    else form.setError('name', describePlaceFailure(renamed.failure));
  }

  return (
    <Sheet
      title={placeFormText.rename(place.name)}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={common.save} onPress={save} />}
    >
      <PlaceNameFields
        form={form}
        kinds={kindsLike(place.kind)}
        onKind={(kind) => form.set({ kind })}
        onSubmit={save}
      />
    </Sheet>
  );
}
