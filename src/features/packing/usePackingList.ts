import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { getLive } from '@/core/data/catalogue';
import { packingLines, progressOf, type PackingLine, type Progress } from '@/core/packing/rows';
import type { PackingList } from '@/core/records/registry';
import { useCatalogue } from '@/hooks/useCatalogue';

/** The list that the address names. */
export function usePackingList(): { list?: PackingList; lines: PackingLine[]; progress: Progress } {
  const { id } = useLocalSearchParams<{ id: string }>();
  const db = useCatalogue();
  return useMemo(() => {
    const lines = packingLines(db, id);
    return { list: getLive(db, 'packingList', id), lines, progress: progressOf(lines) };
  }, [db, id]);
}
