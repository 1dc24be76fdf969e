import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlatRows, useCardSurface } from '../Card';
import { AboveKeyboard } from '../keyboard';
import { Entering } from '../motion/views';
import { space, useColors } from '../theme';
import { Layer } from './Layer';

/** How many overlays lie under this point of the tree. */
export const OverlayDepth = createContext(0);

interface Props {
  label: string;
  onClose(): void;
  centred: boolean;
  maxWidth: number;
  tall?: boolean;
  children: ReactNode;
}

/** A panel over a dimmed screen, clear of the keyboard and the system's bars. */
export function Overlay({
  label,
  onClose,
  centred,
  maxWidth,
  tall,
  children,
}: Props): ReactElement {
  const { scrim } = useColors();
  const insets = useSafeAreaInsets();
  const surface = useCardSurface();
  const docked = !centred && [styles.docked, { paddingBottom: insets.bottom }];

  return (
    <Layer label={label} onClose={onClose} transparent>
      <AboveKeyboard style={{ backgroundColor: scrim }}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.stage, centred && styles.centred, { paddingTop: insets.top + space.xl }]}
        >
          <Entering
            entrance="rise"
            onAccessibilityEscape={onClose}
            style={[surface, styles.panel, { maxWidth }, docked, tall && styles.tall]}
          >
            <OverlayDepth value={use(OverlayDepth) + 1}>
              <FlatRows value={false}>{children}</FlatRows>
            </OverlayDepth>
          </Entering>
        </View>
      </AboveKeyboard>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: space.xl },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden' },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  tall: { height: 720 },
});
