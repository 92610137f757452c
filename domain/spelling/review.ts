// A review checks its text once. Everything after that derives from the list of decisions, so a
// tap never checks the text again, and undoing is removing the last decision.
import { normalizeWord } from './letterCase';
import type { Token } from './tokenizer';

/** `wordIndex` is an index of `unknownWords`. Ignoring or adding a word covers its repetitions. */
export type Decision =
  | { type: 'replace'; wordIndex: number; replacement: string }
  | { type: 'ignore' | 'add'; wordIndex: number };

export type Review = { sourceText: string; unknownWords: Token[]; decisions: Decision[] };

/** A range of `sourceText`, with the indexes of the unknown words in it. */
export type TextBlock = { start: number; end: number; wordIndexes: number[] };

/** A run of the reviewed text. `wordIndex` is set if the run is an unknown word or its replacement. */
export type Span = { text: string; wordIndex?: number; isReplaced?: boolean };

/** A blank line, a line of up to 600 characters, or as much of one as ends at a sentence or space. */
const BLOCK_PATTERN = /^(?<!\r)(?=\r?\n)|.{1,600}$|.{200,600}[.!?] +|.{600}\S* */gm;

/** Returns the indexes of the unknown words that have no decision yet, in text order. */
export function getPendingIndexes({ unknownWords, decisions }: Review): number[] {
  const decidedIndexes = new Set(decisions.map(({ wordIndex }) => wordIndex));
  const acceptedWords = new Set(
    decisions
      .filter(({ type }) => type !== 'replace')
      .map(({ wordIndex }) => normalizeWord(unknownWords[wordIndex]!.word))
  );
  return unknownWords.flatMap(({ word }, index) =>
    decidedIndexes.has(index) || acceptedWords.has(normalizeWord(word)) ? [] : [index]
  );
}

/** Returns the text of `block` with the review's replacements, split around its unknown words. */
export function getSpans(
  { sourceText, unknownWords, decisions }: Review,
  block: TextBlock
): Span[] {
  const replacements = new Map(
    decisions.flatMap((decision) =>
      decision.type === 'replace' ? [[decision.wordIndex, decision.replacement]] : []
    )
  );
  const spans: Span[] = [];
  let offset = block.start;
  for (const wordIndex of block.wordIndexes) {
    const { word, start, end } = unknownWords[wordIndex]!;
    const replacement = replacements.get(wordIndex);
    spans.push(
      { text: sourceText.slice(offset, start) },
      { text: replacement ?? word, wordIndex, isReplaced: replacement !== undefined }
    );
    offset = end;
  }
  return [...spans, { text: sourceText.slice(offset, block.end) }];
}

export function getReviewedText(review: Review): string {
  const wordIndexes = review.unknownWords.map((_word, index) => index);
  const spans = getSpans(review, { start: 0, end: review.sourceText.length, wordIndexes });
  return spans.map(({ text }) => text).join('');
}

/** Splits the text into blocks, so that a list renders only the visible ones. */
export function splitIntoBlocks(sourceText: string, unknownWords: Token[]): TextBlock[] {
  let nextWordIndex = 0;
  return Array.from(sourceText.matchAll(BLOCK_PATTERN), (match) => {
    const end = match.index + match[0].length;
    const wordIndexes: number[] = [];
    while ((unknownWords[nextWordIndex]?.start ?? Infinity) < end)
      wordIndexes.push(nextWordIndex++);
    return { start: match.index, end, wordIndexes };
  });
}
