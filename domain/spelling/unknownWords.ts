import { normalizeWord } from './letterCase';
import type { SpellChecker } from './spellChecker';
import { tokenizeText, type Token } from './tokenizer';

import { foldText } from '~/domain/search';
import type { CustomerFields } from '~/types/customer';

type AcceptedWords = { personalDictionary: string[]; customer: CustomerFields };

/** Owners often type a name without its accents, so these words are folded. */
function getCustomerWords(customer: CustomerFields): Set<string> {
  const { name, street, city, region, billingAddress } = customer;
  const text = [name, street, city, region, billingAddress].join(' ');
  return new Set(text.split(/[^\p{L}\p{M}]+/u).map(foldText));
}

export function findUnknownWords(
  text: string,
  spellChecker: SpellChecker,
  { personalDictionary, customer }: AcceptedWords
): Token[] {
  const personalWords = new Set(personalDictionary.map(normalizeWord));
  const customerWords = getCustomerWords(customer);
  return tokenizeText(text).filter(
    ({ word }) =>
      !spellChecker.isKnownWord(word) &&
      !personalWords.has(normalizeWord(word)) &&
      !customerWords.has(foldText(word))
  );
}
