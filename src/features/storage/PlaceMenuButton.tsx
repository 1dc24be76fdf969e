import type { ReactElement } from 'react';
import type { Place } from '@/core/catalogue/places';
import { common } from '@/i18n/common';
import { IconButton } from '@/ui';
import type { PlaceActions } from './usePlaceActions';

interface Props {
  place: Place;
  actions: PlaceActions;
  color?: string;
}

export function PlaceMenuButton({ place, actions, color = 'quiet' }: Props): ReactElement {
  return (
    <IconButton
      icon="dots-vertical"
      color={color}
      label={`${common.moreActions}, ${place.name}`}
      onPress={() => actions.start({ kind: 'menu', place })}
    />
  );
}
