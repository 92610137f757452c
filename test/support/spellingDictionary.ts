import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DICTIONARY_BYTES = readFileSync(path.join(__dirname, '../../assets/spelling/es.bin'));
