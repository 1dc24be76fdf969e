import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { requiredItems, stepsOf } from '@/core/guides/tutorials';
import type { Tutorial } from '@/core/records/registry';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { tutorialsText } from '@/i18n/tutorials';
import { Row } from '@/ui';
import { Thumbnail } from '../photos/Thumbnail';

export function TutorialRow({ tutorial }: { tutorial: Tutorial }): ReactElement {
  const router = useRouter();
  const items = useCatalogueValue((db) => requiredItems(db, tutorial.requiredItemIds).length);
  const cover = stepsOf(tutorial).find(({ photoId }) => photoId)?.photoId;
  return (
    <Row
      leading={<Thumbnail photoId={cover} icon="school-outline" />}
      title={tutorial.title}
      meta={tutorialsText.summary(tutorial.steps.length, items)}
      onPress={() => router.push(`/tutorial/${tutorial.id}`)}
    />
  );
}
