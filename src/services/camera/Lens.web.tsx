import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { jpegOf } from '../photos/jpegOf.web';
import type { LensProps } from './types';

const BETWEEN_LOOKS_MS = 150;
const SCAN_WIDTH = 1280;
const PHOTO_WIDTH = 2560;

/**
 * In a browser expo-camera asks for no size and gets 640 × 480, too coarse for a small label or a
 * receipt. It also leaves the camera on when it is closed while starting.
 */
export function Lens({ lit, onReady, onBroken, onSight, ref }: LensProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const broke = useEffectEvent(onBroken);
  const sight = useEffectEvent((code: string) => onSight?.(code));
  const scans = !!onSight;

  useEffect(() => {
    let open = true;
    const width = scans ? SCAN_WIDTH : PHOTO_WIDTH;
    const starting = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width, height: width * 0.75 } })
      .catch(() => null);
    void starting.then((stream) => {
      if (!open || !video.current) return;
      if (!stream) return broke();
      video.current.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
    });
    return () => {
      open = false;
      void starting.then((stream) => stream?.getTracks().forEach((each) => each.stop()));
    };
  }, [scans]);

  useEffect(() => {
    const torch = { torch: lit } as MediaTrackConstraintSet;
    // A webcam has no torch.
    track?.applyConstraints({ advanced: [torch] }).catch(() => undefined);
  }, [track, lit]);

  useEffect(() => {
    const picture = video.current;
    if (!scans || !picture) return;
    let open = true;
    void import('./readCodes.web').then(
      async ({ readCodes }) => {
        while (open) {
          // It rejects until the first frame has come.
          for (const code of await readCodes(picture).catch(() => [])) if (open) sight(code);
          await new Promise((next) => setTimeout(next, BETWEEN_LOOKS_MS));
        }
      },
      () => broke(),
    );
    return () => {
      open = false;
    };
  }, [scans]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!video.current) return undefined;
      const { videoWidth: width, videoHeight: height } = video.current;
      return jpegOf(video.current, { width, height }, 0.95);
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: scans ? 'cover' : 'contain',
      }}
    />
  );
}
