// Usage: npm run generate:screenshots -- <output_directory> [Playwright options, such as --grep]
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightOptions] = process.argv.slice(2);
if (outputDirectory === undefined) {
  throw new Error('Missing argument: output_directory');
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...playwrightOptions],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exitCode = status ?? 1;
