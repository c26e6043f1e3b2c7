// Usage: npm run export:preview -- [outputDirectory] [entryFile]
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from './expoCli';

const DEV_BUNDLE_URL = '/dev/index.tsx.bundle?platform=web&dev=true';
const BUNDLE_FILE_NAME = 'index.js';

const outputDirectory = path.resolve(process.argv[2] ?? 'dist-preview');
const entryFile = process.argv[3] ?? 'dev/index.tsx';
mkdirSync(outputDirectory, { recursive: true });

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export:embed',
    ...['--platform', 'web'],
    ...['--entry-file', entryFile],
    ...['--dev', 'false'],
    ...['--bundle-output', path.join(outputDirectory, BUNDLE_FILE_NAME)],
    ...['--assets-dest', outputDirectory],
  ],
  { stdio: 'inherit', env: OFFLINE_ENVIRONMENT },
);

const page = readFileSync('dev/static/preview.html', 'utf8');
writeFileSync(
  path.join(outputDirectory, 'index.html'),
  page.replace(DEV_BUNDLE_URL, `/${BUNDLE_FILE_NAME}`),
);
console.log(`Exported ${entryFile} to ${outputDirectory}`);
