import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Place } from '@/core/catalogue/places';
import { parentIdOf } from '@/core/records/registry';
import { countsIn } from '@/core/storage/counts';
import { PhotoView } from '@/features/photos/PhotoView';
import { placeIcon } from '@/features/places/icons';
import { PlacePath } from '@/features/places/PlacePath';
import { countPhrases } from '@/features/places/wording';
import { CodeLink } from '@/features/scan/CodeLink';
import { RefusalNotice } from '@/features/sync/RefusalNotice';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { common } from '@/i18n/common';
import { placeKinds } from '@/i18n/places';
import { kitText } from '@/i18n/storage';
import { Button, Column, Group, Notice, Row } from '@/ui';

export function PlaceSummary({
  place,
  partsShort,
}: {
  place: Place;
  partsShort: number;
}): ReactElement {
  const router = useRouter();
  const counts = useCatalogueValue((db) => countsIn(db, place.id));
  const isKit = place.kind === 'structureKit' && counts.item > 0;
  return (
    <>
      <RefusalNotice recordId={place.id} />
      {place.type === 'container' && <PhotoView photoIds={place.photoIds} label={place.name} />}
      <Column gap="sm">
        {place.kind !== 'unit' && <PlacePath placement={{ locationId: parentIdOf(place) }} />}
        <Group>
          <Row
            icon={placeIcon(place)}
            title={place.name}
            meta={[placeKinds[place.kind].name, ...countPhrases(counts)].join(' · ')}
            controls={
              place.type === 'container' && (
                <Button
                  label={common.edit}
                  variant="text"
                  compact
                  onPress={() => router.push(`/container/${place.id}/edit`)}
                />
              )
            }
          />
          <CodeLink record={place} />
        </Group>
      </Column>
      {isKit &&
        (partsShort > 0 ? (
          <Notice
            tone="amber"
            title={kitText.incomplete}
            message={kitText.partsShort(partsShort, counts.item)}
          />
        ) : (
          <Notice tone="green" title={kitText.complete} message={kitText.allHere} />
        ))}
    </>
  );
}
