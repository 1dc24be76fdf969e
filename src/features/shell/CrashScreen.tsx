import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { shellText } from '@/i18n/shell';
import { Failed, Text } from '@/ui';
import { UiProvider } from '@/ui/UiProvider';
import { PlainPage } from './PlainPage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <UiProvider>
      <PlainPage title={shellText.crash.title}>
        <Failed {...shellText.crash} onRetry={retry} />
        <Text variant="meta" align="center" selectable>
          {error.message}
        </Text>
      </PlainPage>
    </UiProvider>
  );
}
