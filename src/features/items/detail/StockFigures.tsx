import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Stock } from '@/core/stock/stock';
import { formatCount } from '@/i18n/common';
import { detailText } from '@/i18n/itemDetail';
import { itemFieldNames } from '@/i18n/itemEditor';
import { Column, Inline, space, Text, textGrowth } from '@/ui';

export function StockFigures({ stock }: { stock: Stock }): ReactElement {
  const figures = [
    [itemFieldNames.quantity, stock.quantity],
    [detailText.available, stock.available],
    [detailText.out, stock.out],
  ] as const;
  return (
    <Inline wrap style={styles.figures}>
      {figures.map(([label, count]) => (
        <Column
          key={label}
          gap="none"
          align="center"
          style={styles.figure}
          accessible
          role="group"
          aria-label={`${label} ${formatCount(count)}`}
        >
          <Text variant="title" tabular>
            {formatCount(count)}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={textGrowth.control}>
            {label}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { padding: space.md },
  figure: { flexGrow: 1 },
});
