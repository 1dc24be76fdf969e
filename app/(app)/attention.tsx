import type { ReactElement } from 'react';
import { AttentionScreen } from '@/features/lending/attention/AttentionScreen';

export default function AttentionRoute(): ReactElement {
  return <AttentionScreen />;
}
