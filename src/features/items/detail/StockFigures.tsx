import type { ReactElement } from 'react';
import type { Stock } from '@/core/stock/stock';
import { formatCount } from '@/i18n/common';
import { detailText } from '@/i18n/itemDetail';
import { itemFieldNames } from '@/i18n/itemEditor';
import { Card, Column, Inline, Text } from '@/ui';

export function StockFigures({ stock }: { stock: Stock }): ReactElement {
  const figures = [
    [itemFieldNames.quantity, stock.quantity],
    [detailText.available, stock.available],
    [detailText.out, stock.out],
  ] as const;
  return (
    <Card>
      <Inline wrap>
        {figures.map(([label, count]) => (
          <Column
            key={label}
            gap="none"
            align="center"
            style={{ flexGrow: 1, minWidth: '30%' }}
            accessible
            role="group"
            aria-label={`${label} ${formatCount(count)}`}
          >
            <Text variant="title" tabular>
              {formatCount(count)}
            </Text>
            <Text variant="meta">{label}</Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
