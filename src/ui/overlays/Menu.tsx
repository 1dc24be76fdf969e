import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { common } from '@/i18n/common';
import { IconButton, type Action } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { sizes, space, type Paint } from '../theme';
import { Touchable } from '../Touchable';
import { useClearedToast } from './messages';
import { Sheet } from './Sheet';
import { DISMISSAL_MS } from './useTurnToShow';

/** iOS drops a picker or a second sheet that is presented while the first is still leaving. */
export function afterDismissal(present: () => void): void {
  setTimeout(present, Platform.OS === 'web' ? 0 : DISMISSAL_MS);
}

interface SheetProps {
  title: string;
  actions: readonly Action[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: SheetProps): ReactElement {
  useClearedToast();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map(({ label, icon, danger, disabled, onPress }) => (
          <Touchable
            key={label}
            label={label}
            disabled={disabled}
            style={styles.action}
            onPress={() => {
              onClose();
              afterDismissal(onPress);
            }}
          >
            {icon && <Icon name={icon} color={danger ? 'red' : 'quiet'} />}
            <Text variant="strong" color={danger ? 'red' : 'ink'} grow>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

interface MenuProps extends Omit<SheetProps, 'onClose'> {
  label?: string;
  color?: Paint;
}

/** Three dots that open the less common actions on what `title` names. */
export function Menu({
  title,
  actions,
  label = `${common.moreActions}, ${title}`,
  color = 'quiet',
}: MenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={title} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -space.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: sizes.target + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
