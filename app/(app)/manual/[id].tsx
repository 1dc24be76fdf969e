import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ManualScreen } from '@/features/manuals/ManualScreen';

export default function ManualRoute(): ReactElement {
  return <ManualScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
