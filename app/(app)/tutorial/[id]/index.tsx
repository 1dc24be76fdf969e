import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TutorialPlayer } from '@/features/tutorials/TutorialPlayer';

export default function TutorialRoute(): ReactElement {
  return <TutorialPlayer id={useLocalSearchParams<{ id: string }>().id} />;
}
