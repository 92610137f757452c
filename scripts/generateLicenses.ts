// Writes the notices that Settings → About shows. Run it after a production dependency changes.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

type LockedPackage = { license?: string; dev?: true; optional?: true; devOptional?: true };
type Notice = { name: string; license: string; text: string };

const OUTPUT_PATH = 'assets/licenses.json';
const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)([.-](?!.*js$).*)?$/i;

/** Joins hard-wrapped lines, so that paragraphs fit a phone's width. */
function readParagraphs(path: string): string {
  return readFileSync(path, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{8,}/g, '')
        .replace(/\s+/g, ' ')
        .trim()
    )
    .filter(Boolean)
    .join('\n\n');
}

/** In reverse name order, so that the credits of a NOTICE precede the LICENSE. */
function readNoticeFiles(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_NAME.test(entry.name))
    .map((entry) => join(directory, entry.name))
    .sort()
    .reverse()
    .map(readParagraphs)
    .join('\n\n');
}

function readPackageNotices(): Notice[] {
  const lockFile: { packages: Record<string, LockedPackage> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8')
  );
  const noticesByName = new Map<string, Notice>();
  for (const [directory, lockedPackage] of Object.entries(lockFile.packages)) {
    const { license = '', dev, optional, devOptional } = lockedPackage;
    if (directory === '' || dev || optional || devOptional) continue;
    const name = directory.replace(/^.*node_modules\//, '');
    noticesByName.set(name, { name, license, text: readNoticeFiles(directory) });
  }
  return [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

const notices: Notice[] = [
  { name: 'Inter', license: 'OFL-1.1', text: readNoticeFiles('assets/fonts') },
  {
    name: 'Spanish spelling dictionary',
    license: 'MPL-2.0 AND ODC-By-1.0',
    text: readNoticeFiles('assets/spelling'),
  },
  ...readPackageNotices(),
];

// Many packages have the same text, so each entry refers to it by index.
const texts = [...new Set(notices.map(({ text }) => text))];
const entries = notices.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ entries, texts }, null, 2)}\n`);
console.log(`Wrote ${entries.length} notices to ${OUTPUT_PATH}`);
