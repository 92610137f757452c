import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { SearchIndex } from '~/domain/searchIndex';

export type SearchMatches<Item> = {
  /** In the order of the input; all of it when the query is blank. */
  matches: Item[];
  /** The query that `matches` answers, which lags behind during fast typing. */
  matchedQuery: string;
  /** True while `matches` covers only the first items, so an empty list is not yet "no results". */
  isSearching: boolean;
};

/** The first search indexes `items` in slices between keystrokes, so that typing never waits. */
export function useSearch<Item>(
  searchIndex: SearchIndex<Item>,
  items: Item[],
  query: string
): SearchMatches<Item> {
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';
  const [fullyIndexedItems, setFullyIndexedItems] = useState<Item[] | null>(null);

  const searchableItems = useMemo(() => {
    if (!hasQuery || fullyIndexedItems === items) return items;
    return items.slice(0, searchIndex.indexSlice(items, 0));
  }, [searchIndex, items, hasQuery, fullyIndexedItems]);
  const isSearching = searchableItems.length < items.length;

  useEffect(() => {
    if (!isSearching) return;
    let timer = setTimeout(() => indexFrom(0));

    function indexFrom(startIndex: number): void {
      const endIndex = searchIndex.indexSlice(items, startIndex);
      if (endIndex < items.length) timer = setTimeout(() => indexFrom(endIndex));
      else setFullyIndexedItems(items);
    }

    return () => clearTimeout(timer);
  }, [searchIndex, items, isSearching]);

  const matches = useMemo(
    () => (hasQuery ? searchIndex.findMatches(searchableItems, deferredQuery) : searchableItems),
    [searchIndex, searchableItems, hasQuery, deferredQuery]
  );

  return { matches, matchedQuery: deferredQuery, isSearching };
}
