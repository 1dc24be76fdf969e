import { warningCounts } from '@/core/checks/warningCounts';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';

export function useWarningCounts(): ReturnType<typeof warningCounts> {
  const now = useNow();
  return useCatalogueValue((db) => warningCounts(db, now));
}

/** The figure on the Check tab: expiry and restock warnings together. */
export function useWarningCount(): number {
  const { expiry, restock } = useWarningCounts();
  return expiry + restock;
}
