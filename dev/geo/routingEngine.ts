import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Actor } from '@valhallajs/valhallajs';

import baseConfig from './valhalla.json';

export type RoutingEngine = Pick<Actor, 'route'>;

/** The `<platform>/<arch>` directories for which @valhallajs/valhallajs ships binaries. */
const SUPPORTED_PLATFORMS = ['darwin/arm64', 'linux/arm64', 'linux/x64'];
const CACHE_DIRECTORY = path.join(__dirname, '.cache');

export const CURRENT_PLATFORM = `${process.platform}/${process.arch}`;

function createConfig(tileDirectory: string) {
  return { ...baseConfig, mjolnir: { ...baseConfig.mjolnir, tile_dir: tileDirectory } };
}

/** Builds in a temporary directory and renames it, so `tileDirectory` is complete or absent. */
async function buildTiles(mapPath: string, tileDirectory: string): Promise<void> {
  const packageEntryPath = createRequire(__filename).resolve('@valhallajs/valhallajs');
  // The package's CLI wrapper exits with 0 when a signal kills the builder, so it is not used.
  const builderPath = path.join(
    path.dirname(packageEntryPath),
    CURRENT_PLATFORM,
    'valhalla_build_tiles',
  );
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'build-'));
  try {
    const configPath = path.join(buildDirectory, 'valhalla.json');
    const outputDirectory = path.join(buildDirectory, 'tiles');
    await writeFile(configPath, JSON.stringify(createConfig(outputDirectory)));
    await promisify(execFile)(builderPath, ['-c', configPath, mapPath]);
    await rename(outputDirectory, tileDirectory).catch((error: unknown) => {
      // If `tileDirectory` exists, a concurrent build of the same map finished first.
      if (!existsSync(tileDirectory)) throw error;
    });
  } finally {
    await rm(buildDirectory, { recursive: true });
  }
}

/**
 * Loads Valhalla on `mapPath`, or returns null when it has no binaries for `platform`. Tiles are
 * cached by a hash of the map, the configuration and the engine version.
 */
export async function loadRoutingEngine(
  mapPath: string,
  platform = CURRENT_PLATFORM,
): Promise<RoutingEngine | null> {
  if (!SUPPORTED_PLATFORMS.includes(platform)) return null;
  // The import throws on an unsupported platform, so it cannot be static.
  const valhalla = await import('@valhallajs/valhallajs');
  const cacheKey = createHash('sha256')
    .update(valhalla.VALHALLA_VERSION)
    .update(JSON.stringify(baseConfig))
    .update(await readFile(mapPath))
    .digest('hex');
  const tileDirectory = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(tileDirectory)) await buildTiles(mapPath, tileDirectory);
  return new valhalla.Actor(createConfig(tileDirectory));
}
