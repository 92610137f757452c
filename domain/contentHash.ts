import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Returns the SHA-256 of `content` as JSON, so the order of its keys matters. */
export function hashContent(content: unknown): string {
  return bytesToHex(sha256(JSON.stringify(content)));
}
