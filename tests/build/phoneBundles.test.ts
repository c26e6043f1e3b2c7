import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const MAX_BYTECODE_BYTES = 4_400_000;
const MAX_ASSET_BYTES = 5_000_000;

// The Hermes compiler has no build for Linux on Arm, where the bundles stay JavaScript.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const testWithBytecode = canCompileBytecode ? test : test.skip;

let outputDirectory;

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function getOutputSize(filePath) {
  return statSync(path.join(outputDirectory, filePath)).size;
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'cetus-export-'));
  runExpo([
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function readMetadata() {
    return readOutputJson('metadata.json').fileMetadata[platform];
  }

  function listSources() {
    return readOutputJson(`${readMetadata().bundle}.map`).sources;
  }

  test('contains the app', () => {
    expect(listSources()).toEqual(expect.arrayContaining(['/index.ts', '/App.tsx']));
  });

  test('contains no development code', () => {
    const developmentPattern = /^\/(dev|tests|e2e|scripts|benchmarks)\//;
    expect(listSources().filter((source) => developmentPattern.test(source))).toEqual([]);
  });

  testWithBytecode('has at most 4.4 MB of Hermes bytecode', () => {
    expect(getOutputSize(readMetadata().bundle)).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });

  test('has at most 5 MB of assets', () => {
    const assetPaths = new Set(readMetadata().assets.map((asset) => asset.path));
    const totalBytes = [...assetPaths].map(getOutputSize).reduce((sum, size) => sum + size);
    expect(totalBytes).toBeLessThanOrEqual(MAX_ASSET_BYTES);
  });
});
