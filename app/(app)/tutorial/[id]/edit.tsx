import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TutorialEditor } from '@/features/tutorials/TutorialEditor';

export default function EditTutorialRoute(): ReactElement {
  return <TutorialEditor id={useLocalSearchParams<{ id: string }>().id} />;
}
