import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { memoControl } from '../memoControl';
import { Row, type RowProps } from '../Row';
import { radii, space, useColors } from '../theme';

interface Props extends Omit<RowProps, 'onPress' | 'role'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so its track is only drawn. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.accent : colors.control },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

export function CheckRow({ onChange, ...row }: Props): ReactElement {
  return <Ticked {...row} onPress={() => onChange(!row.value)} />;
}

const Ticked = memoControl(function Ticked({
  value,
  leading,
  ...row
}: RowProps & { value: boolean }): ReactElement {
  return (
    <Row
      trailing={<View />}
      {...row}
      role="checkbox"
      aria-checked={value}
      leading={
        <>
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? 'accent' : 'control'}
          />
          {leading}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: space.xl, height: space.xl, borderRadius: radii.round },
});
