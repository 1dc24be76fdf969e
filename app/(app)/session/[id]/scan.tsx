import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionScanScreen } from '@/features/lending/scan/SessionScanScreen';

export default function SessionScanRoute(): ReactElement {
  const { id, mode } = useLocalSearchParams<{ id: string; mode?: string }>();
  return <SessionScanScreen id={id} mode={mode === 'return' ? mode : 'lend'} />;
}
