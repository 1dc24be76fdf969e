import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { limits } from '@/core/limits';
import { parseCount } from '@/core/numbers';
import { common } from '@/i18n/common';
import { itemFieldNames, quantityText as text } from '@/i18n/itemEditor';
import {
  Button,
  Column,
  CountField,
  IconButton,
  Inline,
  radii,
  space,
  Text,
  useColors,
} from '@/ui';

interface Props {
  value: string;
  /** Typing, stepping and pressing one of the offers each count as choosing. */
  onChoose(text: string): void;
  /** The title has a number in it, and no quantity has been chosen. */
  asking: boolean;
  /** That number, if it could be a quantity. */
  offered: number | null;
  out: number;
  error?: string;
  focusRequest?: number;
}

/** The picker opens in place, not as a sheet, so the title keeps the focus and the keyboard. */
export function QuantityField({
  value,
  onChoose,
  asking,
  offered,
  out,
  ...field
}: Props): ReactElement {
  const colors = useColors();
  const label = itemFieldNames.quantity;
  const shown = asking && offered !== null ? String(offered) : value;
  const count = parseCount(shown);
  const current = parseCount(value);
  const choose = (next: number): void => onChoose(String(next));

  function stepper(step: 1 | -1): ReactElement {
    const next = (count.ok ? count.value : 0) + step;
    return (
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        label={(step > 0 ? common.increase : common.decrease)(label)}
        color="accent"
        fill="card"
        disabled={next < 0 || next > limits.quantity}
        onPress={() => choose(next)}
        style={[styles.step, { borderColor: colors.control }]}
      />
    );
  }

  function offer(name: string, quantity: number): ReactElement {
    return (
      <Button
        grow
        variant="text"
        label={name}
        onPress={() => choose(quantity)}
        style={{ backgroundColor: colors.card, borderColor: colors.accent }}
      />
    );
  }

  return (
    <Column
      gap="sm"
      role="group"
      aria-label={asking ? text.picker : undefined}
      // A view that is flattened away when its look changes would drop the field's focus.
      collapsable={false}
      style={asking && [styles.picker, { backgroundColor: colors.accentWash }]}
    >
      <CountField
        {...field}
        label={label}
        hint={out > 0 ? text.includingOut(out) : undefined}
        value={shown}
        onChange={onChoose}
        onSubmit={() => onChoose(shown)}
        beside={
          <>
            {stepper(-1)}
            {stepper(1)}
          </>
        }
      />
      {asking && (
        <>
          <Text role="status">{text.question}</Text>
          <Inline>
            {offered !== null && offer(text.use(offered), offered)}
            {current.ok &&
              current.value !== offered &&
              offer(text.keep(current.value), current.value)}
          </Inline>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { padding: space.md, borderRadius: radii.card },
  step: { borderRadius: radii.control, borderWidth: 1 },
});
