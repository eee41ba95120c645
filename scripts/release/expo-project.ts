import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { AndroidManifest, LocaleFile, NativeConfig } from './config-rules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface IntrospectedConfig {
  locales: Record<string, string>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: AndroidManifest };
    };
  };
}

/** Returns the command's standard output. */
function runExpoCommand(commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8'));
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { packages } = readJsonFile('package-lock.json') as { packages: Record<string, unknown> };
  const manifestPaths = Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

export async function readNativeConfig(): Promise<NativeConfig> {
  const output = runExpoCommand(['config', '--type', 'introspect', '--json']);
  const config = JSON.parse(output) as IntrospectedConfig;
  const { ios, android } = config._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    appManifest: android.manifest,
    libraryManifests: await readLibraryManifests(),
    localeFiles: Object.fromEntries(
      Object.entries(config.locales).map(([language, filePath]) => [
        language,
        readJsonFile(filePath) as LocaleFile,
      ]),
    ),
  };
}

/** Exports the production entry as Hermes bytecode, and returns its modules' relative paths. */
export function exportModulePaths(platform: 'ios' | 'android'): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'release-check-'));
  try {
    runExpoCommand([
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.hbc.map'))
      .map(
        (filePath) => readJsonFile(path.join(outputDirectory, filePath)) as { sources: string[] },
      )
      .flatMap((sourceMap) => sourceMap.sources)
      .map((source) => source.replace(/^\//, ''));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
