import * as Linking from 'expo-linking';

/** Opens this app's page in the system settings, and tells whether it could. */
export function openSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
