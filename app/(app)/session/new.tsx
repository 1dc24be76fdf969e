import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewSessionScreen } from '@/features/lending/terms/NewSessionScreen';

export default function NewSessionRoute(): ReactElement {
  const { itemId, listId } = useLocalSearchParams<{ itemId?: string; listId?: string }>();
  return <NewSessionScreen itemId={itemId} listId={listId} />;
}
