import {
  CHAR_CODE_MASK,
  FREQUENCY_SHIFT,
  LAST_EDGE_FLAG,
  MAX_FREQUENCY_CLASS,
  NO_NODE,
  TARGET_SHIFT,
  type Dawg,
} from './dawg';

const MAX_DISTANCE = 2;
/** Stands for every distance outside the band. */
const OUT_OF_RANGE = MAX_DISTANCE + 1;
/** Setting this bit lowercases a Latin-1 letter. */
const LOWERCASE_BIT = 0x20;
const ALL_LETTERS_MASK = ~0;

export type Candidate = { word: string; frequencyClass: number };

/**
 * Finds every word within edit distance 2 of the lowercase `query`, ignoring case. An insertion, a
 * deletion, a substitution and a transposition of adjacent letters each count as one edit.
 *
 * A depth-first walk keeps one row of the distance matrix per letter of the current path, and
 * leaves a branch as soon as no cell of its row is within the limit.
 */
export function findCandidates({ edges, rootNode }: Dawg, query: string): Candidate[] {
  const queryLength = query.length;
  const maxDepth = queryLength + MAX_DISTANCE;
  const queryCodes = query.split('').map((letter) => letter.charCodeAt(0));
  const pathCodes: number[] = [];
  const candidates: Candidate[] = [];

  // rows[depth][column] is the distance between the path's and the query's prefixes of those lengths.
  const rows = Array.from({ length: maxDepth + 1 }, (_row, depth) =>
    Array.from({ length: queryLength + 1 }, (_cell, column) =>
      depth === 0 || column === 0 ? depth + column : OUT_OF_RANGE
    )
  );

  // One bit per letter that the band compares at each depth. A shift takes its count modulo 32, so
  // an accented letter shares a bit with another, which only costs a row.
  const bandLetterMasks = rows.map((_row, depth) =>
    queryCodes
      .slice(Math.max(0, depth - 1 - MAX_DISTANCE), depth + MAX_DISTANCE)
      .reduce((mask, letter) => mask | (1 << letter), 0)
  );

  /** Fills the cells within MAX_DISTANCE of the diagonal, and returns the row's minimum. */
  function fillRow(depth: number, letter: number, previousLetter: number): number {
    const row = rows[depth]!;
    const previousRow = rows[depth - 1]!;
    const firstColumn = depth > MAX_DISTANCE ? depth - MAX_DISTANCE : 1;
    const lastColumn = depth + MAX_DISTANCE < queryLength ? depth + MAX_DISTANCE : queryLength;
    let minimum = depth;
    // Comparisons replace Math.min, which is a function call per cell in an interpreter.
    for (let column = firstColumn; column <= lastColumn; column++) {
      const queryLetter = queryCodes[column - 1];
      let distance = previousRow[column - 1]!;
      if (letter !== queryLetter) {
        if (previousRow[column]! < distance) distance = previousRow[column]!;
        if (row[column - 1]! < distance) distance = row[column - 1]!;
        if (previousLetter === queryLetter && column > 1 && letter === queryCodes[column - 2]) {
          const distanceBeforePair = rows[depth - 2]![column - 2]!;
          if (distanceBeforePair < distance) distance = distanceBeforePair;
        }
        distance++;
      }
      row[column] = distance;
      if (distance < minimum) minimum = distance;
    }
    return minimum;
  }

  function visitNode(node: number, depth: number, previousLetter: number, editCount: number): void {
    // With no edit left, only a letter of the query can continue the path.
    const letterMask = editCount < MAX_DISTANCE ? ALL_LETTERS_MASK : bandLetterMasks[depth]!;
    for (let edgeIndex = node, edge = 0; !(edge & LAST_EDGE_FLAG); edgeIndex++) {
      edge = edges[edgeIndex]!;
      const charCode = edge & CHAR_CODE_MASK;
      if (!(letterMask & (1 << charCode))) continue;
      const letter = charCode | LOWERCASE_BIT;
      const minimum = fillRow(depth, letter, previousLetter);
      if (minimum > MAX_DISTANCE) continue;

      pathCodes[depth - 1] = charCode;
      const frequencyClass = (edge >>> FREQUENCY_SHIFT) & MAX_FREQUENCY_CLASS;
      if (frequencyClass > 0 && rows[depth]![queryLength]! <= MAX_DISTANCE) {
        candidates.push({
          word: String.fromCharCode(...pathCodes.slice(0, depth)),
          frequencyClass,
        });
      }
      const targetNode = edge >>> TARGET_SHIFT;
      if (targetNode !== NO_NODE && depth < maxDepth)
        visitNode(targetNode, depth + 1, letter, minimum);
    }
  }

  if (rootNode !== NO_NODE) visitNode(rootNode, 1, 0, 0);
  return candidates;
}
