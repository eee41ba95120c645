// The source packages are absent when the app is type-checked and tested, so they are loaded at
// run time and validated, instead of imported.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { z } from 'zod';

function readPackageFile(filePath: string): string {
  return readFileSync(path.join(__dirname, 'node_modules', filePath), 'utf8');
}

export function readPackageJson<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  return schema.parse(JSON.parse(readPackageFile(filePath)));
}

/** `columnIndexes` maps each field of `rowSchema` to its zero-based column. */
export function readPackageTsv<Row>(
  filePath: string,
  columnIndexes: Record<string, number>,
  rowSchema: z.ZodType<Row>,
): Row[] {
  const lines = readPackageFile(filePath).split('\n');
  return lines
    .filter((line) => line !== '')
    .map((line) => {
      const columns = line.split('\t');
      const fields = Object.entries(columnIndexes).map(([name, index]) => [name, columns[index]]);
      return rowSchema.parse(Object.fromEntries(fields));
    });
}

export function readCodeRows(filePath: string): { code: string; name: string }[] {
  return readPackageJson(filePath, z.array(z.object({ code: z.string(), name: z.string() })));
}

export function readNamesByCode(filePath: string): Map<string, string> {
  return new Map(readCodeRows(filePath).map(({ code, name }) => [code, name]));
}

export function loadPackageModule<Exports>(specifier: string, schema: z.ZodType<Exports>): Exports {
  return schema.parse(createRequire(__filename)(specifier));
}

export function createFunctionSchema<Signature>(): z.ZodType<Signature> {
  return z.custom<Signature>((value) => typeof value === 'function');
}
