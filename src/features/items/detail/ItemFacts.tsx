import type { ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { getLive, type Catalogue } from '@/core/data/catalogue';
import { calendarDate, formatDate } from '@/core/dates';
import { tagsOf } from '@/core/items/taxonomy';
import { formatMoney } from '@/core/numbers';
import { createdAt, updatedAt, type Item } from '@/core/records/registry';
import { shortfall } from '@/core/stock/warnings';
import { formatCount } from '@/i18n/common';
import { detailText as text } from '@/i18n/itemDetail';
import { itemFieldNames as names, rentalUnitNames } from '@/i18n/itemEditor';
import { namedText } from '@/i18n/taxonomy';
import { Fact, Group } from '@/ui';

export function ItemFacts({ db, item }: { db: Catalogue; item: Item }): ReactElement {
  const { currency, timeZone } = settingsOf(db);
  const { rentalPrice, unitCost, expiryDate, parLevel } = item;
  const money = (amount: number): string => `${formatMoney(amount)} ${currency}`;
  const day = (instant: number): string => formatDate(calendarDate(instant, timeZone));
  const per = rentalUnitNames[item.rentalUnit ?? 'day'].toLowerCase();
  const short = shortfall(db, item);

  const facts = [
    [namedText.category.one, getLive(db, 'category', item.categoryId)?.name],
    [
      names.tags,
      tagsOf(db, item)
        .map(({ name }) => name)
        .join(', '),
    ],
    [names.rentalPrice, rentalPrice !== null && `${money(rentalPrice)} ${per}`],
    [names.unitCost, unitCost !== null && money(unitCost)],
    [names.expiryDate, expiryDate && formatDate(expiryDate)],
    [
      names.parLevel,
      parLevel !== null && (short > 0 ? text.shortOfPar(parLevel, short) : formatCount(parLevel)),
    ],
  ] as const;

  const [added, changed] = [day(createdAt(item)), day(updatedAt(item))];
  const remarks = [
    text.added(added),
    changed !== added && text.changed(changed),
    item.aiSuggested && text.suggested,
  ];

  return (
    <Group title={text.details} note={remarks.filter(Boolean).join(' ')}>
      {facts.map(([label, value]) => (
        <Fact
          key={label}
          label={label}
          value={value || text.notSet}
          color={value ? 'ink' : 'quiet'}
        />
      ))}
    </Group>
  );
}
