import { resolve } from 'node:path';
import * as z from 'zod';
import type { ServerOptions } from '../server';
import { StartFailure } from '../utils/problem';
import { DEFAULT_POLICY } from './policy';

const count = z.coerce.number().int().nonnegative();
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `should look like ${example}` }).optional();

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535).optional(),
  DATA_DIR: z.string().default('.data'),
  WEB_DIR: z.string().default('apps/mobile/dist'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'should look like postgres://user:password@host/name')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://host'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().optional(),
  MODEL_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1'),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_PARALLEL: count.min(1).optional(),
  TOKEN_SECRET: z.string().min(32, 'should have at least 32 characters').optional(),
  TRUSTED_PROXIES: count.default(0),
  READ_JOBS: count.default(DEFAULT_POLICY.readJobs),
  MODEL_JOBS: count.default(DEFAULT_POLICY.modelJobs),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

const FIRST_PORTS = Array.from({ length: 50 }, (_, step) => 8081 + step);

/** Reads the settings that docs/server.md lists. An empty one counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): ServerOptions {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new StartFailure(parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  }
  const env = parsed.data;
  const needed = (name: keyof typeof env, by: keyof typeof env): string => {
    if (env[name] === undefined) throw new StartFailure(`${by} is set, so set ${name} too.`);
    return String(env[name]);
  };
  if (env.S3_ENDPOINT) needed('S3_BUCKET', 'S3_ENDPOINT');
  return {
    host: env.HOST,
    port: env.PORT ?? FIRST_PORTS,
    dataDir: resolve(env.DATA_DIR),
    webDir: resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    s3: env.S3_BUCKET
      ? {
          bucket: env.S3_BUCKET,
          endpoint: env.S3_ENDPOINT,
          region: env.S3_REGION,
          accessKeyId: needed('S3_ACCESS_KEY', 'S3_BUCKET'),
          secretAccessKey: needed('S3_SECRET_KEY', 'S3_BUCKET'),
        }
      : undefined,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, from: needed('MAIL_FROM', 'SMTP_URL') } : undefined,
    model: env.MODEL_URL
      ? {
          url: env.MODEL_URL,
          name: needed('MODEL_NAME', 'MODEL_URL'),
          apiKey: env.MODEL_API_KEY,
          parallel: env.MODEL_PARALLEL,
        }
      : undefined,
    secret: env.TOKEN_SECRET,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    warmStart: true,
    policy: { readJobs: env.READ_JOBS, modelJobs: env.MODEL_JOBS },
  };
}
