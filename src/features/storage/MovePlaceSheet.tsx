import type { ReactElement } from 'react';
import type { Place } from '@/core/catalogue/places';
import { getLive } from '@/core/data/catalogue';
import { parentIdOf } from '@/core/records/registry';
import { movePlace } from '@/core/storage/places';
import { PlacePicker } from '@/features/places/PlacePicker';
import { describePlaceFailure } from '@/features/places/wording';
import { useWorkspace } from '@/hooks/useWorkspace';
import { placeText } from '@/i18n/places';
import { placeActionText as text } from '@/i18n/storage';
import { useToast } from '@/ui';

export function MovePlaceSheet({
  place,
  onClose,
}: {
  place: Place;
  onClose(): void;
}): ReactElement {
  const { device } = useWorkspace();
  const toast = useToast();
  const from = parentIdOf(place);

  function move(parentId: string | null, undo?: () => void): void {
    const moved = device.run(movePlace, { place, parentId });
    if (!moved.ok) return toast(describePlaceFailure(moved.failure), { error: true });
    toast(text.moved(place.name, getLive(device.data().db, 'location', parentId)?.name), { undo });
  }

  return (
    <PlacePicker
      title={text.moveTitle(place.name)}
      selected={{ locationId: from, containerId: null }}
      placing={place.kind}
      noneLabel={place.type === 'container' && from ? placeText.noLocation : undefined}
      onPick={({ locationId }) => move(locationId, () => move(from))}
      onClose={onClose}
    />
  );
}
