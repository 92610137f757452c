import { isAbbreviation } from './abbreviations';
import { isUpperCase, normalizeWord } from './letterCase';

/** A word of the text, with its offsets in UTF-16 code units; `end` is exclusive. */
export type Token = { word: string; start: number; end: number };

const MAX_ACRONYM_LENGTH = 4;

const LINE_PATTERN = /.+/g;
/** Text between spaces or separators; an email address or a URL is one chunk. */
const CHUNK_PATTERN = /[^\s,;()<>"]+/g;
const ADDRESS_PATTERN = /@|:\/\/|www\.|\w\.(com|net|org|gov|gob|edu|info|mx|es|us)(?![\wÀ-ÿ])/i;
/** Letters and digits with their inner hyphens, so that all of "NPE-240A2" is one model number. */
const COMPOUND_PATTERN = /[\p{L}\p{M}\p{N}]+(?:[-_][\p{L}\p{M}\p{N}]+)*/gu;
const DIGIT_PATTERN = /\p{N}/u;
const WORD_PATTERN = /[^-_]+/g;
/** At least two Latin letters, which excludes "y", "µF" and other scripts. */
const LATIN_WORD_PATTERN = /^[a-zà-öø-ÿ]{2,}$/;
const VOWEL_PATTERN = /[aeiouáéíóú]/;

function findTokens(pattern: RegExp, parent: Token): Token[] {
  return Array.from(parent.word.matchAll(pattern), (match) => {
    const start = parent.start + match.index;
    return { word: match[0], start, end: start + match[0].length };
  });
}

function findWords(line: Token): Token[] {
  return findTokens(CHUNK_PATTERN, line)
    .filter((chunk) => !ADDRESS_PATTERN.test(chunk.word))
    .flatMap((chunk) => findTokens(COMPOUND_PATTERN, chunk))
    .filter((compound) => !DIGIT_PATTERN.test(compound.word))
    .flatMap((compound) => findTokens(WORD_PATTERN, compound))
    .filter(({ word }) => {
      const normalizedWord = normalizeWord(word);
      return LATIN_WORD_PATTERN.test(normalizedWord) && !isAbbreviation(normalizedWord);
    });
}

/** In a line typed in capitals, capitals say nothing, so only a missing vowel marks an acronym. */
function isAcronym(word: string, isUpperCaseLine: boolean): boolean {
  if (!isUpperCase(word)) return false;
  const normalizedWord = normalizeWord(word);
  if (normalizedWord.length > MAX_ACRONYM_LENGTH) return false;
  return !isUpperCaseLine || !VOWEL_PATTERN.test(normalizedWord);
}

/** Returns the words to check: no numbers, model numbers, units, acronyms, emails or URLs. */
export function tokenizeText(text: string): Token[] {
  return findTokens(LINE_PATTERN, { word: text, start: 0, end: text.length }).flatMap((line) => {
    const tokens = findWords(line);
    const upperCaseCount = tokens.filter(({ word }) => isUpperCase(word)).length;
    const isUpperCaseLine = upperCaseCount > tokens.length / 2;
    return tokens.filter(({ word }) => !isAcronym(word, isUpperCaseLine));
  });
}
