import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { common } from '@/i18n/common';
import { photoText as text } from '@/i18n/photos';
import { Lens } from '@/services/camera/Lens';
import type { Shutter } from '@/services/camera/types';
import { buzz } from '@/services/device/haptics';
import type { ShrunkPhoto } from '@/services/photos/photos';
import {
  Button,
  Column,
  fixedColors,
  Inline,
  Notice,
  radii,
  space,
  Touchable,
  useColors,
} from '@/ui';
import { useLayerCoversPickers } from '@/ui/overlays/Layer';
import { CameraHelp } from '../camera/CameraHelp';
import { TorchButton, VeiledButton, VeiledText } from '../camera/overPicture';
import { useCamera } from '../camera/useCamera';
import { FullScreen } from './FullScreen';
import { usePhotoQueue } from './usePhotoQueue';

interface Props {
  title: string;
  longEdge?: number;
  /** It closes by itself after this many. */
  most?: number;
  /** If this returns a promise, closing waits for it. */
  onPhoto(photo: ShrunkPhoto): unknown;
  onClose(): void;
}

/** A full-screen camera. The shutter never waits for the last picture to be prepared. */
export function PhotoCapture({ title, longEdge, most = 1, onPhoto, onClose }: Props): ReactElement {
  const camera = useCamera();
  const { page } = useColors();
  const offersLibrary = !useLayerCoversPickers();
  const lens = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);
  const [added, setAdded] = useState(0);
  const queue = usePhotoQueue(async (photo) => {
    await onPhoto(photo);
    setAdded((count) => count + 1);
  }, longEdge);
  const live = camera.state === 'allowed';
  const taken = added + queue.waiting;
  const room = most - taken;

  async function take(): Promise<void> {
    setReady(false);
    const picture = await lens.current?.takePicture().catch(() => undefined);
    setReady(true);
    queue.setFailure(picture ? null : 'notTaken');
    if (!picture) return;
    buzz('success');
    if ((await queue.add([picture])) >= room) onClose();
  }

  async function choose(): Promise<void> {
    if ((await queue.addFromLibrary(room)) > 0) onClose();
  }

  const finish = (): void => void queue.add([]).then(() => onClose());

  return (
    <FullScreen
      title={title}
      onClose={finish}
      control={live && <TorchButton lit={lit} onChange={setLit} />}
    >
      <View
        style={[styles.stage, !live && camera.state !== 'checking' && { backgroundColor: page }]}
      >
        {live && (
          <Lens ref={lens} lit={lit} onReady={() => setReady(true)} onBroken={camera.onBroken} />
        )}
        <CameraHelp camera={camera} need={text.need} />
        <Column gap="sm" style={styles.notes}>
          {queue.failure && <Notice tone="red" message={text.failures[queue.failure]} />}
          {most > 1 && taken > 0 && (
            <VeiledText style={styles.tally}>{text.taken(taken)}</VeiledText>
          )}
        </Column>
      </View>
      <Inline style={styles.controls}>
        <Column grow align="center">
          {offersLibrary && (
            <VeiledButton
              icon="image-multiple-outline"
              label={text.library}
              disabled={room <= 0}
              onPress={choose}
            />
          )}
        </Column>
        <Touchable
          label={text.shutter}
          disabled={!live || !ready || room <= 0}
          onPress={take}
          style={styles.shutter}
        >
          <View style={styles.release}>
            {queue.waiting > 0 && <ActivityIndicator color={fixedColors.ink} aria-hidden />}
          </View>
        </Touchable>
        <Column grow align="center">
          {most > 1 && taken > 0 && <Button label={common.done} onPress={finish} />}
        </Column>
      </Inline>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  notes: { padding: space.md },
  tally: { alignSelf: 'center' },
  controls: { paddingVertical: space.lg },
  shutter: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: fixedColors.white,
  },
  release: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.white,
  },
});
