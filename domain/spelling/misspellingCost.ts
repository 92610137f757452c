// Estimates how unlikely it is that someone who intends one word types another.
import { foldText } from '~/domain/search';

const EDIT_COST = 100;
const MISSING_DIACRITIC_COST = 10;
const EXTRA_DIACRITIC_COST = 25;
const HOMOPHONE_COST = 35;
const DOUBLED_LETTER_COST = 45;
const SIMILAR_SOUND_COST = 60;
const TRANSPOSITION_COST = 60;
const MISSING_LETTER_COST = 75;
const VOWEL_COST = 80;
const ADJACENT_KEY_COST = 85;
const FIRST_LETTER_COST = 25;

/** Applied in order, these give every spelling of a sound the same letter. */
const PRONUNCIATION_RULES: [spelling: RegExp, sound: string][] = [
  [/qu(?=[ei])|q|c(?![eih])/g, 'k'],
  [/z|c(?=[ei])/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/v/g, 'b'],
  [/ll/g, 'y'],
  [/y$/g, 'i'],
  [/(^|[^c])h/g, '$1'],
  [/n(?=[bp])/g, 'm'],
];

/** The cost of typing one letter of a pair for the other. Later groups override earlier ones. */
const SUBSTITUTION_COSTS = new Map([
  ...createAdjacentPairs('qwertyuiop asdfghjkl zxcvbnm', ADJACENT_KEY_COST),
  ...createAdjacentPairs('aeiouaoeuia', VOWEL_COST),
  ...createAdjacentPairs('bv sczs gj iy kcq sxj mn', SIMILAR_SOUND_COST),
]);

function createAdjacentPairs(sequences: string, cost: number): [string, number][] {
  return [...sequences].flatMap((letter, index): [string, number][] => [
    [letter + sequences.charAt(index + 1), cost],
    [sequences.charAt(index + 1) + letter, cost],
  ]);
}

/** `baseLetters` is `letters` without diacritics, index for index. */
export type AnalyzedWord = { letters: string; baseLetters: string; sounds: string };

export function analyzeWord(word: string): AnalyzedWord {
  const letters = word.toLowerCase();
  const baseLetters = foldText(letters);
  const sounds = PRONUNCIATION_RULES.reduce(
    (text, [spelling, sound]) => text.replace(spelling, sound),
    baseLetters
  );
  return { letters, baseLetters, sounds };
}

function getSubstitutionCost(
  typed: AnalyzedWord,
  typedIndex: number,
  intended: AnalyzedWord,
  intendedIndex: number
): number {
  const typedLetter = typed.letters[typedIndex];
  if (typedLetter === intended.letters[intendedIndex]) return 0;
  const typedBase = typed.baseLetters.charAt(typedIndex);
  const intendedBase = intended.baseLetters.charAt(intendedIndex);
  const diacriticCost = typedLetter === typedBase ? 0 : EXTRA_DIACRITIC_COST;
  if (typedBase === intendedBase) return diacriticCost || MISSING_DIACRITIC_COST;
  return diacriticCost + (SUBSTITUTION_COSTS.get(typedBase + intendedBase) ?? EDIT_COST);
}

/** The cost of each letter of `word` being absent from the other word. */
function getGapCosts({ baseLetters }: AnalyzedWord, defaultCost: number): number[] {
  return baseLetters.split('').map((letter, index) => {
    const isDoubled = letter === baseLetters[index - 1];
    const isSilent = letter === 'h' && baseLetters[index - 1] !== 'c';
    return isDoubled || isSilent ? DOUBLED_LETTER_COST : defaultCost;
  });
}

/** The edit distance, with a cost for each kind of edit. */
function getWeightedDistance(typed: AnalyzedWord, intended: AnalyzedWord): number {
  const extraCosts = getGapCosts(typed, EDIT_COST);
  const missingCosts = getGapCosts(intended, MISSING_LETTER_COST);
  const firstRow = [0];
  missingCosts.forEach((cost, column) => firstRow.push(firstRow[column]! + cost));
  const rows = [firstRow];

  extraCosts.forEach((extraCost, index) => {
    const previousRow = rows[index]!;
    const row = [previousRow[0]! + extraCost];
    missingCosts.forEach((missingCost, column) => {
      const isTransposed =
        index > 0 &&
        column > 0 &&
        typed.baseLetters[index] === intended.baseLetters[column - 1] &&
        typed.baseLetters[index - 1] === intended.baseLetters[column];
      row.push(
        Math.min(
          previousRow[column]! + getSubstitutionCost(typed, index, intended, column),
          previousRow[column + 1]! + extraCost,
          row[column]! + missingCost,
          isTransposed ? rows[index - 1]![column - 1]! + TRANSPOSITION_COST : Infinity
        )
      );
    });
    rows.push(row);
  });
  return rows[extraCosts.length]![missingCosts.length]!;
}

export function getMisspellingCost(typed: AnalyzedWord, intended: AnalyzedWord): number {
  const distance = getWeightedDistance(typed, intended);
  if (typed.sounds === intended.sounds) {
    return Math.min(distance, HOMOPHONE_COST + distance / 5);
  }
  return distance + (typed.sounds[0] === intended.sounds[0] ? 0 : FIRST_LETTER_COST);
}
