import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { labelSizes, perSheet, sheetsNeeded } from '@/core/labels/layouts';
import { paperSizes } from '@/core/paper';
import { sheetText as text } from '@/i18n/labels';
import {
  Card,
  ChoiceField,
  Column,
  Field,
  Group,
  Inline,
  Stepper,
  SwitchRow,
  Text,
  useColors,
} from '@/ui';
import type { LabelStock } from './useLabelStock';

const MAP_WIDTH = 96;

const papers = (['a4', 'letter'] as const).map((value) => ({ value, label: text.papers[value] }));
const sizes = labelSizes.map((value) => ({ value, label: text.sizes[value] }));

interface Props {
  stock: LabelStock;
  /** How many labels will be printed. */
  count: number;
}

export function StockFields({ stock, count }: Props): ReactElement {
  const { layout, start, change } = stock;
  return (
    <>
      <ChoiceField
        label={text.paper}
        options={papers}
        value={stock.paper}
        onChange={(paper) => change({ paper })}
      />
      <ChoiceField
        label={text.size}
        hint={text.layout(layout.width, layout.height, perSheet(layout), layout.id)}
        options={sizes}
        value={stock.size}
        onChange={(size) => change({ size })}
      />
      <Card>
        <Inline gap="lg">
          <SheetMap stock={stock} count={count} />
          <Column grow>
            <Field label={text.start}>
              <Stepper
                label={text.start}
                value={start}
                min={1}
                max={perSheet(layout)}
                onChange={(next) => change({ start: next })}
              />
            </Field>
          </Column>
        </Inline>
        <Text variant="meta">{text.startHelp}</Text>
        {count > 0 && (
          <Text variant="metaStrong">
            {text.summary(count, sheetsNeeded(layout, count, start))}
          </Text>
        )}
      </Card>
      <Group>
        <SwitchRow
          title={text.appLinks}
          meta={text.appLinksHelp}
          value={stock.asAppLinks}
          onChange={(asAppLinks) => change({ asAppLinks })}
        />
      </Group>
    </>
  );
}

/** The first sheet to scale, with the stickers that will be printed filled in. */
function SheetMap({ stock: { layout, start }, count }: Props): ReactElement {
  const colors = useColors();
  const { columns, rows, width, height, columnGap } = layout;
  const page = paperSizes[layout.paper];
  const left = (page.width - columns * (width + columnGap) + columnGap) / 2;
  const top = (page.height - rows * height) / 2;
  const fillAt = (place: number): string => {
    if (place < start) return 'none';
    return place < start + count ? colors.accent : colors.outline;
  };
  return (
    <Svg
      aria-hidden
      width={MAP_WIDTH}
      height={(MAP_WIDTH * page.height) / page.width}
      viewBox={`0 0 ${page.width} ${page.height}`}
    >
      <Rect
        x={1}
        y={1}
        width={page.width - 2}
        height={page.height - 2}
        rx={8}
        fill={colors.page}
        stroke={colors.control}
        strokeWidth={2}
      />
      {Array.from({ length: perSheet(layout) }, (_, index) => (
        <Rect
          key={index}
          x={left + (index % columns) * (width + columnGap) + 1}
          y={top + Math.floor(index / columns) * height + 2}
          width={width - 2}
          height={height - 4}
          rx={4}
          fill={fillAt(index + 1)}
        />
      ))}
    </Svg>
  );
}
