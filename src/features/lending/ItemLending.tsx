import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { historyOf, type Outing } from '@/core/lending/itemHistory';
import type { Item } from '@/core/records/registry';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { itemLendingText as text } from '@/i18n/lending';
import { Button, Group, Row } from '@/ui';
import { AttentionNotice } from './attention/AttentionNotice';
import { Losses } from './Losses';
import { OutingRow } from './OutingRow';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 25;

/** Who has an item, the units it has lost, and where it has been. */
export function ItemLending({ item }: { item: Item }): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const now = useNow();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { current, past, losses } = useMemo(() => historyOf(db, item.id), [db, item.id]);
  const renderOuting = (outing: Outing): ReactElement => (
    <OutingRow key={outing.line.id} db={db} now={now} {...outing} />
  );
  return (
    <>
      <AttentionNotice db={db} itemId={item.id} />
      <Group title={text.current}>
        {current.map(renderOuting)}
        <Row
          title={text.lend}
          meta={current.length === 0 ? text.none : undefined}
          icon="truck-outline"
          tone="accent"
          onPress={() => router.push(`/session/new?itemId=${item.id}`)}
        />
      </Group>
      <Losses db={db} losses={losses} naming="borrower" />
      {past.length > 0 && (
        <Group title={text.past}>
          {past.slice(0, shown).map(renderOuting)}
          {past.length > shown && (
            <Button
              label={text.more(past.length - shown)}
              variant="text"
              compact
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </Group>
      )}
    </>
  );
}
