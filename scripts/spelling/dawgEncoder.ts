import {
  FREQUENCY_SHIFT,
  HEADER_LENGTH,
  LAST_EDGE_FLAG,
  MAGIC_NUMBER,
  NO_NODE,
  TARGET_SHIFT,
} from '~/domain/spelling/dawg';

const MAX_ENTRY_COUNT = 2 ** (32 - TARGET_SHIFT);

/** Encodes words of Latin-1 letters, each with its frequency class (1 to 15), as a minimal DAWG. */
export function encodeDawg(frequencyClasses: Map<string, number>): Uint8Array {
  const words = [...frequencyClasses.keys()].sort();
  const entries = new Array<number>(HEADER_LENGTH).fill(0);
  const nodesBySignature = new Map<string, number>();

  /** Appends a node, unless one with the same edges exists. */
  function internNode(edges: number[]): number {
    const signature = edges.join();
    if (!nodesBySignature.has(signature)) {
      nodesBySignature.set(signature, entries.length);
      entries.push(...edges);
    }
    return nodesBySignature.get(signature)!;
  }

  /** Encodes the suffixes of words[start..end), which share their first `depth` letters. */
  function encodeNode(start: number, end: number, depth: number): number {
    if (start === end) return NO_NODE;
    const edges: number[] = [];
    for (let groupStart = start, groupEnd = start; groupStart < end; groupStart = groupEnd) {
      const firstWord = words[groupStart]!;
      const charCode = firstWord.charCodeAt(depth);
      while (groupEnd < end && words[groupEnd]!.charCodeAt(depth) === charCode) groupEnd++;

      const isWordEnd = firstWord.length === depth + 1;
      const frequencyClass = isWordEnd ? frequencyClasses.get(firstWord)! : 0;
      const targetNode = encodeNode(isWordEnd ? groupStart + 1 : groupStart, groupEnd, depth + 1);
      const lastEdgeFlag = groupEnd === end ? LAST_EDGE_FLAG : 0;
      edges.push(
        charCode | lastEdgeFlag | (frequencyClass << FREQUENCY_SHIFT) | (targetNode << TARGET_SHIFT)
      );
    }
    return internNode(edges);
  }

  const rootNode = encodeNode(0, words.length, 0);
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new Error(`The graph has ${entries.length} entries; the limit is ${MAX_ENTRY_COUNT}`);
  }
  entries.splice(0, HEADER_LENGTH, MAGIC_NUMBER, entries.length * 4, rootNode);
  return new Uint8Array(Uint32Array.from(entries).buffer);
}
