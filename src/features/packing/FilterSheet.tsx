import { useMemo, useState, type ReactElement } from 'react';
import { listLive } from '@/core/data/catalogue';
import { addByFilter, unlistedMatches } from '@/core/packing/filter';
import type { PackingList } from '@/core/records/registry';
import { sortByText } from '@/core/text/fold';
import { toggled } from '@/core/toggled';
import { useCatalogue } from '@/hooks/useCatalogue';
import { packingFilterText as text, packingText } from '@/i18n/packing';
import { Button, Chip, Chips, ChoiceField, Field, Notice, Sheet, Text } from '@/ui';

type Request = Parameters<typeof addByFilter>[1];

const groups = [
  { type: 'category', field: 'categoryIds', label: text.categories },
  { type: 'tag', field: 'tagIds', label: text.tags },
] as const;

const amounts = (['one', 'all'] as const).map((value) => ({ value, label: text.amounts[value] }));

interface Props {
  list: PackingList;
  onAdd(request: Request): void;
  onClose(): void;
}

export function FilterSheet({ list, onAdd, onClose }: Props): ReactElement {
  const db = useCatalogue();
  const [filter, setFilter] = useState(list.filter);
  const [amount, setAmount] = useState<Request['amount']>('one');
  const matches = useMemo(() => unlistedMatches(db, list.id, filter).length, [db, list.id, filter]);
  const offered = groups.filter(({ type }) => listLive(db, type).length > 0);
  const chosen = groups.some(({ field }) => filter[field].length > 0);

  return (
    <Sheet
      title={packingText.addByFilter}
      onClose={onClose}
      footer={
        <Button
          label={text.add(matches)}
          disabled={matches === 0}
          onPress={() => onAdd({ listId: list.id, filter, amount })}
        />
      }
    >
      {offered.map(({ type, field, label }) => (
        <Field key={type} label={label}>
          <Chips>
            {sortByText(listLive(db, type), ({ name }) => name).map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                selected={filter[field].includes(id)}
                onPress={() => setFilter({ ...filter, [field]: toggled(filter[field], id) })}
              />
            ))}
          </Chips>
        </Field>
      ))}
      {offered.length === 0 ? (
        <Notice tone="neutral" message={text.nothingToChoose} />
      ) : (
        <>
          <ChoiceField label={text.amount} options={amounts} value={amount} onChange={setAmount} />
          <Text variant="meta">{chosen && matches === 0 ? text.allListed : text.choose}</Text>
        </>
      )}
    </Sheet>
  );
}
