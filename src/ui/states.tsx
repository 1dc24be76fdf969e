import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { common } from '@/i18n/common';
import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { sizes, space, type Tone } from './theme';

interface EmptyProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Next steps. The first is the main one. */
  actions?: readonly Action[];
}

export function Empty({
  icon,
  title,
  message,
  tone = 'accent',
  actions = [],
}: EmptyProps): ReactElement {
  return (
    <Column style={styles.state}>
      <IconTile name={icon} size={80} tone={tone} />
      <Column gap="sm" style={styles.full}>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text color="quiet" align="center">
          {message}
        </Text>
      </Column>
      {actions.length > 0 && (
        <Column gap="sm" style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'primary' : 'secondary'}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

export function Failed({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry?(): void;
}): ReactElement {
  const actions = onRetry && [{ label: common.retry, onPress: onRetry }];
  return (
    <Empty
      icon="alert-circle-outline"
      tone="red"
      title={title}
      message={message}
      actions={actions}
    />
  );
}

export function Loading({
  label = common.loading,
  spinning = true,
}: {
  label?: string;
  spinning?: boolean;
}): ReactElement {
  return (
    <Column style={styles.state}>
      <Column style={styles.spinner}>
        {spinning && <ActivityIndicator size={space.xxl} aria-label={label} />}
      </Column>
      <Text color="quiet" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { height: space.xxl },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  full: { width: '100%' },
  actions: { width: '100%', maxWidth: 300, marginTop: space.sm },
});
