import type { ReactElement } from 'react';
import { formatDate } from '@/core/dates';
import { formatMoney } from '@/core/numbers';
import type { Edits } from '@/core/sheets/edits';
import type { Step } from '@/core/sheets/plan';
import type { Problem } from '@/core/sheets/problems';
import { fields, type Field } from '@/core/sheets/values';
import { tidy } from '@/core/text/fold';
import { formatCount } from '@/i18n/common';
import { conditionNames, itemText } from '@/i18n/items';
import { describeCause, fieldNames } from '@/i18n/sheetProblems';
import { importText } from '@/i18n/sheets';
import { Badge, Row, Text } from '@/ui';

function show(values: Edits, field: Field): string {
  const value = values[field] ?? '';
  if (Array.isArray(value)) return value.join(field === 'path' ? ' › ' : ', ');
  if (typeof value === 'number') {
    return field === 'quantity' || field === 'parLevel' ? formatCount(value) : formatMoney(value);
  }
  if (field === 'condition' && values.condition) return conditionNames[values.condition];
  return field === 'expiryDate' && value ? formatDate(value) : tidy(value);
}

/** Above all what had to be interpreted, so that a wrong answer shows before it is saved. */
function summaryOf(values: Edits): string[] {
  const worded = (field: Field, word = (text: string): string => text): string =>
    show(values, field) && word(show(values, field));
  return [
    values.condition === 'ok' ? '' : worded('condition'),
    worded('rentalPrice', (price) => importText.rent(price, show(values, 'rentalUnit'))),
    worded('unitCost', importText.cost),
    worded('expiryDate', importText.expires),
    worded('category'),
    [worded('path'), worded('container')].filter(Boolean).join(' › '),
    worded('qrCode'),
  ].filter(Boolean);
}

export function StepRow({ step: { row, title, values, existing } }: { step: Step }): ReactElement {
  const quantity = values.quantity ?? existing?.values.quantity ?? 0;
  const changed = fields.filter(
    (field) => existing && field in values && show(values, field) !== show(existing.values, field),
  );
  return (
    <Row
      title={title}
      meta={[importText.row(row), ...(existing ? [] : summaryOf(values))].join(' · ')}
      trailing={<Badge label={itemText.quantityPill(quantity)} large />}
    >
      {existing &&
        changed.map((field) => (
          <Text key={field} variant="meta" color="ink" numberOfLines={4}>
            {importText.changed(
              fieldNames[field],
              show(existing.values, field),
              show(values, field),
            )}
          </Text>
        ))}
    </Row>
  );
}

export function ProblemRow({
  problem: { row, title, causes },
}: {
  problem: Problem;
}): ReactElement {
  return (
    <Row title={importText.problemTitle(row, title)}>
      {causes.map(describeCause).map((cause) => (
        <Text key={cause} variant="meta" color="red">
          {cause}
        </Text>
      ))}
    </Row>
  );
}
