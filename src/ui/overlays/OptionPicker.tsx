import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fold, nameKey, tidy } from '@/core/text/fold';
import { common } from '@/i18n/common';
import { Button } from '../Button';
import { FlatRows } from '../Card';
import { SearchField } from '../fields/SearchField';
import { CheckRow } from '../fields/toggles';
import { Icon, type IconName } from '../Icon';
import { Column } from '../layout';
import { List } from '../List';
import { Row } from '../Row';
import { Text } from '../Text';
import { space } from '../theme';
import { Sheet } from './Sheet';

export interface Option<Value = string> {
  value: Value;
  label: string;
  meta?: string;
  icon?: IconName;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** With `multiple` this toggles the value and the picker stays open. Otherwise it closes. */
  onPick(value: Value): void;
  onClose(): void;
  multiple?: boolean;
  /** Offers to create what was typed, when no option has that name. */
  onCreate?(name: string): void;
  searchLabel?: string;
  /** Shown when there are no options at all. */
  emptyText?: string;
}

export function OptionPicker<Value extends string | null>({
  title,
  options,
  selected,
  onPick,
  onClose,
  multiple,
  onCreate,
  searchLabel = common.search,
  emptyText,
}: Props<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const texts = useMemo(
    () => options.map(({ label, meta = '' }) => fold(`${label} ${meta}`)),
    [options],
  );
  const words = fold(query).split(' ');
  const shown = options.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  const name = tidy(query);
  const canCreate =
    onCreate && name !== '' && !shown.some(({ label }) => nameKey(label) === nameKey(name));

  function create(): void {
    onCreate?.(name);
    if (multiple) setQuery('');
    else onClose();
  }

  function renderOption({ value, label, meta, icon }: Option<Value>): ReactElement {
    const row = { title: label, meta, icon };
    const chosen = selected.includes(value);
    if (multiple) return <CheckRow {...row} value={chosen} onChange={() => onPick(value)} />;
    return (
      <Row
        {...row}
        role="radio"
        aria-checked={chosen}
        trailing={chosen ? <Icon name="check" color="accent" /> : <View />}
        onPress={() => {
          onPick(value);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      footer={multiple && <Button label={common.done} onPress={onClose} />}
    >
      <Column gap="sm" style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          onChange={setQuery}
          onSubmit={canCreate && shown.length === 0 ? create : undefined}
        />
        {canCreate && (
          <Button label={common.create(name)} icon="plus" variant="secondary" onPress={create} />
        )}
      </Column>
      <FlatRows value>
        <List
          flush
          data={shown}
          keyOf={({ value }) => String(value)}
          renderRow={renderOption}
          empty={
            !canCreate && (
              <Text color="quiet" align="center" style={styles.empty}>
                {name ? common.noMatches : emptyText}
              </Text>
            )
          }
        />
      </FlatRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  empty: { paddingVertical: space.xl },
});
