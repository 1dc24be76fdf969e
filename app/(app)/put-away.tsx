import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PutAwayScreen } from '@/features/scan/PutAwayScreen';

export default function PutAwayRoute(): ReactElement {
  const { place } = useLocalSearchParams<{ place?: string }>();
  return <PutAwayScreen placeId={place} />;
}
