import type { TestProject } from 'vitest/node';
import { buildMemoryServer } from '../memory/buildMemoryServer';

/** Global setup of the `memory` project. */
export default async function startMemoryServer(project: TestProject) {
  const { app } = await buildMemoryServer();
  project.provide('apiUrl', await app.listen({ host: '127.0.0.1', port: 0 }));
  return () => app.close();
}
