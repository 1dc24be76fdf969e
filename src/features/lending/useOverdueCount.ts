import { overdueCount } from '@/core/lending/sessions';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';

export function useOverdueCount(): number {
  const now = useNow();
  return useCatalogueValue((db) => overdueCount(db, now));
}
