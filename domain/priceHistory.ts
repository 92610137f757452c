import { createQueryMatcher, createSearchText } from './search';

import type { LineItemFields } from '~/types/lineItem';
import type { PriceEntry } from '~/types/priceEntry';

// The history is read at startup and written with each line item, so its size is bounded.
export const MAX_PRICE_ENTRY_COUNT = 1_000;
const MAX_TOTAL_DESCRIPTION_LENGTH = 100_000;
const MAX_SUGGESTION_COUNT = 3;

const searchTextCache = new WeakMap<PriceEntry, string>();

function getSearchText(entry: PriceEntry): string {
  const searchText = searchTextCache.get(entry) ?? createSearchText([entry.description]);
  searchTextCache.set(entry, searchText);
  return searchText;
}

function dropOldestEntries(history: PriceEntry[]): PriceEntry[] {
  let totalLength = 0;
  return history.slice(0, MAX_PRICE_ENTRY_COUNT).filter((entry) => {
    totalLength += entry.description.length;
    return totalLength <= MAX_TOTAL_DESCRIPTION_LENGTH;
  });
}

/** Puts `item` first, replacing the entry with the same description and currency. */
export function addPriceEntry(
  history: PriceEntry[],
  { kind, description, unitPrice, isTaxable }: LineItemFields,
  currency: string
): PriceEntry[] {
  const lowercaseDescription = description.toLowerCase();
  const otherEntries = history.filter(
    (entry) =>
      entry.currency !== currency || entry.description.toLowerCase() !== lowercaseDescription
  );
  const newEntry = { kind, description, unitPrice, isTaxable, currency };
  return dropOldestEntries([newEntry, ...otherEntries]);
}

/** Returns the most recent entries in `currency` that match every word of `query`. */
export function findPriceSuggestions(
  history: PriceEntry[],
  query: string,
  currency: string
): PriceEntry[] {
  if (query.trim() === '') return [];
  const matchesText = createQueryMatcher(query);
  const suggestions: PriceEntry[] = [];
  for (const entry of history) {
    if (entry.currency === currency && matchesText(getSearchText(entry))) suggestions.push(entry);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}
