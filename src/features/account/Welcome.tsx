import type { ReactElement, ReactNode } from 'react';
import { AppMark } from '@/features/shell/AppMark';
import { PlainPage } from '@/features/shell/PlainPage';
import { Column, Text } from '@/ui';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of each step before a catalogue opens. */
export function Welcome({ title, message, children }: Props): ReactElement {
  return (
    <PlainPage title={title}>
      <Column gap="md">
        <Column align="center">
          <AppMark size={64} />
        </Column>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="quiet" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </PlainPage>
  );
}
