import { useState, type ReactElement } from 'react';
import { conditionHistory } from '@/core/catalogue/condition';
import { memberOf, settingsOf } from '@/core/catalogue/organisation';
import type { Catalogue } from '@/core/data/catalogue';
import { formatInstant } from '@/core/dates';
import { detailText as text } from '@/i18n/itemDetail';
import { conditionNames } from '@/i18n/items';
import { Group, Row } from '@/ui';
import { conditionTones } from '../ConditionBadge';

const SHOWN_AT_FIRST = 4;

export function ConditionHistory({
  db,
  itemId,
}: {
  db: Catalogue;
  itemId: string;
}): ReactElement | null {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const events = conditionHistory(db, itemId);
  if (events.length === 0) return null;
  const showAll = { label: text.showAll(events.length), onPress: () => setMost(Infinity) };
  return (
    <Group title={text.conditionHistory} action={events.length > most ? showAll : undefined}>
      {events.slice(0, most).map(({ id, from, to, at, createdBy }) => (
        <Row
          key={id}
          icon={to === 'ok' ? 'check' : 'alert-outline'}
          tone={conditionTones[to]}
          title={text.conditionChange(conditionNames[from], conditionNames[to])}
          meta={[formatInstant(at, settingsOf(db).timeZone), memberOf(db, createdBy)?.email]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Group>
  );
}
