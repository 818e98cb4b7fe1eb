import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseNotice } from '@/lib/profile/attributions';
import { ASSET_DIRECTORY, DEV_DIRECTORY } from '../stack/paths';
import { composeMitLicense, LICENSE_NAMES_BY_PACKAGE } from './missingLicenses';

export const LICENSE_NOTICES_PATH = path.join(ASSET_DIRECTORY, 'licenses/libraries.json');

const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Removes hard line breaks and horizontal rules, so that the text wraps on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function readLicenseNotice(packageDirectory: string): LicenseNotice {
  const readText = (fileName: string) =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const { name, license } = JSON.parse(readText('package.json')) as {
    name: string;
    license?: string;
  };
  const licenseName = license ?? LICENSE_NAMES_BY_PACKAGE[name];
  if (!licenseName) throw new Error(`${name} has no "license". Add it to missingLicenses.ts.`);

  const fileNames = readdirSync(packageDirectory).filter((fileName) =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  const texts =
    fileNames.length > 0 ? fileNames.sort().map(readText) : [composeMitLicense(name, licenseName)];
  return { name, licenseName, paragraphs: texts.flatMap(splitParagraphs) };
}

/**
 * One notice per package that has a module in `sources`, sorted by name. Installed versions of one
 * package share a notice, which has the paragraphs of all of them.
 */
export function collectLicenseNotices(sources: string[], rootDirectory: string): LicenseNotice[] {
  const directories = sources.flatMap(
    (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
  const noticesByName = new Map<string, LicenseNotice>();
  for (const directory of [...new Set(directories)].sort()) {
    const notice = readLicenseNotice(path.join(rootDirectory, directory));
    const knownParagraphs = noticesByName.get(notice.name)?.paragraphs ?? [];
    const newParagraphs = notice.paragraphs.filter((text) => !knownParagraphs.includes(text));
    noticesByName.set(notice.name, {
      ...notice,
      paragraphs: [...knownParagraphs, ...newParagraphs],
    });
  }
  return [...noticesByName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** The content of the file at `LICENSE_NOTICES_PATH`. */
export function formatLicenseNotices(bundles: { sources: string[] }[]): string {
  const notices = collectLicenseNotices(
    bundles.flatMap(({ sources }) => sources),
    ROOT_DIRECTORY,
  );
  return `${JSON.stringify(notices, null, 2)}\n`;
}
