import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { shellText } from '@/i18n/shell';
import { Empty } from '@/ui';
import { Screen } from './Screen';
import { HOME } from './useGoBack';

const text = shellText.notFound;

/** A whole screen for an address that names nothing. `what` is a noun, such as "item". */
export function NotFound({ what = text.page, back }: { what?: string; back?: Href }): ReactElement {
  const router = useRouter();
  return (
    <Screen title={text.screen} back={back}>
      <Empty
        icon="map-marker-question-outline"
        tone="neutral"
        title={text.title(what)}
        message={text.message}
        actions={[{ label: text.home, onPress: () => router.dismissTo(HOME) }]}
      />
    </Screen>
  );
}
