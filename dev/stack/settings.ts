const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pitsplit';

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be a port from 1 to 65535, received "${process.env[name]}"`);
  }
  return port;
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function readDevSettings() {
  return {
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    apiPort: readPort('API_PORT', 3000),
    geoPort: readPort('GEO_PORT', 3001),
    gatewayPort: readPort('GATEWAY_PORT', 8080),
    metroPort: readPort('METRO_PORT', 8081),
  };
}

/** The ports and the database name derive from `E2E_PORT`, so that several stacks can run at once. */
export function readTestSettings() {
  const gatewayPort = readPort('E2E_PORT', 3100);
  return {
    databaseUrl: replaceDatabaseName(readDevSettings().databaseUrl, `pitsplit_e2e_${gatewayPort}`),
    gatewayPort,
    apiPort: gatewayPort + 1,
    geoPort: gatewayPort + 2,
    metroUrl: process.env.E2E_METRO_URL,
  };
}
