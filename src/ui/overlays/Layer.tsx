import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTurnToShow } from './useTurnToShow';

const ModalBelow = createContext<'none' | 'coming' | 'shown'>('none');

interface Props {
  label: string;
  onClose(): void;
  transparent?: boolean;
  children: ReactNode;
}

/**
 * Covers the whole window. When two stacked modals close together, iOS dismisses only the upper
 * one and the other blocks every touch, so there only the lowest layer is a modal.
 */
export function Layer(props: Props): ReactElement | null {
  const below = use(ModalBelow);
  if (!useLayerCoversPickers()) return <ModalLayer {...props} />;
  // Added to the window any sooner, it would lie under the modal.
  return below === 'shown' ? <WindowLayer {...props} /> : null;
}

/** Whether a layer opened here is no modal, and so would lie over the system's own pickers too. */
export function useLayerCoversPickers(): boolean {
  return use(ModalBelow) !== 'none' && Platform.OS === 'ios';
}

function ModalLayer({ label, onClose, transparent, children }: Props): ReactElement {
  const [shown, setShown] = useState(Platform.OS !== 'ios');
  return (
    <Modal
      visible={useTurnToShow()}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <ModalBelow value={shown ? 'shown' : 'coming'}>{children}</ModalBelow>
    </Modal>
  );
}

function WindowLayer({ children }: Props): ReactElement {
  // As a modal does, or the keyboard of the form below would cover this layer.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
