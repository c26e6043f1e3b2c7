import { readFileSync } from 'node:fs';

import type { z } from 'zod';

/** Throws an error that names the file, the field and the value of each schema violation. */
export function parseContent<Content>(
  schema: z.ZodType<Content>,
  value: unknown,
  filePath: string,
): Content {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(
    (issue) =>
      `${filePath}: ${issue.path.join('.')} = ${JSON.stringify(issue.input)}: ${issue.message}`,
  );
  throw new Error(lines.join('\n'));
}

export function readContentFile<Content>(schema: z.ZodType<Content>, filePath: string): Content {
  let value: unknown;
  try {
    value = JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
  return parseContent(schema, value, filePath);
}
