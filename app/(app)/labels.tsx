import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { handedIds } from '@/features/labels/labelsHref';
import { LabelsScreen } from '@/features/labels/LabelsScreen';

export default function LabelsRoute(): ReactElement {
  const { place, selection } = useLocalSearchParams<{ place?: string; selection?: string }>();
  return <LabelsScreen placeId={place} selection={handedIds(selection)} />;
}
