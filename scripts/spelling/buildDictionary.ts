// Rebuilds assets/spelling/es.bin. The same package versions always give the same bytes.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeDawg } from './dawgEncoder';
import { createWordList } from './wordList';

const OUTPUT_PATH = path.join(__dirname, '../../assets/spelling/es.bin');

async function buildDictionary(): Promise<void> {
  // These ES modules use top-level await, so a CommonJS script imports them dynamically.
  const modules = await Promise.all([import('dictionary-es'), import('dictionary-es-mx')]);
  const wordList = createWordList(modules.map((module) => module.default));
  const bytes = encodeDawg(wordList);
  writeFileSync(OUTPUT_PATH, bytes);
  console.log(`Wrote ${wordList.size} words in ${bytes.length} bytes`);
}

void buildDictionary();
