import * as z from 'zod';

import { StartupError } from './startupError';

const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);
const wholeNumber = z.coerce.number('must be a number').int('must be a whole number').min(0, 'cannot be negative');
const portNumber = wholeNumber.max(65_535, 'must be at most 65535');
const addressRange = z.union([z.cidrv4(), z.cidrv6()], 'must list ranges like 192.168.1.0/24, separated by commas');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const environmentSchema = z.object({
  PORT: portNumber.default(8080),
  LAPWING_HOST: z.string().default('127.0.0.1'),
  LAPWING_DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  LAPWING_PUBLIC_URL: webAddress.optional(),
  LAPWING_PRIVACY_URL: webAddress.optional(),
  LAPWING_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  LAPWING_MAIL_FROM: z.string().optional(),
  LAPWING_SIGNUP: z.enum(['open', 'invite'], 'must be "open" or "invite"').optional(),
  LAPWING_TRUSTED_PROXIES: commaList.pipe(z.array(addressRange)).default(['127.0.0.0/8', '::1/128']),
  LAPWING_WEBHOOK_ALLOW: commaList.pipe(z.array(addressRange)).default([]),
  LAPWING_WEBHOOK_BACKOFF_MS: wholeNumber.default(30_000),
  LAPWING_MQTT_PORT: portNumber.min(1, 'must be at least 1').optional(),
  LAPWING_MQTT_TLS_CERT: z.string().optional(),
  LAPWING_MQTT_TLS_KEY: z.string().optional(),
  LAPWING_MQTT_ALLOW: commaList.pipe(z.array(addressRange)).default([]),
  LAPWING_EMAILS_PER_HOUR: wholeNumber.default(2000),
  LAPWING_SMS_PER_HOUR: wholeNumber.default(300),
  LAPWING_CALLS_PER_HOUR: wholeNumber.default(60),
  LAPWING_METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LAPWING_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export function isLoopback(host: string): boolean {
  return /^(localhost|::1|\[::1\]|127\.\d+\.\d+\.\d+)$/.test(host);
}

const settingsSchema = environmentSchema
  .refine((env) => isLoopback(env.LAPWING_HOST) || env.LAPWING_PUBLIC_URL, {
    path: ['LAPWING_PUBLIC_URL'],
    error: 'is needed when LAPWING_HOST is not a loopback address: set it to the address that phones and devices use',
  })
  .refine((env) => Boolean(env.LAPWING_MQTT_TLS_CERT) === Boolean(env.LAPWING_MQTT_TLS_KEY), {
    path: ['LAPWING_MQTT_TLS_CERT'],
    error: 'and LAPWING_MQTT_TLS_KEY must be set together',
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.LAPWING_HOST,
    dataDir: env.LAPWING_DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.LAPWING_PUBLIC_URL?.replace(/\/+$/, ''),
    privacyUrl: env.LAPWING_PRIVACY_URL,
    smtpUrl: env.LAPWING_SMTP_URL,
    mailFrom: env.LAPWING_MAIL_FROM,
    signup: env.LAPWING_SIGNUP ?? (env.LAPWING_PUBLIC_URL ? ('invite' as const) : ('open' as const)),
    trustedProxies: env.LAPWING_TRUSTED_PROXIES,
    webhookAllow: env.LAPWING_WEBHOOK_ALLOW,
    webhookBackoffMs: env.LAPWING_WEBHOOK_BACKOFF_MS,
    mqttPort: env.LAPWING_MQTT_PORT,
    mqttTls:
      env.LAPWING_MQTT_TLS_CERT && env.LAPWING_MQTT_TLS_KEY
        ? { certFile: env.LAPWING_MQTT_TLS_CERT, keyFile: env.LAPWING_MQTT_TLS_KEY }
        : undefined,
    mqttAllow: env.LAPWING_MQTT_ALLOW,
    hourlyCaps: {
      email: env.LAPWING_EMAILS_PER_HOUR,
      sms: env.LAPWING_SMS_PER_HOUR,
      voice: env.LAPWING_CALLS_PER_HOUR,
    },
    metricsToken: env.LAPWING_METRICS_TOKEN,
    logLevel: env.LAPWING_LOG_LEVEL,
  }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty value counts as not set, as it does in a copied `.env.example`. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartupError(`${String(issue.path[0])} ${issue.message}.`);
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
