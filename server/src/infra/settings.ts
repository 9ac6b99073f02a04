import path from 'node:path';

import { z } from 'zod';

const OPEN_FREE_MAP = 'https://tiles.openfreemap.org/styles/liberty';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
      .optional(),
    STAFF_CODE: z.string().max(100, 'can have at most 100 characters').optional(),
    MAP_STYLE_URL: z
      .string()
      .regex(/^none$|^https?:\/\//, 'must be an http(s) address or "none"')
      .refine(value => value === 'none' || URL.canParse(value), 'is not a valid address')
      .default(OPEN_FREE_MAP),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
    COORDINATE_RETENTION_DAYS: wholeNumber(1, 3650).default(90),
  })
  .transform(env => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    staffCode: env.STAFF_CODE,
    mapStyleUrl: env.MAP_STYLE_URL === 'none' ? null : env.MAP_STYLE_URL,
    rateLimits: env.RATE_LIMITS === 'on',
    coordinateRetentionDays: env.COORDINATE_RETENTION_DAYS,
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
