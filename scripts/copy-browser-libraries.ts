// Copies the files that dev/public/index.html loads. On a phone, native code and embedded fonts
// provide the same.
import { cpSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dev/public/vendor';

const PACKAGE_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
];

for (const file of PACKAGE_FILES) {
  cpSync(path.join('node_modules', file), path.join(OUTPUT_DIRECTORY, path.basename(file)));
}
cpSync('assets/logo.svg', path.join(OUTPUT_DIRECTORY, 'logo.svg'));
