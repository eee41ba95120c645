import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Dependencies of runtime packages that run only during a build or a test. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(testing-library|types)\//,
  /^(babel-|metro-source-map$)/,
  /^(canvaskit-wasm|commander|hermes-compiler|react-devtools-core|tinyglobby|ws|yargs)$/,
];

/** Components without a package of their own, and a file that holds the text of their license. */
const EMBEDDED_COMPONENTS = [
  { name: 'Skia', license: 'BSD-3-Clause', file: 'canvaskit-wasm/LICENSE' },
  { name: 'Hermes', license: 'MIT', file: 'react-native/LICENSE' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    file: '@expo-google-fonts/material-symbols/LICENSE_FONT',
  },
];

interface Manifest {
  name: string;
  license: string;
  dependencies?: Record<string, string>;
}

interface LicenseData {
  /** `textIndexes` is empty for a package without a license file. */
  libraries: { name: string; license: string; textIndexes: number[] }[];
  texts: string[];
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function resolvePackageDirectory(name: string, parentDirectory: string): string {
  const directory = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(name)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((candidate) => existsSync(candidate));
  if (directory === undefined) throw new Error(`Package is not installed: name=${name}`);
  return directory;
}

function listRuntimePackageDirectories(): string[] {
  // A Set's iteration includes the entries that are added during it.
  const directories = new Set([PROJECT_ROOT]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(resolvePackageDirectory(name, directory)));
  }
  return [...directories].slice(1);
}

/** Removes comment markers and joins each paragraph's lines, so that the screen can wrap them. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\/\//gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Reads the license files of the app's direct and transitive runtime dependencies. */
export function collectLicenses(): LicenseData {
  const packages = listRuntimePackageDirectories().map((directory) => ({
    ...readManifest(directory),
    texts: readdirSync(directory)
      .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
      .map((fileName) => readLicenseText(path.join(directory, fileName))),
  }));
  const components = EMBEDDED_COMPONENTS.map((component) => ({
    ...component,
    texts: [readLicenseText(path.join(PROJECT_ROOT, 'node_modules', component.file))],
  }));
  const entriesByName = new Map([...packages, ...components].map((entry) => [entry.name, entry]));
  const entries = [...entriesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
  const texts = [...new Set(entries.flatMap((entry) => entry.texts))];
  const libraries = entries.map((entry) => ({
    name: entry.name,
    license: entry.license,
    textIndexes: entry.texts.map((text) => texts.indexOf(text)),
  }));
  return { libraries, texts };
}
