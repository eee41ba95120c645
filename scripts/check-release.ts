import { parseArgs } from 'node:util';

import { findBundleViolations } from './release/bundle-rules';
import { findConfigViolations } from './release/config-rules';
import { exportModulePaths, readNativeConfig } from './release/expo-project';

function reportViolations(checkName: string, violations: string[]): void {
  console.log(`${checkName}: ${violations.length === 0 ? 'passed' : 'FAILED'}`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function checkRelease(): Promise<void> {
  const { values } = parseArgs({ options: { 'config-only': { type: 'boolean' } } });
  reportViolations('Native config', findConfigViolations(await readNativeConfig()));
  if (values['config-only']) return;
  for (const platform of ['ios', 'android'] as const) {
    reportViolations(`Bundle (${platform})`, findBundleViolations(exportModulePaths(platform)));
  }
}

void checkRelease();
