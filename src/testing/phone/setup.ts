import { configure } from '@testing-library/react-native';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 15_000 });
// The app syncs by itself on real timers, so not every update can stand inside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-camera', () => jest.requireActual('./camera'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => (): object => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

jest.mock('@/services/device/host', () => ({
  get host() {
    return jest.requireActual('./hardware').hardware.host;
  },
}));

jest.mock('@/services/photos/shrink', () => ({
  shrink: async (uri: string) => uri,
  discardOriginal: async () => undefined,
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: jest.requireActual('./hardware').newPhoto() }],
  }),
}));

// It takes Node's Buffer as a sign that the TextDecoder beside it is Node's. A phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const asOnAPhone = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return asOnAPhone;
});
