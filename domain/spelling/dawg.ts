// Reads the dictionary, a directed acyclic word graph. docs/spelling.md describes the format.

/** "FDW1" as a little-endian 32-bit integer; the digit is the format version. */
export const MAGIC_NUMBER = 0x31574446;
export const HEADER_LENGTH = 3;

export const CHAR_CODE_MASK = 0xff;
export const LAST_EDGE_FLAG = 0x100;
export const FREQUENCY_SHIFT = 9;
export const MAX_FREQUENCY_CLASS = 0xf;
export const TARGET_SHIFT = 13;
/** The target of an edge that no letter follows. */
export const NO_NODE = 0;

/** A node is the index of its first edge in `edges`. */
export type Dawg = { edges: Uint32Array; rootNode: number };

export function decodeDawg(bytes: Uint8Array): Dawg {
  // The copy starts at offset 0, which gives the 4-byte alignment that Uint32Array requires.
  const edges = new Uint32Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / 4));
  const [magicNumber, byteLength, rootNode = NO_NODE] = edges;
  if (magicNumber !== MAGIC_NUMBER) {
    throw new Error('Invalid dictionary: the first 4 bytes are not "FDW1"');
  }
  if (byteLength !== bytes.length) {
    throw new Error(`Invalid dictionary: ${bytes.length} bytes; expected ${byteLength}`);
  }
  return { edges, rootNode };
}

/** Returns the edge that leaves `node` with `charCode`, or 0. */
function findEdge(edges: Uint32Array, node: number, charCode: number): number {
  if (node === NO_NODE) return 0;
  for (let edgeIndex = node; ; edgeIndex++) {
    const edge = edges[edgeIndex]!;
    if ((edge & CHAR_CODE_MASK) === charCode) return edge;
    if (edge & LAST_EDGE_FLAG) return 0;
  }
}

/** Returns 1 (rarest) to 15 for a word of the graph, and 0 otherwise. Case-sensitive. */
export function getFrequencyClass({ edges, rootNode }: Dawg, word: string): number {
  let node = rootNode;
  let edge = 0;
  for (let index = 0; index < word.length; index++) {
    edge = findEdge(edges, node, word.charCodeAt(index));
    if (edge === 0) return 0;
    node = edge >>> TARGET_SHIFT;
  }
  return (edge >>> FREQUENCY_SHIFT) & MAX_FREQUENCY_CLASS;
}
