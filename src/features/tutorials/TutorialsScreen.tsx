import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { listTutorials } from '@/core/guides/tutorials';
import { useCatalogue } from '@/hooks/useCatalogue';
import { tutorialsText as text } from '@/i18n/tutorials';
import { Button, Empty, List, type Action } from '@/ui';
import { Screen } from '../shell/Screen';
import { TutorialRow } from './TutorialRow';

export function TutorialsScreen(): ReactElement {
  const router = useRouter();
  const tutorials = listTutorials(useCatalogue());
  const add: Action = {
    label: text.add,
    icon: 'plus',
    onPress: () => router.push('/tutorial/new'),
  };
  return (
    <Screen
      title={text.title}
      back="/more"
      scroll={false}
      footer={tutorials.length > 0 && <Button {...add} />}
    >
      <List
        data={tutorials}
        keyOf={({ id }) => id}
        renderRow={(tutorial) => <TutorialRow tutorial={tutorial} />}
        empty={<Empty icon="school-outline" {...text.empty} actions={[add]} />}
      />
    </Screen>
  );
}
