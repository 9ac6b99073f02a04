import { isIP } from 'node:net';
import path from 'node:path';

import { z } from 'zod';

import { normaliseCode } from '@outdoor/contract/fields';

const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/styles/liberty';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  // Digits only: much of the world writes a thousand as 1.000.
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
};

/** Values with commas or spaces between them. */
const listOf = (isValid: (value: string) => boolean, error: string) =>
  z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(values => values.every(isValid), error)
    .default([]);

/** A range of /0 is everyone, and would let any client name its own address. */
const isAddressOrRange = (value: string): boolean => {
  const [, address = '', bits] = /^([^/%]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  const version = isIP(address);
  return version > 0 && Number(bits ?? 0) <= (version === 4 ? 32 : 128);
};

const isHost = (value: string): boolean => isIP(value) > 0 || /^[\w.-]+$/.test(value);

const isOrigin = (value: string): boolean =>
  /^https?:\/\/(\*\.)?[a-z\d.-]+(:\d+)?\/?$/i.test(value);

const isBucket = (value: string): boolean =>
  /^https?:\/\/[^/@?#]+(\/[^/?#]+)?\/?$/.test(value) && URL.canParse(value);

/** Without its two slashes it is still a URL, but would be opened as a SQLite file. */
const isPostgresAddress = (value: string): boolean =>
  /^postgres(ql)?:\/\//i.test(value) && URL.canParse(value);

const S3_REQUIRED = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z
      .string()
      .refine(isHost, 'must be an IP address or a host name, with no port')
      .default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.string().refine(isPostgresAddress, 'must be a postgres:// address').optional(),
    STAFF_CODE: z
      .string()
      .max(100, 'can have at most 100 characters')
      .refine(normaliseCode, 'must have more than dashes and spaces')
      .optional(),
    MAP_STYLE_URL: z
      .string()
      .regex(/^none$|^https?:\/\//, 'must be an http(s) address or "none"')
      .refine(value => value === 'none' || URL.canParse(value), 'is not a valid address')
      .default(OPEN_FREE_MAP),
    MAP_HOSTS: listOf(isOrigin, 'must be a list of origins, such as https://tiles.example.org'),
    TRUSTED_PROXIES: listOf(
      isAddressOrRange,
      'must be a list of IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24'
    ),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug'))
      .default('info'),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
    COORDINATE_RETENTION_DAYS: wholeNumber(1, 3650).default(90),
    S3_BUCKET_URL: z
      .string()
      .refine(isBucket, 'must be the address of a bucket, such as https://s3.example.org/outings')
      .optional(),
    S3_ACCESS_KEY_ID: z
      .string()
      .regex(/^[\x21-\x7e]+$/, 'can have only ASCII letters, digits and signs')
      .optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z
      .string()
      .regex(/^[\w-]+$/, 'must be the name of a region, such as us-east-1')
      .optional(),
  })
  // With half of these, media would go to the disk unnoticed.
  .superRefine((env, context) => {
    const given = [...S3_REQUIRED, 'S3_REGION' as const].find(name => env[name]);
    const missing = S3_REQUIRED.find(name => !env[name]);
    if (given && missing)
      context.addIssue({ code: 'custom', path: [missing], message: `must be set with ${given}` });
  })
  .transform(env => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    staffCode: env.STAFF_CODE,
    mapStyleUrl: env.MAP_STYLE_URL === 'none' ? null : env.MAP_STYLE_URL,
    mapHosts: env.MAP_HOSTS,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    rateLimits: env.RATE_LIMITS === 'on',
    coordinateRetentionDays: env.COORDINATE_RETENTION_DAYS,
    s3:
      env.S3_BUCKET_URL && env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY
        ? {
            bucketUrl: env.S3_BUCKET_URL,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
            region: env.S3_REGION ?? 'us-east-1',
          }
        : undefined,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but blank counts as unset. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(trimmed));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${issue?.path.join('.')} ${issue?.message}`);
};
