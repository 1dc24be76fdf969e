import type { ReactElement } from 'react';
import { OutScreen } from '@/features/lending/out/OutScreen';

export default function OutRoute(): ReactElement {
  return <OutScreen />;
}
