import { findCandidates } from './candidateSearch';
import { decodeDawg, getFrequencyClass, type Dawg } from './dawg';
import { capitalizeWord, composeAccents, copyLetterCase, isUpperCase } from './letterCase';
import { analyzeWord, getMisspellingCost } from './misspellingCost';

/** Longer than every word of the dictionary by more than two edits. */
export const MAX_WORD_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 5;

// These costs are on the scale of getMisspellingCost, where an arbitrary edit is 100.
const FREQUENCY_CLASS_DISCOUNT = 6;
const PROPER_NOUN_COST = 40;
const MISSING_SPACE_COST = 125;

/** Almost any word splits into two rare ones, so both halves of a split must be common. */
const MIN_SPLIT_FREQUENCY_CLASS = 10;
const ONE_LETTER_WORD_PATTERN = /^[aoy]$/;

export type SpellChecker = {
  isKnownWord(word: string): boolean;
  /** Returns up to five words within edit distance 2, best first, capitalized as `word` is. */
  getSuggestions(word: string): string[];
};

type Suggestion = { text: string; cost: number; frequencyClass: number };

function findCorrections(dawg: Dawg, word: string): Suggestion[] {
  const typed = analyzeWord(word);
  const properNounCost = word === typed.letters ? PROPER_NOUN_COST : 0;
  return findCandidates(dawg, typed.letters).map(({ word: text, frequencyClass }) => {
    const intended = analyzeWord(text);
    const caseCost = text === intended.letters ? 0 : properNounCost;
    return { text, cost: getMisspellingCost(typed, intended) + caseCost, frequencyClass };
  });
}

/** Finds the pairs of words that `word` is without the space: "porfavor", "aveces". */
function findSplits(dawg: Dawg, word: string): Suggestion[] {
  return word.split('').flatMap((_letter, index) => {
    const halves = [word.slice(0, index), word.slice(index)];
    const frequencyClass = Math.min(...halves.map((half) => getFrequencyClass(dawg, half)));
    const isSplit =
      frequencyClass >= MIN_SPLIT_FREQUENCY_CLASS &&
      halves.every((half) => half.length > 1 || ONE_LETTER_WORD_PATTERN.test(half));
    return isSplit ? [{ text: halves.join(' '), cost: MISSING_SPACE_COST, frequencyClass }] : [];
  });
}

function getScore({ cost, frequencyClass }: Suggestion): number {
  return cost - frequencyClass * FREQUENCY_CLASS_DISCOUNT;
}

export function createSpellChecker(dictionary: Uint8Array): SpellChecker {
  const dawg = decodeDawg(dictionary);
  const hasWord = (word: string): boolean => getFrequencyClass(dawg, word) > 0;

  return {
    isKnownWord(typedWord) {
      const word = composeAccents(typedWord);
      const lowercaseWord = word.toLowerCase();
      return (
        hasWord(lowercaseWord) ||
        hasWord(word) ||
        (isUpperCase(word) && hasWord(capitalizeWord(lowercaseWord)))
      );
    },

    getSuggestions(typedWord) {
      const word = composeAccents(typedWord);
      if (word === '' || word.length > MAX_WORD_LENGTH) return [];
      const texts = [...findCorrections(dawg, word), ...findSplits(dawg, word.toLowerCase())]
        .sort((first, second) => getScore(first) - getScore(second))
        .map(({ text }) => copyLetterCase(word, text))
        .filter((text) => text !== word);
      return [...new Set(texts)].slice(0, MAX_SUGGESTION_COUNT);
    },
  };
}
