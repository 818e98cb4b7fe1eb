import { fileURLToPath } from 'node:url';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrate';

const migrationsDirectory = fileURLToPath(new URL('../migrations', import.meta.url));
await migrateDatabase(loadConfig(process.env).databaseUrl, migrationsDirectory);
