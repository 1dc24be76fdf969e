import { useStoreSelector } from '@/hooks/useWorkspace';
import { awaitsReview, selectReceipts } from '@/store/media/receipts';

export function useReceiptsToReview(): number {
  return useStoreSelector((state) => selectReceipts(state).filter(awaitsReview).length);
}
