export const MAX_BUNDLE_BYTES = 7_000_000;

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/test)\/|\/node_modules\/react-native-web\//;
const ENTRY_SOURCE = '/apps/mobile/index.ts';

/** `sources` are the paths in the bundle's source map, which start at the repository root. */
export function findBundleViolations(sizeBytes: number, sources: string[]): string[] {
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // With paths in another form, FORBIDDEN_SOURCE_PATTERN would never match.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`does not contain ${ENTRY_SOURCE}`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`has ${sizeBytes} bytes, more than the limit of ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
