import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** A ref for a `List`, which then shows its best matches whenever `query` changes. */
export function useScrollToTop<Row>(query: unknown): RefObject<FlashListRef<Row> | null> {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  return list;
}
