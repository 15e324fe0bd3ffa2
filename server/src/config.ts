import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { isTimeZone } from './lib/calendar.ts';

const AIRNOW_URL = 'https://files.airnowtech.org/airnow/today/reportingarea.dat';

/** A fault in the environment that the operator must correct. */
export class ConfigError extends Error {
  override name = 'ConfigError';
}

function isSecureOrigin(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || hostname === 'localhost';
}

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a postgres:// URL',
});

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be the server's https:// address", abort: true })
    .refine(isSecureOrigin, 'must use https, except on localhost')
    .transform((url) => new URL(url).origin),
  AUTH_SECRET: z.string('must be set').min(32, 'must have at least 32 characters'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA zone').default('America/New_York'),
  AIR_FORECAST_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  AIR_REPORTING_AREA: z.string().trim().optional(),
  AIR_STATE_CODE: z.string().trim().toUpperCase().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(30_000),
  PLANNER_THREADS: z.coerce.number().int().min(1).max(64).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = Record<string, string | undefined>;

/** An empty variable, as an environment file often has, counts as unset. */
function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const setEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setEntries));
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new ConfigError(`Invalid configuration: ${causes.join('; ')}.`);
  }
  return result.data;
}

/** Returns undefined if none of the three variables is set. */
function readAirForecastConfig(variables: z.infer<typeof environmentSchema>) {
  const { AIR_FORECAST_URL: url, AIR_REPORTING_AREA: name, AIR_STATE_CODE: stateCode } = variables;
  if (!url && !name && !stateCode) {
    return undefined;
  }
  if (!name || !stateCode) {
    throw new ConfigError(
      'Invalid configuration: fetching forecasts needs both AIR_REPORTING_AREA and AIR_STATE_CODE.',
    );
  }
  return { url: url ?? AIRNOW_URL, area: { name, stateCode } };
}

export function readConfig(environment: Environment = process.env) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    /** Origins from which the admin tool may send requests. */
    trustedOrigins: [variables.PUBLIC_URL],
    authSecret: variables.AUTH_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    timeZone: variables.TIME_ZONE,
    airForecast: readAirForecastConfig(variables),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    plannerThreadCount: variables.PLANNER_THREADS,
    logLevel: variables.LOG_LEVEL,
    /** The built admin tool. */
    adminDirectory: fileURLToPath(new URL('../dist/admin-tool', import.meta.url)),
  };
}

export type Config = ReturnType<typeof readConfig>;

/** npm runs a script in the package's directory, and records where the user ran npm. */
export function readInvocationDirectory(environment: Environment = process.env): string {
  return environment.INIT_CWD ?? process.cwd();
}

/** For commands that use only the database. */
export function readDatabaseUrl(environment: Environment = process.env): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
