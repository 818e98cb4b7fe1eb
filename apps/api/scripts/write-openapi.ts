import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';

// The pool connects on its first query, and building the document makes none.
const app = await buildApp(loadConfig({ DATABASE_URL: 'postgres://localhost/unused' }));
await app.ready();
const document = JSON.stringify(app.swagger(), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
await app.close();
