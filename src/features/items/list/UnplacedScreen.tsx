import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { NOWHERE } from '@/core/catalogue/places';
import { unplacedText as text } from '@/i18n/itemList';
import { Button, Empty, Inline } from '@/ui';
import { ItemBrowser } from './ItemBrowser';

const UNPLACED = { placeId: NOWHERE };

export function UnplacedScreen(): ReactElement {
  const router = useRouter();
  return (
    <ItemBrowser
      title={text.title}
      back="/storage"
      scope={UNPLACED}
      footer={(selection) => (
        <Inline wrap>
          <Button
            grow
            label={text.putAway}
            icon="line-scan"
            variant="secondary"
            onPress={() => router.push('/put-away')}
          />
          <Button grow label={text.choose} icon="dolly" onPress={() => selection.select([])} />
        </Inline>
      )}
      empty={
        <Empty
          icon="check-circle-outline"
          tone="green"
          title={text.emptyTitle}
          message={text.emptyMessage}
          actions={[{ label: text.toStorage, onPress: () => router.dismissTo('/storage') }]}
        />
      }
    />
  );
}
