import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TICK_MS, type Sightings } from '@/core/scan/sightings';
import { useLatest } from '@/hooks/useLatest';
import { prepareDecoder } from '@/services/scanner/decoder';
import { fixedColors, Inline, space } from '@/ui';
import { TorchButton, VeiledText } from '../camera/overPicture';

prepareDecoder();

// prettier-ignore
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'aztec', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
};

interface Props {
  hint: string;
  paused: boolean;
  sightings: Sightings;
  onCode(code: string): void;
  onMountError(): void;
}

/** The live picture, behind whatever its parent holds. The camera is in use while this is mounted. */
export function Viewfinder({ hint, paused, sightings, onCode, onMountError }: Props): ReactElement {
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);
  // In a browser the camera keeps the first callback that it is given.
  const sight = useLatest((code: string) => {
    if (paused) sightings.hold(code);
    else if (sightings.isNew(code)) onCode(code);
  });

  useEffect(() => {
    if (!ready) return;
    const timer = setInterval(sightings.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [ready, sightings]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <CameraView
        facing="back"
        enableTorch={lit}
        barcodeScannerSettings={BARCODES}
        onBarcodeScanned={({ data, raw }) => sight.current(raw || data)}
        onCameraReady={() => setReady(true)}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.target} />
      <Inline justify="space-between" style={styles.top}>
        <VeiledText>{hint}</VeiledText>
        <TorchButton lit={lit} onChange={setLit} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: {
    height: '50%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: space.xl,
    borderColor: fixedColors.white,
  },
  top: { position: 'absolute', top: space.sm, left: space.md, right: space.md },
});
