import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, radii, space, Text, textGrowth, useFill, type Action } from '@/ui';
import { Entering } from '@/ui/motion/views';
import { useAnnouncement } from '@/ui/useAnnouncement';

export interface ScanFeedback {
  tone: 'green' | 'amber' | 'red';
  message: string;
  /** Offered without stopping the scanner, which a sheet would do. */
  action?: Action;
}

const icons = { green: 'check-circle', amber: 'alert', red: 'close-circle' } as const;

/** Solid, to be read at arm's length. It pops, so that a second equal result is seen to be new. */
export function ScanBanner({ tone, message, action }: ScanFeedback): ReactElement {
  useAnnouncement(message);
  return (
    <Entering entrance="pop" role="alert" style={[styles.banner, useFill(tone)]}>
      <Icon name={icons[tone]} color="onFill" />
      <Text variant="strong" color="onFill" maxFontSizeMultiplier={textGrowth.bar} grow>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
    </Entering>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
  },
  action: { maxWidth: '40%' },
});
