/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

/** Characters that a file system or a URI reserves. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

/** Whitespace, control and format characters, and unpaired surrogates. */
const INVISIBLE_CHARACTERS = /[\s\p{Cc}\p{Cf}\p{Cs}]+/gu;

/** Turns users' text into one readable path segment. `extension` has no leading dot. */
export function createSafeFileName(baseName: string, extension: string): string {
  const printableName = baseName
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortName = [...printableName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${shortName || '-'}.${extension}`;
}
