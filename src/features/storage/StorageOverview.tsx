import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NOWHERE } from '@/core/catalogue/places';
import { countsIn, holdsAnything } from '@/core/storage/counts';
import { unitsOf } from '@/core/storage/tree';
import { placeIcons } from '@/features/places/icons';
import { useCatalogue } from '@/hooks/useCatalogue';
import { placeText } from '@/i18n/places';
import { storageText as text } from '@/i18n/storage';
import {
  Column,
  contentColumn,
  Empty,
  Inline,
  List,
  SectionHeading,
  sizes,
  space,
  useLargeText,
} from '@/ui';
import { overviewOf, type OverviewEntry } from './overview';
import { Branch, TreeEnd, TreeTop } from './tree';
import { UnitPresets } from './UnitPresets';
import { UnitTile } from './UnitTile';
import { UnplacedCard } from './UnplacedCard';
import type { PlaceActions } from './usePlaceActions';

interface Props {
  open: ReadonlySet<string>;
  actions: PlaceActions;
  onToggle(id: string): void;
}

export function StorageOverview({ open, actions, onToggle }: Props): ReactElement {
  const db = useCatalogue();
  const { width } = useWindowDimensions();
  const columns = (width >= sizes.sheet ? 3 : 2) - (useLargeText() ? 1 : 0);
  const entries = useMemo(() => overviewOf(db, open, columns), [db, open, columns]);
  const unplaced = countsIn(db, NOWHERE).item;
  const settingUp = !unitsOf(db).some(({ id }) => holdsAnything(countsIn(db, id)));

  function renderEntry(entry: OverviewEntry): ReactElement {
    switch (entry.type) {
      case 'tiles':
        return (
          <Inline gap="md" align="stretch" style={styles.tiles}>
            {Array.from({ length: columns }, (_, column) => {
              const unit = entry.units[column];
              if (!unit) return <Column key={column} grow />;
              return (
                <UnitTile
                  key={column}
                  unit={unit}
                  open={open.has(unit.id)}
                  actions={actions}
                  onToggle={() => onToggle(unit.id)}
                />
              );
            })}
          </Inline>
        );
      case 'treeTop':
        return <TreeTop unit={entry.unit} />;
      case 'branch':
        return (
          <Branch
            row={entry.row}
            first={entry.first}
            last={entry.last}
            actions={actions}
            onToggle={() => onToggle(entry.row.place.id)}
          />
        );
      case 'treeEnd':
        return <TreeEnd unit={entry.unit} actions={actions} />;
      case 'looseHeading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={text.loose} />
          </View>
        );
    }
  }

  return (
    <List
      flush
      data={entries}
      keyOf={({ key }) => key}
      getItemType={({ type }) => type}
      renderRow={(entry) => <View style={styles.line}>{renderEntry(entry)}</View>}
      header={
        <View style={styles.header}>
          {(entries.length > 0 || unplaced > 0) && <UnplacedCard count={unplaced} />}
        </View>
      }
      empty={
        <Empty
          {...text.empty}
          icon={placeIcons.unit}
          actions={[
            {
              label: placeText.add,
              icon: 'plus',
              onPress: () => actions.start({ kind: 'add', place: null }),
            },
          ]}
        />
      }
      footer={settingUp && <UnitPresets />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  line: { ...contentColumn, paddingHorizontal: space.lg },
  tiles: { paddingBottom: space.md },
  heading: { paddingVertical: space.sm },
});
