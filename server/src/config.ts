import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: z.string().min(MIN_SECRET_LENGTH, `needs ${MIN_SECRET_LENGTH} or more characters`),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_SECRET: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_SERVICE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
});

type Environment = z.infer<typeof environmentSchema>;
type VariableName = keyof Environment;

const APPLE_KEY_VARIABLES: VariableName[] = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

const VARIABLE_REQUIREMENTS: [VariableName, VariableName[]][] = [
  ['SMTP_URL', ['MAIL_FROM']],
  ['GOOGLE_WEB_CLIENT_ID', ['GOOGLE_WEB_CLIENT_SECRET', 'PUBLIC_URL']],
  ['APPLE_BUNDLE_ID', APPLE_KEY_VARIABLES],
  ['APPLE_SERVICE_ID', [...APPLE_KEY_VARIABLES, 'PUBLIC_URL']],
];

export interface Config {
  databaseUrl: string;
  jwtSecret: string;
  host?: string;
  port: number;
  logLevel: string;
  publicUrl?: string;
  redisUrl?: string;
  trustProxyHops: number;
  corsOrigin?: string;
  smtp?: { url: string; from: string };
  google: { iosClientId?: string; webClientId?: string; webClientSecret?: string };
  apple?: {
    bundleId?: string;
    serviceId?: string;
    teamId: string;
    keyId: string;
    privateKey: string;
  };
}

function createConfigError(problems: string[]): Error {
  return new Error(`Invalid configuration: ${problems.join('; ')}`);
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  // Deployment tools commonly pass an unset variable as an empty string.
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  throw createConfigError(
    result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`),
  );
}

function assertRequirements(environment: Environment): void {
  const problems = VARIABLE_REQUIREMENTS.filter(([name]) => environment[name]).flatMap(
    ([name, requiredNames]) =>
      requiredNames
        .filter((requiredName) => !environment[requiredName])
        .map((requiredName) => `${requiredName}: must be set with ${name}`),
  );
  if (problems.length > 0) throw createConfigError(problems);
}

function getSmtpConfig({ SMTP_URL: url, MAIL_FROM: from }: Environment): Config['smtp'] {
  return url && from ? { url, from } : undefined;
}

function getAppleConfig(environment: Environment): Config['apple'] {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = environment;
  if (!teamId || !keyId || !privateKey) return undefined;
  const { APPLE_BUNDLE_ID: bundleId, APPLE_SERVICE_ID: serviceId } = environment;
  return { bundleId, serviceId, teamId, keyId, privateKey };
}

/** For commands that need the database and no other setting. */
export function loadDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, variables).DATABASE_URL;
}

export function loadConfig(variables: NodeJS.ProcessEnv): Config {
  const environment = parseEnvironment(environmentSchema, variables);
  assertRequirements(environment);
  return {
    databaseUrl: environment.DATABASE_URL,
    jwtSecret: environment.JWT_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    logLevel: environment.LOG_LEVEL,
    publicUrl: environment.PUBLIC_URL?.replace(/\/$/, ''),
    redisUrl: environment.REDIS_URL,
    trustProxyHops: environment.TRUST_PROXY_HOPS,
    corsOrigin: environment.CORS_ORIGIN,
    smtp: getSmtpConfig(environment),
    google: {
      iosClientId: environment.GOOGLE_IOS_CLIENT_ID,
      webClientId: environment.GOOGLE_WEB_CLIENT_ID,
      webClientSecret: environment.GOOGLE_WEB_CLIENT_SECRET,
    },
    apple: getAppleConfig(environment),
  };
}
