import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReceiptScreen } from '@/features/receipts/ReceiptScreen';

export default function ReceiptRoute(): ReactElement {
  return <ReceiptScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
