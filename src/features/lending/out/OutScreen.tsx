import { useRouter } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { listLive } from '@/core/data/catalogue';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { outText as text } from '@/i18n/lending';
import { Button, Column, Empty, SearchField, Segments, type Action } from '@/ui';
import { SessionList } from './SessionList';
import { StillOutList } from './StillOutList';

const views = { sessions: SessionList, items: StillOutList };
const options = (['sessions', 'items'] as const).map((value) => ({
  value,
  label: text.views[value],
}));

export function OutScreen(): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const now = useNow();
  const [view, setView] = useState<keyof typeof views>('sessions');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const create: Action = {
    label: text.newSession,
    icon: 'plus',
    onPress: () => router.push('/session/new'),
  };

  if (listLive(db, 'borrowSession').length === 0) {
    return (
      <Screen title={text.title}>
        <Empty icon="truck-outline" {...text.none} actions={[create]} />
      </Screen>
    );
  }

  const Listing = views[view];
  return (
    <Screen
      title={text.title}
      scroll={false}
      toolbar={
        <Column gap="md">
          <Segments
            label={text.views.label}
            options={options}
            value={view}
            onChange={(next) => setView(next)}
          />
          <SearchField label={text.search[view]} value={typed} onChange={setTyped} />
        </Column>
      }
      footer={<Button {...create} />}
    >
      <Listing db={db} now={now} query={query} onClearQuery={() => setTyped('')} />
    </Screen>
  );
}
