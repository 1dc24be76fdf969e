import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { radii, space, tones, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

const icons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  red: 'alert-circle-outline',
  amber: 'alert-outline',
  green: 'check-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly Action[];
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = icons[tone],
  actions = [],
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { ink, wash } = tones[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[wash] }]}
    >
      <Icon name={icon} color={ink} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="strong" color={tone === 'neutral' ? 'ink' : ink}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {children}
        {actions.length > 0 && (
          <Inline wrap style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                {...action}
                variant="secondary"
                compact
                style={{ backgroundColor: colors.card }}
              />
            ))}
          </Inline>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radii.control },
  actions: { marginTop: space.xs },
});
