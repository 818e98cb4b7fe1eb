import { writeFileSync } from 'node:fs';
import { exportBundles } from '../bundles/exportBundles';
import { formatLicenseNotices, LICENSE_NOTICES_PATH } from '../bundles/licenseNotices';

writeFileSync(LICENSE_NOTICES_PATH, formatLicenseNotices(exportBundles()));
console.log(`Wrote ${LICENSE_NOTICES_PATH}.`);
