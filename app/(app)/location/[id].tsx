import type { ReactElement } from 'react';
import { PlaceScreen } from '@/features/storage/PlaceScreen';

export default function LocationRoute(): ReactElement {
  return <PlaceScreen type="location" />;
}
