import { getPhoneDigits } from './contactValidation';

const NON_ASCII_RUN = /[^\t-~]+/g;
/** Combining accents, and the invisible marks that surround text pasted from a contact card. */
const IGNORED_MARKS = /[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Seven or more digits with only phone punctuation between them. */
const PHONE_NUMBER = /\d(?:[ ().-]{0,3}\d){6,}/g;
const PHONE_FRAGMENT = /^[+().-]*\d[\d().-]*$/;
/** Precedes the phone digits in a search text. No query term contains it. */
const PHONE_SECTION_SEPARATOR = '\n';

function foldNonAsciiText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-');
}

/** Removes case, accents, apostrophes and the typographic punctuation that iOS keyboards insert. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_RUN, foldNonAsciiText).replace(/'/g, '').toLowerCase();
}

/** Returns the folded fields, followed by the bare digits of each phone number in them. */
export function createSearchText(fields: string[]): string {
  const text = foldText(fields.join('\t'));
  const phoneNumbers = text.match(PHONE_NUMBER) ?? [];
  return text + PHONE_SECTION_SEPARATOR + phoneNumbers.map(getPhoneDigits).join(' ');
}

function createTermMatcher(term: string): (searchText: string) => boolean {
  const digits = getPhoneDigits(term);
  if (digits === term || !PHONE_FRAGMENT.test(term)) {
    return (searchText) => searchText.includes(term);
  }
  return (searchText) =>
    searchText.includes(digits, searchText.lastIndexOf(PHONE_SECTION_SEPARATOR)) ||
    searchText.includes(term);
}

/** Parses `query` once, for testing many results of `createSearchText`. Every word must match. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const terms = [...new Set(foldText(query).match(/[^\s,]+/g))];
  // A longer term is usually rarer, so it rejects most texts before the other terms are tried.
  const termMatchers = terms.sort((a, b) => b.length - a.length).map(createTermMatcher);
  return (searchText) => termMatchers.every((matchesTerm) => matchesTerm(searchText));
}

export function matchesQuery(searchText: string, query: string): boolean {
  return createQueryMatcher(query)(searchText);
}
