import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { hardware, newPhoto } from './hardware';

const permission = async (): Promise<object> => ({
  status: hardware.camera,
  granted: hardware.camera === 'granted',
  canAskAgain: hardware.camera !== 'denied',
});

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync(): Promise<object> {
    if (hardware.camera === 'undetermined') hardware.camera = 'granted';
    return permission();
  },
};

/** A test shows it a code by firing `barcodeScanned` at it. */
export function CameraView({
  ref,
  onCameraReady,
}: {
  ref?: Ref<object>;
  onCameraReady?(): void;
}): ReactElement {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: newPhoto() }) }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" />;
}
