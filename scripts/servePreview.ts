// Usage: npm run serve:preview -- [directory] [port]
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { parsePort } from './parsePort';

const HOST = '127.0.0.1';

const [directory = 'dist-preview', portText = '4173'] = process.argv.slice(2);
const port = parsePort(portText);

if (!existsSync(path.join(directory, 'index.html'))) {
  throw new Error(`directory "${directory}" has no index.html. Run "npm run export:preview".`);
}

// `dev` disables caching, so that a reload shows a new export.
createServer(sirv(directory, { dev: true })).listen(port, HOST, () => {
  console.log(`Serving ${directory} at http://${HOST}:${port}/`);
});
