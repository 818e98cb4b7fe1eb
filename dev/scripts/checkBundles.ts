import { readFileSync } from 'node:fs';
import { exportBundles } from '../bundles/exportBundles';
import { findBundleViolations } from '../bundles/findBundleViolations';
import { formatLicenseNotices, LICENSE_NOTICES_PATH } from '../bundles/licenseNotices';

const bundles = exportBundles();

for (const { platform, sizeBytes, sources } of bundles) {
  console.log(`The ${platform} bundle has ${sizeBytes} bytes and ${sources.length} modules.`);

  for (const violation of findBundleViolations(sizeBytes, sources)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}

if (readFileSync(LICENSE_NOTICES_PATH, 'utf8') !== formatLicenseNotices(bundles)) {
  console.error(`${LICENSE_NOTICES_PATH} is stale. Run "npm run licenses" and commit the result.`);
  process.exitCode = 1;
}
