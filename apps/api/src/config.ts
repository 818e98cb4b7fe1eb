import { z } from 'zod';

function parseTrustProxy(value: string): boolean | string {
  return value === 'true' || value === 'false' ? value === 'true' : value;
}

const engineUrlSchema = z.url({ protocol: /^https?$/ }).optional();

const storeUrlSchema = z.url({ protocol: /^https$/ }).optional();

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected SHA-256 as AA:BB:…')))
  .optional();

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  VALHALLA_URL: engineUrlSchema,
  PHOTON_URL: engineUrlSchema,
  TRUST_PROXY: z
    .string()
    .refine((value) => !/^\d+$/.test(value), 'Expected true, false or proxy addresses')
    .transform(parseTrustProxy)
    .default('loopback'),
  OPERATOR_NAME: z.string().trim().min(1).optional(),
  SUPPORT_CONTACT: z.email().optional(),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APPLICATION_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected a reverse domain name')
    .default('app.pitsplit'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Expected 10 upper-case letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema,
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

export type Config = ReturnType<typeof loadConfig>;

/** Validates the variables of `.env.example`. An empty variable counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>) {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    valhallaUrl: data.VALHALLA_URL,
    photonUrl: data.PHOTON_URL,
    trustProxy: data.TRUST_PROXY,
    operatorName: data.OPERATOR_NAME,
    supportContact: data.SUPPORT_CONTACT,
    appStoreUrl: data.APP_STORE_URL,
    playStoreUrl: data.PLAY_STORE_URL,
    applicationId: data.APPLICATION_ID,
    appleTeamId: data.APPLE_TEAM_ID,
    androidCertificateFingerprints: data.ANDROID_CERTIFICATE_FINGERPRINTS,
    rateLimitMultiplier: data.RATE_LIMIT_MULTIPLIER,
    logLevel: data.LOG_LEVEL,
  };
}
