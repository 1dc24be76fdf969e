import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type CameraState = 'checking' | 'unasked' | 'denied' | 'broken' | 'allowed';

export interface CameraAccess {
  state: CameraState;
  ask(): void;
  onBroken(): void;
}

// By `status` alone, since browsers say that they can ask again when they cannot.
function stateOf({ status }: PermissionResponse): CameraState {
  return ({ granted: 'allowed', denied: 'denied', undetermined: 'unasked' } as const)[status];
}

/** Never asks by itself, so that the reason can be given first. */
export function useCamera(): CameraAccess {
  const [state, setState] = useState<CameraState>('checking');

  useEffect(() => {
    const check = (): Promise<void> =>
      Camera.getCameraPermissionsAsync()
        .then(stateOf, (): CameraState => 'unasked')
        .then(setState);
    void check();
    // The user may be coming back from the settings.
    const foreground = AppState.addEventListener('change', (app) => app === 'active' && check());
    return () => foreground.remove();
  }, []);

  return {
    state,
    ask: () =>
      void Camera.requestCameraPermissionsAsync()
        .then(stateOf, (): CameraState => 'broken')
        .then(setState),
    onBroken: () => setState('broken'),
  };
}
