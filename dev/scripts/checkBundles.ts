import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from '../bundles/findBundleViolations';
import { MOBILE_DIRECTORY } from '../stack/paths';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

execSync('expo export --platform ios --platform android --source-maps', {
  cwd: MOBILE_DIRECTORY,
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  console.log(`The ${platform} bundle has ${sizeBytes} bytes and ${sources.length} modules.`);

  for (const violation of findBundleViolations(sizeBytes, sources)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
