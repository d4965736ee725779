import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import {DEFAULT_SMS_SETTINGS} from './sms/smsSettings.js';
import {SMS_TEMPLATE_NAMES} from './sms/smsTemplates.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const dailyCapSchema = wholeNumberSchema.pipe(
  z.number().min(1, 'must be at least 1'),
);

const {signInCodeCaps, notificationCaps} = DEFAULT_SMS_SETTINGS;

/** `signInCode=1107…,listingApproved=1107…` */
const smsTemplateIdsSchema = z
  .string()
  .transform(text =>
    Object.fromEntries(text.split(',').map(pair => pair.trim().split('='))),
  )
  .pipe(
    z.partialRecord(
      z.enum(SMS_TEMPLATE_NAMES),
      z
        .string('must give an id after each name')
        .regex(/^\d+$/, 'must have numeric ids'),
      `must be name=id pairs with names from ${SMS_TEMPLATE_NAMES.join(', ')}`,
    ),
  );

export const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  DATABASE_POOL_SIZE: wholeNumberSchema.pipe(z.number().min(2)).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumberSchema.pipe(z.number().max(65535)).default(4000),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must be an http(s):// URL'})
    .transform(url => new URL(url).origin),
  TRUST_PROXY_HOPS: wholeNumberSchema,
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  MEDIA_STORE_URL: z.url({
    protocol: /^(file|s3)$/,
    error: 'must be a file:/// or s3:// URL',
  }),
  SMS_GATEWAY_URL: z
    .url({protocol: /^https?$/, error: 'must be an http(s):// URL'})
    .includes('{phone}', 'must contain {phone}')
    .includes('{text}', 'must contain {text}')
    // `fetch` refuses such a URL with an error that quotes it, sign-in code included.
    .refine(
      url => !/^\w+:\/\/[^/?]*@/.test(url),
      'must have its credentials in the query, not before the host',
    ),
  SMS_TEMPLATE_IDS: smsTemplateIdsSchema.default({}),
  SMS_DAILY_CODES_PER_RECIPIENT: dailyCapSchema.default(
    signInCodeCaps.perRecipient,
  ),
  SMS_DAILY_CODES_PER_SERVER: dailyCapSchema.default(signInCodeCaps.perServer),
  SMS_DAILY_NOTIFICATIONS_PER_RECIPIENT: dailyCapSchema.default(
    notificationCaps.perRecipient,
  ),
  SMS_DAILY_NOTIFICATIONS_PER_SERVER: dailyCapSchema.default(
    notificationCaps.perServer,
  ),
  ANDROID_CERT_FINGERPRINT: z
    .string()
    .regex(
      /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
      'must be a SHA-256 fingerprint such as AB:CD:…',
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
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
  const errorMessages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${process.env[name] ? issue.message : 'is not set'}`;
  });
  throw new Error(`Invalid settings: ${errorMessages.join('; ')}`);
}
