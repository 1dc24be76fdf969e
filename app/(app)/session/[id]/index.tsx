import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionScreen } from '@/features/lending/session/SessionScreen';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionScreen id={id} />;
}
