import path from 'node:path';

import ts from 'typescript';

import { findWorkletViolations } from './worklets/findWorkletViolations';
import { readCompilerOptions } from './worklets/readCompilerOptions';

const program = ts.createProgram([path.resolve('index.ts')], readCompilerOptions());
const violations = findWorkletViolations(program);

for (const { location, message } of violations) {
  console.error(`${location}: ${message}`);
}
console.log(`Worklet violations: ${violations.length}`);
process.exitCode = violations.length > 0 ? 1 : 0;
