import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { reviewText as text } from '@/i18n/receipts';
import {
  Card,
  Column,
  CountField,
  IconButton,
  Inline,
  MoneyField,
  TextField,
  type Binding,
} from '@/ui';
import { CategoryField } from '../taxonomy/CategoryField';
import { readLine, type Line, type LineErrors } from './lines';

/** From here a line's four fields fit side by side, next to the rail. */
const ONE_ROW_WIDTH = 1000;

interface Props {
  line: Line;
  number: number;
  currency: string;
  showErrors: boolean;
  /** Moves to the first field in error. */
  focusRequest: number | undefined;
  onChange(line: Line): void;
  onRemove(line: Line): void;
}

/** Memoised, since a long receipt has hundreds of fields and only one changes with a key. */
export const LineCard = memo(function LineCard({
  line,
  number,
  currency,
  showErrors,
  focusRequest,
  onChange,
  onRemove,
}: Props): ReactElement {
  const wide = useWindowDimensions().width >= ONE_ROW_WIDTH;
  const read = readLine(line);
  const errors = showErrors && !read.ok ? read.failure : {};
  const [firstBad] = Object.entries(errors).find(([, error]) => error) ?? [];
  const bind = (name: keyof LineErrors): Binding<string> => ({
    value: line[name],
    onChange: (value) =>
      onChange({
        ...line,
        [name]: value,
        quantityChosen: line.quantityChosen || name === 'quantity',
      }),
    error: errors[name],
    focusRequest: name === firstBad ? focusRequest : undefined,
  });

  const Cells = wide ? Inline : Column;
  return (
    <Card>
      <Cells
        gap="md"
        align={wide ? 'flex-start' : 'stretch'}
        role="group"
        aria-label={text.line(number)}
      >
        <TextField grow={wide} label={text.name} {...bind('title')} />
        <Inline gap="md" align="flex-start" grow={wide}>
          <CountField grow label={text.quantity} {...bind('quantity')} />
          <MoneyField
            grow
            label={text.price}
            currency={wide ? '' : currency}
            hint={line.aiSuggested && !line.price ? text.priceNotRead : undefined}
            {...bind('price')}
          />
        </Inline>
        <Inline align="flex-end" style={wide && styles.lastCell}>
          <CategoryField
            grow
            value={line.category}
            onChange={(category) => onChange({ ...line, category })}
          />
          <IconButton
            danger
            icon="trash-can-outline"
            label={text.removeLine(number)}
            onPress={() => onRemove(line)}
          />
        </Inline>
      </Cells>
    </Card>
  );
});

const styles = StyleSheet.create({ lastCell: { flex: 1.2 } });
