import type { Ref } from 'react';

export interface Shutter {
  /** The address of a full-size picture. */
  takePicture(): Promise<string | undefined>;
}

/** The back camera's picture, filling its parent. The camera is in use while it is mounted. */
export interface LensProps {
  lit: boolean;
  onReady(): void;
  onBroken(): void;
  /** Called again and again for each QR code or barcode in view. */
  onSight?(code: string): void;
  ref?: Ref<Shutter>;
}
