// Runs the app's gazetteer on JSON lines of {lat, lon, language} and prints one result per line.
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { LANGUAGES } from '@/core/language';
import { coordinatesSchema } from '@/core/location';
import { createGazetteer } from '@/location/gazetteer/gazetteer';

const pointSchema = coordinatesSchema.extend({ language: z.enum(LANGUAGES) });

type Point = z.infer<typeof pointSchema>;

function parsePoint(line: string, lineNumber: number): Point {
  try {
    return pointSchema.parse(JSON.parse(line));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`Invalid point: lineNumber=${lineNumber}\n${reason}`, { cause });
  }
}

function readPoints(filePath: string): Point[] {
  return readFileSync(filePath, 'utf8')
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .flatMap((line, index) => (line === '' ? [] : [parsePoint(line, index + 1)]));
}

async function printResults(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) {
    throw new Error('Usage: npm run -s geocode:points -- <points.jsonl>');
  }
  const gazetteer = createGazetteer();
  for (const { lat, lon, language } of readPoints(filePath)) {
    console.log(JSON.stringify(await gazetteer.reverse(lat, lon, language)));
  }
}

printResults(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
