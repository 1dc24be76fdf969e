import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditSessionScreen } from '@/features/lending/terms/EditSessionScreen';

export default function EditSessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSessionScreen id={id} />;
}
