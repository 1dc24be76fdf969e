import type { ReactElement } from 'react';
import { PlaceScreen } from '@/features/storage/PlaceScreen';

export default function ContainerRoute(): ReactElement {
  return <PlaceScreen type="container" />;
}
