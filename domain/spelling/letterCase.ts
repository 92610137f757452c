const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;

export function isUpperCase(word: string): boolean {
  return word.length > 1 && word === word.toUpperCase();
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Gives `word` the capitalization of `typedWord`. A proper noun keeps its own capitals. */
export function copyLetterCase(typedWord: string, word: string): string {
  if (isUpperCase(typedWord)) return word.toUpperCase();
  return typedWord === capitalizeWord(typedWord) ? capitalizeWord(word) : word;
}

/** Hermes calls into the platform to normalize, so words without a combining mark skip it. */
export function composeAccents(word: string): string {
  return COMBINING_MARK_PATTERN.test(word) ? word.normalize('NFC') : word;
}

/** The form in which words are compared: lowercase, with composed accents. */
export function normalizeWord(word: string): string {
  return composeAccents(word).toLowerCase();
}
