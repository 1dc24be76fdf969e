import { warningCounts } from '@/core/checks/warningCounts';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';

/** The figure on the Check tab: expiry and restock warnings together. */
export function useWarningCount(): number {
  const now = useNow();
  const { expiry, restock } = useCatalogueValue((db) => warningCounts(db, now));
  return expiry + restock;
}
