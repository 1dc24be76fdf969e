import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { HOME } from '@/features/shell/useGoBack';

export default function Start(): ReactElement {
  return <Redirect href={HOME} />;
}
