import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

/** Builds both Hermes bundles. `sources` are module paths that start at the repository root. */
export function exportBundles() {
  execSync('expo export --platform ios --platform android --source-maps', {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
  });

  const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
    return { platform, sources, sizeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size };
  });
}
