const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|test|e2e|bench|scripts)\//,
  /^src\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/canvaskit-wasm\//,
];

// Without this, a change of the source map's path format would make every bundle pass.
const REQUIRED_MODULE_PATHS = ['index.ts', 'src/device/create-device-services.ts'];

/** `modulePaths` are relative to the project root, with forward slashes. */
export function findBundleViolations(modulePaths: string[]): string[] {
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(modulePath)),
  );
  const missingPaths = REQUIRED_MODULE_PATHS.filter(
    (modulePath) => !modulePaths.includes(modulePath),
  );
  return [
    ...forbiddenPaths.map((modulePath) => `Forbidden module: ${modulePath}`),
    ...missingPaths.map((modulePath) => `Missing module: ${modulePath}`),
  ];
}
