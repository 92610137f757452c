import { useMemo, useState } from 'react';

const PAGE_SIZE = 100;

/** FlashList lays out every item whenever its data changes, so it gets one page at a time. */
export function usePagedItems<Item>(items: Item[]): { loadedItems: Item[]; loadMoreItems(): void } {
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  return {
    loadedItems: useMemo(() => items.slice(0, loadedCount), [items, loadedCount]),
    loadMoreItems() {
      if (loadedCount < items.length) setLoadedCount(loadedCount + PAGE_SIZE);
    },
  };
}
