import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatRows, useCardSurface } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { useLargeText } from './largeText';
import { memoControl } from './memoControl';
import { Text } from './Text';
import { sizes, space, type Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<
  Pick<TouchableProps, 'label' | 'onPress' | 'onLongPress' | 'disabled' | 'role' | 'aria-checked'>
> {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: Tone;
  danger?: boolean;
  leading?: ReactNode;
  /** Shown in place of the chevron. It is part of the row, so it must not be pressable. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable part. */
  controls?: ReactNode;
  /** Badges or a progress bar, under the text. */
  children?: ReactNode;
}

/** An outlined card when alone, and a plain line inside a `Group`. It reads as one phrase. */
export const Row = memoControl(function Row({
  title,
  meta,
  icon,
  danger,
  leading,
  trailing,
  controls,
  children,
  onPress,
  tone = danger ? 'red' : 'neutral',
  label = meta ? `${title}, ${meta}` : title,
  ...touch
}: RowProps): ReactElement {
  const flat = use(FlatRows);
  const surface = useCardSurface();
  const largeText = useLargeText();
  // Words are cut short only where a tap leads to the rest.
  const brief = !!onPress && !largeText;
  const style = [
    styles.body,
    flat && styles.flat,
    largeText && styles.wrapping,
    !!controls && styles.beforeControls,
  ];
  const content = (
    <>
      {leading}
      {icon && !largeText && <IconTile name={icon} tone={tone} size={flat ? 36 : 44} />}
      <View style={largeText ? styles.wideText : styles.text}>
        <Text variant="strong" color={danger ? 'red' : 'ink'} numberOfLines={brief ? 2 : undefined}>
          {title}
        </Text>
        {meta ? (
          <Text variant="meta" numberOfLines={brief ? 3 : undefined}>
            {meta}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View>{trailing}</View> : onPress && !controls && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={[styles.row, !flat && surface]}>
      {onPress ? (
        <Touchable {...touch} label={label} onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target + space.sm,
    padding: space.md,
  },
  flat: { paddingHorizontal: space.lg },
  beforeControls: { paddingRight: space.xs },
  text: { flex: 1, gap: 2 },
  // What trails drops to a line of its own before it squeezes the words.
  wrapping: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: space.xs,
  },
  wideText: { flexBasis: '55%', flexGrow: 1, gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
