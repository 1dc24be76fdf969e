import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { placementIn, placeTrail, type Place } from '@/core/catalogue/places';
import { countsIn } from '@/core/storage/counts';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { placeKinds } from '@/i18n/places';
import { Row } from '@/ui';
import { placeIcon } from './icons';
import { placeHref } from './links';
import { contentsText, pathText } from './wording';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'trailing' | 'controls'> {
  place: Place;
  /** Among its siblings a place says what it holds. Elsewhere it says where it is. */
  amongSiblings?: boolean;
}

/** Opens the place, unless it is given something else to do. */
export function PlaceRow({ place, amongSiblings, ...row }: Props): ReactElement {
  const router = useRouter();
  const meta = useCatalogueValue((db) => {
    const above = amongSiblings ? [] : placeTrail(db, placementIn(place)).slice(0, -1);
    return pathText(above) || contentsText(place, countsIn(db, place.id));
  });
  return (
    <Row
      title={place.name}
      meta={meta}
      label={`${place.name}, ${placeKinds[place.kind].one}, ${meta}`}
      icon={placeIcon(place)}
      onPress={() => router.push(placeHref(place))}
      {...row}
    />
  );
}
