import { useMemo, useState, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { shortages, type Shortage } from '@/core/checks/restock';
import type { Item } from '@/core/records/registry';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { useCatalogue } from '@/hooks/useCatalogue';
import { restockText as text } from '@/i18n/check';
import { Badge, Empty, List, Notice, Row, SectionHeading, Text } from '@/ui';
import { CountSheet } from './CountSheet';

export function RestockTab(): ReactElement {
  const db = useCatalogue();
  const rows = useMemo(() => shortages(db), [db]);
  const [counting, setCounting] = useState<Item>();

  function renderShortage({ item, shortfall, available, out, toBuy }: Shortage): ReactElement {
    const level = text.level(available, item.parLevel ?? 0);
    const cause = out > 0 && (toBuy > 0 ? text.partlyOut(out, toBuy) : text.onlyOut(out));
    return (
      <Row
        title={item.title}
        meta={level}
        label={[item.title, text.shortfall(shortfall), level, cause].filter(Boolean).join(', ')}
        leading={<Thumbnail photoId={item.photoIds[0]} />}
        onPress={() => setCounting(item)}
      >
        <Badge label={text.shortfall(shortfall)} tone={toBuy > 0 ? 'amber' : 'neutral'} />
        {cause && <Text variant="meta">{cause}</Text>}
      </Row>
    );
  }

  return (
    <>
      <List
        data={rows}
        keyOf={({ item }) => item.id}
        renderRow={renderShortage}
        header={
          rows.length > 0 && (
            <>
              {!settingsOf(db).lowStockWarn && <Notice tone="neutral" message={text.warningsOff} />}
              <SectionHeading title={text.heading} />
            </>
          )
        }
        empty={<Empty {...text.none} icon="cart-check" tone="green" />}
      />
      {counting && <CountSheet item={counting} onClose={() => setCounting(undefined)} />}
    </>
  );
}
