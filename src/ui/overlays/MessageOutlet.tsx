import { use, useEffect, useId, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { common } from '@/i18n/common';
import { Button } from '../Button';
import { Inline } from '../layout';
import { Text } from '../Text';
import { radii, sizes, space, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { ShowingContext, useMessages, type OpenQuestion, type ToastMessage } from './messages';
import { Overlay, OverlayDepth } from './Overlay';

/** Draws the toast at the foot of its parent, and any question, while nothing lies above it. */
export function MessageOutlet(): ReactElement | null {
  const id = useId();
  const depth = use(OverlayDepth);
  const { addOutlet } = useMessages();
  const { outletId, question, toast } = use(ShowingContext);
  useEffect(() => addOutlet({ id, depth }), [addOutlet, id, depth]);
  if (outletId !== id) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}

function Toast({
  message,
  error,
  undo,
  action = undo && { label: common.undo, onPress: undo },
}: ToastMessage): ReactElement {
  const colors = useColors();
  const { dismissToast } = useMessages();
  function act(): void {
    dismissToast();
    action?.onPress();
  }
  return (
    <View style={styles.foot}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: error ? colors.red : colors.ink }]}
      >
        <View style={styles.message}>
          <Text color="onFill">{message}</Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={act} style={styles.action}>
            <Text variant="strong" color="onFill">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = common.cancel,
  danger,
  answer,
}: OpenQuestion): ReactElement {
  return (
    <Overlay label={title} onClose={() => answer(false)} centred maxWidth={sizes.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialog}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text color="quiet">{message}</Text> : null}
        <Inline wrap style={styles.answers}>
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" grow onPress={() => answer(false)} />
          )}
          <Button label={confirmLabel} danger={danger} grow onPress={() => answer(true)} />
        </Inline>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Taps pass through to what the toast covers.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radii.control,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
  },
  dialog: { gap: space.sm, padding: space.xl },
  answers: { marginTop: space.lg },
});
