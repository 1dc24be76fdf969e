import type { ReactElement } from 'react';
import type { NamedType } from '@/core/catalogue/named';
import { NOWHERE } from '@/core/catalogue/places';
import type { Catalogue } from '@/core/data/catalogue';
import { itemsUnder, listNamed } from '@/core/items/taxonomy';
import * as field from '@/core/records/fields';
import type { ItemFilters } from '@/core/search/filters';
import { toggled } from '@/core/toggled';
import { PlacePicker } from '@/features/places/PlacePicker';
import { common } from '@/i18n/common';
import { filterText as text } from '@/i18n/itemList';
import { conditionNames } from '@/i18n/items';
import { namedText, taxonomyText } from '@/i18n/taxonomy';
import { ActionSheet, Button, CheckRow, Group, OptionPicker, Sheet } from '@/ui';

export type FilterName = NamedType | 'condition' | 'place' | 'whereabouts';

export const namedFilters = { category: 'categoryIds', tag: 'tagIds' } as const;

interface Props {
  name: FilterName;
  db: Catalogue;
  filters: ItemFilters;
  onSet(patch: ItemFilters): void;
  onClose(): void;
}

export function FilterSheet({ name, db, filters, onSet, onClose }: Props): ReactElement {
  switch (name) {
    case 'category':
    case 'tag': {
      const ids = filters[namedFilters[name]] ?? [];
      return (
        <OptionPicker
          multiple
          title={namedText[name].many}
          searchLabel={namedText[name].search}
          emptyText={namedText[name].emptyTitle}
          options={listNamed(db, name).map((named) => ({
            value: named.id,
            label: named.name,
            meta: taxonomyText.itemCount(itemsUnder(db, named).length),
          }))}
          selected={ids}
          onPick={(id) => onSet({ [namedFilters[name]]: toggled(ids, id) })}
          onClose={onClose}
        />
      );
    }
    case 'condition': {
      const { conditions = [] } = filters;
      return (
        <Sheet
          title={text.condition}
          onClose={onClose}
          footer={<Button label={common.done} onPress={onClose} />}
        >
          <Group>
            {field.condition.options.map((condition) => (
              <CheckRow
                key={condition}
                title={conditionNames[condition]}
                value={conditions.includes(condition)}
                onChange={() => onSet({ conditions: toggled(conditions, condition) })}
              />
            ))}
          </Group>
        </Sheet>
      );
    }
    case 'place':
      return (
        <PlacePicker
          noCreate
          title={text.location}
          noneLabel={text.nowhere}
          onPick={({ containerId, locationId }) =>
            onSet({ placeId: containerId ?? locationId ?? NOWHERE })
          }
          onClose={onClose}
        />
      );
    case 'whereabouts':
      return (
        <ActionSheet
          title={text.whereabouts}
          actions={[
            {
              label: text.outChoice,
              icon: 'truck-outline',
              onPress: () => onSet({ whereabouts: 'out' }),
            },
            {
              label: text.inChoice,
              icon: 'warehouse',
              onPress: () => onSet({ whereabouts: 'in' }),
            },
          ]}
          onClose={onClose}
        />
      );
  }
}
