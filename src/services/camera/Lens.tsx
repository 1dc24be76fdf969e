import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LensProps } from './types';

// prettier-ignore
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'aztec', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
};

export function Lens({ lit, onReady, onBroken, onSight, ref }: LensProps): ReactElement {
  // A van is scanned without a touch, so the phone would lock part of the way through.
  useKeepAwake();
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePicture: async () => (await camera.current?.takePictureAsync({ quality: 0.9 }))?.uri,
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={lit}
      barcodeScannerSettings={onSight && BARCODES}
      // On Android `data` is a tidied form for display, which other devices would not match.
      onBarcodeScanned={onSight && (({ data, raw }) => onSight(raw || data))}
      onCameraReady={onReady}
      onMountError={onBroken}
      style={StyleSheet.absoluteFill}
    />
  );
}
