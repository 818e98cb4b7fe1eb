import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { loadConfig } from './config';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const config = loadConfig(process.env);
const app = await buildApp(config);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
  if (err) app.log.fatal({ err }, 'Shutting down after an uncaught error');
  else app.log.info({ signal }, 'Shutting down');
  await app.close();
});

await app.listen({ host: config.host, port: config.port });
