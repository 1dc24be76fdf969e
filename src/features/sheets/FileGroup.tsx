import { useState, type ReactElement } from 'react';
import type { Target } from '@/core/sheets/headings';
import type { Table } from '@/core/sheets/table';
import { columnText, importText } from '@/i18n/sheets';
import { Button, Group, OptionPicker, Row } from '@/ui';
import type { Draft } from './usePlan';

interface Props {
  fileName: string;
  tables: readonly Table[];
  draft: Draft;
  onChoose(): void;
  onSheet(table: Table): void;
  onColumns(): void;
}

export function FileGroup({
  fileName,
  tables,
  draft,
  onChoose,
  onSheet,
  onColumns,
}: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { table, choices } = draft;
  const count = (wanted: Target): number =>
    choices.filter(({ target }) => target === wanted).length;
  const [inNotes, skipped] = [count('extra'), count('skip')];
  return (
    <>
      <Group
        note={table.passedOver.length > 0 ? importText.passedOver(table.passedOver) : undefined}
      >
        <Row
          icon="file-table-outline"
          tone="accent"
          title={fileName}
          meta={importText.rows(table.rows.length)}
          controls={
            <Button
              label={importText.change}
              accessibilityLabel={importText.changeFile}
              variant="text"
              compact
              onPress={onChoose}
            />
          }
        />
        {tables.length > 1 && (
          <Row
            icon="table-multiple"
            title={importText.sheet}
            meta={importText.sheetMeta(table.grid.name, tables.length)}
            onPress={() => setPicking(true)}
          />
        )}
        <Row
          icon="view-column-outline"
          title={columnText.title}
          meta={columnText.summary(choices.length - inNotes - skipped, inNotes, skipped)}
          onPress={onColumns}
        />
      </Group>
      {picking && (
        <OptionPicker
          title={importText.sheet}
          options={tables.map(({ grid, rows }) => ({
            value: grid.name,
            label: grid.name,
            meta: importText.rows(rows.length),
          }))}
          selected={[table.grid.name]}
          onPick={(name) => onSheet(tables.find(({ grid }) => grid.name === name) ?? table)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
