import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const wholeNumber = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

export const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  DATABASE_POOL_SIZE: wholeNumber.pipe(z.number().min(2)).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber.pipe(z.number().max(65535)).default(4000),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must be an http(s):// URL'})
    .transform(url => new URL(url).origin),
  TRUST_PROXY_HOPS: wholeNumber,
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  MEDIA_STORE_URL: z.url({
    protocol: /^(file|s3)$/,
    error: 'must be a file:/// or s3:// URL',
  }),
  SMS_GATEWAY_URL: z
    .url({protocol: /^https?$/, error: 'must be an http(s):// URL'})
    .includes('{phone}', 'must contain {phone}')
    .includes('{text}', 'must contain {text}'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Reads `server/.env` and the environment; throws naming each invalid variable. */
export function readEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
): z.output<Schema> {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const result = schema.safeParse(process.env);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${process.env[name] ? issue.message : 'is not set'}`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
