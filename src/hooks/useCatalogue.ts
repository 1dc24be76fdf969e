import { NavigationContext } from 'expo-router/react-navigation';
import { use, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import type { Catalogue } from '@/core/data/catalogue';
import type { Device } from '@/store/device';
import { useStoreSelector, useWorkspace } from './useWorkspace';

interface ScreenFocus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/**
 * The whole catalogue, drawn again on every change. A screen that is covered keeps the last one
 * it saw and catches up when it is shown, so a scan costs nothing in the lists behind it.
 */
export function useCatalogue(): Catalogue {
  const { device } = useWorkspace();
  const screen = use(NavigationContext);
  const { subscribe, read } = useMemo(() => watchCatalogue(device, screen), [device, screen]);
  return useSyncExternalStore(subscribe, read);
}

/** One cheap reading, such as a row's stock. It draws again only when that differs shallowly. */
export function useCatalogueValue<Value>(read: (db: Catalogue) => Value): Value {
  return useStoreSelector((state) => read(state.data.db), shallowEqual);
}

function watchCatalogue(
  device: Device,
  screen: ScreenFocus | undefined,
): { subscribe(listener: () => void): () => void; read(): Catalogue } {
  let { db } = device.data();
  return {
    read() {
      if (screen?.isFocused() !== false) ({ db } = device.data());
      return db;
    },
    subscribe(listener) {
      const stops = [device.store.subscribe(listener), screen?.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
  };
}
