import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LabelScreen } from '@/features/labels/LabelScreen';

export default function LabelRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabelScreen id={id} />;
}
