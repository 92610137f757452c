// Exports the iOS and Android bundles, and fails if a source map lists a tooling file.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\//;
/** Finding this path proves that the pattern above is matched against project-relative paths. */
const ENTRY_PATH = '/index.tsx';

function readSourcePaths(mapPath: string): string[] {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, mapPath), 'utf8')).sources;
}

// Bytecode and minification add time, and nothing to this check.
execSync(
  `npx expo export --source-maps --no-bytecode --no-minify --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
  }
);

// The maps of the DOM components' bundles are among these.
const mapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (filePath) => filePath.endsWith('.map')
);

for (const platform of PLATFORMS) {
  const platformMapPaths = mapPaths.filter((mapPath) => mapPath.split(path.sep).includes(platform));
  if (!platformMapPaths.flatMap(readSourcePaths).includes(ENTRY_PATH)) {
    throw new Error(`No ${platform} source map in ${OUTPUT_DIRECTORY} lists ${ENTRY_PATH}`);
  }
}

const toolingPaths = new Set(
  mapPaths.flatMap(readSourcePaths).filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath))
);
if (toolingPaths.size > 0) {
  throw new Error(`The release bundles hold tooling code: ${[...toolingPaths].join(', ')}`);
}
console.log(`No tooling code in ${mapPaths.length} bundles.`);
