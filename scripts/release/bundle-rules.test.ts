import { findBundleViolations } from './bundle-rules';

const PRODUCTION_PATHS = ['index.ts', 'src/device/create-device-services.ts'];

it("accepts production modules and a library's own dev directory", () => {
  expect(findBundleViolations([...PRODUCTION_PATHS, 'node_modules/a/dev/index.js'])).toEqual([]);
});

it.each([
  'dev/purchase-fake.ts',
  'test/geocoder-fake.ts',
  'src/app/index.test.tsx',
  'node_modules/canvaskit-wasm/bin/full/canvaskit.js',
  'node_modules/a/node_modules/canvaskit-wasm/bin/canvaskit.js',
])('rejects %s', (modulePath) => {
  expect(findBundleViolations([...PRODUCTION_PATHS, modulePath])).toEqual([
    `Forbidden module: ${modulePath}`,
  ]);
});

it('rejects a bundle without the device services', () => {
  expect(findBundleViolations(['index.ts'])).toEqual([
    'Missing module: src/device/create-device-services.ts',
  ]);
});
