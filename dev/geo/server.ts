import path from 'node:path';

import { z } from 'zod';

import { buildGeoApp } from './app';
import { readOsmFeatures } from './osmReader';
import { CURRENT_PLATFORM, loadRoutingEngine } from './routingEngine';
import { buildSearchIndex, listSampleNames } from './searchIndex';

const SAMPLE_NAME_COUNT = 6;

const environmentSchema = z.object({
  GEO_PORT: z.coerce.number().int().min(0).max(65535),
  OSM_EXTRACT_PATH: z.string().optional(),
});

async function startServer(): Promise<void> {
  const environment = environmentSchema.parse(process.env);
  const mapPath = environment.OSM_EXTRACT_PATH || path.join(__dirname, 'default-map.osm');
  const index = buildSearchIndex(await readOsmFeatures(mapPath));
  const engine = await loadRoutingEngine(mapPath);
  if (!engine) {
    console.log(`Valhalla has no binaries for ${CURRENT_PLATFORM}; enter distances manually.`);
  }
  const app = buildGeoApp(index, engine);
  const address = await app.listen({ host: '127.0.0.1', port: environment.GEO_PORT });
  const sampleNames = listSampleNames(index, SAMPLE_NAME_COUNT).join(', ');
  console.log(`Geo server listening at ${address}. Try searching for: ${sampleNames}`);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error);
  process.exitCode = 1;
});
