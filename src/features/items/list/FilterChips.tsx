import { useState, type ReactElement } from 'react';
import type { NamedType } from '@/core/catalogue/named';
import { NOWHERE } from '@/core/catalogue/places';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { hasFilters, type ItemFilters } from '@/core/search/filters';
import { common } from '@/i18n/common';
import { filterText as text } from '@/i18n/itemList';
import { conditionNames } from '@/i18n/items';
import { namedText } from '@/i18n/taxonomy';
import { Chip, Chips, useIsWide } from '@/ui';
import { FilterSheet, namedFilters, type FilterName } from './FilterSheet';

interface Props {
  db: Catalogue;
  filters: ItemFilters;
  onChange(filters: ItemFilters): void;
}

export function FilterChips({ db, filters, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<FilterName>();
  // A mouse cannot swipe, so on a desk the chips wrap. Without chevrons they fit one line.
  const wide = useIsWide();
  const chevron = wide ? undefined : 'chevron-down';
  const { conditions = [], placeId, whereabouts } = filters;
  const set = (patch: ItemFilters): void => onChange({ ...filters, ...patch });

  const namesOf = (type: NamedType): string[] =>
    (filters[namedFilters[type]] ?? []).flatMap((id) => getRecord(db, type, id)?.name ?? []);
  const place = getRecord(db, 'location', placeId) ?? getRecord(db, 'container', placeId);
  const placeName = placeId === NOWHERE ? text.nowhere : place?.name;

  /** A filter that holds one choice is `cleared` by its next tap. The others open again. */
  function picker(
    name: FilterName,
    label: string,
    chosen: string[],
    cleared?: ItemFilters,
  ): ReactElement {
    const active = chosen.length > 0;
    return (
      <Chip
        label={active ? text.summary(chosen) : label}
        accessibilityLabel={[label, ...chosen].join(', ')}
        selected={active}
        trailingIcon={active && cleared ? 'close' : chevron}
        onPress={() => (active && cleared ? set(cleared) : setOpen(name))}
      />
    );
  }

  return (
    <>
      <Chips scroll={!wide}>
        {hasFilters(filters) && (
          <Chip
            label={common.clear}
            accessibilityLabel={text.clear}
            icon="close"
            onPress={() => onChange({})}
          />
        )}
        {picker('category', namedText.category.one, namesOf('category'))}
        {picker('tag', namedText.tag.one, namesOf('tag'))}
        {picker(
          'condition',
          text.condition,
          conditions.map((condition) => conditionNames[condition]),
        )}
        {picker('place', text.location, placeName ? [placeName] : [], { placeId: undefined })}
        {picker('whereabouts', text.whereabouts, whereabouts ? [text[whereabouts]] : [], {
          whereabouts: undefined,
        })}
        {(['expiring', 'belowPar'] as const).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={text[name]}
            selected={filters[name]}
            onPress={() => set({ [name]: !filters[name] })}
          />
        ))}
      </Chips>
      {open && (
        <FilterSheet
          name={open}
          db={db}
          filters={filters}
          onSet={set}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
