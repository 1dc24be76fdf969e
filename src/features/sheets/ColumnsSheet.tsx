import { useState, type ReactElement } from 'react';
import { cellsIn } from '@/core/sheets/columns';
import { textOf } from '@/core/sheets/grid';
import { targets, type Target } from '@/core/sheets/headings';
import { tableOf } from '@/core/sheets/table';
import { common } from '@/i18n/common';
import { columnText, targetNames } from '@/i18n/sheets';
import {
  Badge,
  Button,
  Group,
  Icon,
  Inline,
  OptionPicker,
  Row,
  Sheet,
  SwitchRow,
  Text,
} from '@/ui';
import { draftOf, withChoice, type Draft } from './usePlan';

interface Props {
  draft: Draft;
  onChange(draft: Draft): void;
  onClose(): void;
}

const OPTIONS = targets
  .filter((target) => target !== 'price')
  .map((value) => ({ value, label: targetNames[value] }));

const isOther = (target: Target): boolean => target === 'extra' || target === 'skip';

export function ColumnsSheet({ draft, onChange, onClose }: Props): ReactElement {
  const [editing, setEditing] = useState<number>();
  const { table, choices } = draft;
  const top = { rows: table.rows.slice(0, 100) };
  const columns = choices.map(({ target, price }, at) => ({
    at,
    target: price ?? target,
    heading: table.headings[at] || columnText.unnamed(at + 1),
    examples: [...new Set(cellsIn(top, at))].slice(0, 3).map(textOf).join(' · '),
  }));
  const edited = columns.find(({ at }) => at === editing);

  const keepOthers = (keep: boolean): void => {
    const other = { target: keep ? 'extra' : 'skip' } as const;
    onChange({ ...draft, choices: choices.map((one) => (isOther(one.target) ? other : one)) });
  };

  return (
    <Sheet
      title={columnText.title}
      onClose={onClose}
      footer={<Button label={common.done} grow onPress={onClose} />}
    >
      {table.recognised < 2 && (
        <SwitchRow
          title={columnText.hasHeader}
          meta={columnText.hasHeaderHint}
          value={table.headings.some(Boolean)}
          onChange={(hasHeader) => onChange(draftOf(tableOf(table.grid, { hasHeader })))}
        />
      )}
      {columns.some(({ target }) => isOther(target)) && (
        <SwitchRow
          title={columnText.keepOthers}
          meta={columnText.keepOthersHint}
          value={columns.some(({ target }) => target === 'extra')}
          onChange={keepOthers}
        />
      )}
      <Group>
        {columns.map(({ at, target, heading, examples }) => (
          <Row
            key={at}
            title={heading}
            label={`${heading}: ${targetNames[target]}`}
            onPress={() => setEditing(at)}
            trailing={
              <Inline gap="xs">
                <Badge label={targetNames[target]} tone={isOther(target) ? 'neutral' : 'accent'} />
                <Icon name="chevron-right" />
              </Inline>
            }
          >
            <Text variant="meta" numberOfLines={1}>
              {examples || columnText.empty}
            </Text>
          </Row>
        ))}
      </Group>
      {edited && (
        <OptionPicker<Target>
          title={columnText.holds(edited.heading)}
          options={OPTIONS}
          selected={[edited.target]}
          onPick={(target) => onChange(withChoice(draft, edited.at, { target }))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Sheet>
  );
}
