import { createQueryMatcher, createSearchText } from './search';

/** The text of about 200 typical jobs. */
const SLICE_CHARACTER_COUNT = 60_000;

export type SearchIndex<Item> = {
  /**
   * Indexes a bounded amount of new text from `startIndex` on, and returns the index to continue
   * from. Items that are already indexed do not count toward the bound.
   */
  indexSlice(items: Item[], startIndex: number): number;
  /** Keeps the order of `items`, and indexes any item that is not indexed yet. */
  findMatches(items: Item[], query: string): Item[];
};

/** Caches by identity: records are immutable, so an edited record is a new object. */
export function createSearchIndex<Item extends object>(
  getFields: (item: Item) => string[]
): SearchIndex<Item> {
  const searchTexts = new WeakMap<Item, string>();

  function indexItem(item: Item): string {
    const searchText = createSearchText(getFields(item));
    searchTexts.set(item, searchText);
    return searchText;
  }

  return {
    indexSlice(items, startIndex) {
      let characterCount = 0;
      for (let index = startIndex; index < items.length; index++) {
        const item = items[index] as Item;
        if (searchTexts.has(item)) continue;
        if (characterCount >= SLICE_CHARACTER_COUNT) return index;
        characterCount += indexItem(item).length;
      }
      return items.length;
    },
    findMatches(items, query) {
      const isMatch = createQueryMatcher(query);
      return items.filter((item) => isMatch(searchTexts.get(item) ?? indexItem(item)));
    },
  };
}
