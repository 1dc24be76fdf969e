import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { common, unsavedQuestion } from '@/i18n/common';
import { ActionBar } from '../ActionBar';
import { IconButton } from '../Button';
import { Inline, useIsWide } from '../layout';
import { Scroll } from '../List';
import { Text } from '../Text';
import { sizes, space, textGrowth } from '../theme';
import { MessageOutlet } from './MessageOutlet';
import { useConfirm } from './messages';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  visible?: boolean;
  /** Asks before closing, since something typed would be lost. */
  dirty?: boolean;
  /** Pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** False gives a tall body with no gutters, for a `List` or a camera. */
  scroll?: boolean;
  children: ReactNode;
}

/** A short form or a picker. A sheet that opens over another must be one of its children. */
export function Sheet({
  title,
  onClose,
  visible = true,
  dirty,
  footer,
  scroll = true,
  children,
}: Props): ReactElement | null {
  const wide = useIsWide();
  const confirm = useConfirm();
  if (!visible) return null;

  async function close(): Promise<void> {
    if (!dirty || (await confirm(unsavedQuestion))) onClose();
  }

  return (
    <Overlay label={title} onClose={close} centred={wide} maxWidth={sizes.sheet} tall={!scroll}>
      <Inline style={styles.header}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          maxFontSizeMultiplier={textGrowth.control}
          grow
        >
          {title}
        </Text>
        <IconButton icon="close" color="quiet" label={common.close} onPress={close} />
      </Inline>
      <View style={scroll ? styles.fitted : styles.tall}>
        {scroll ? <Scroll style={styles.content}>{children}</Scroll> : children}
        <MessageOutlet />
      </View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  fitted: { flexShrink: 1 },
  tall: { flex: 1 },
  content: { paddingTop: 0 },
});
