import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScanScreen } from '@/features/scan/ScanScreen';

export default function ScanRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <ScanScreen key={code} linked={code?.toString()} />;
}
