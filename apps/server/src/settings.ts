import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

const isAddressList = (list: string): boolean =>
  list
    .trim()
    .split(/\s*,\s*/)
    .every((each) => /[.:]/.test(each) && (ipaddr.isValid(each) || ipaddr.isValidCIDR(each)));

// docs/deployment.md describes each of these.

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string('PostgreSQL’s address, such as postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
});

export const serverSettings = databaseSettings
  .extend({
    SESSION_SECRET: z.string('32 random characters or more, such as the output of `openssl rand -hex 32`').min(32),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('a port number').int().min(0).max(65535).default(3000),
    TRUST_PROXY: z.string().refine(isAddressList, 'the proxies’ addresses or subnets, with commas').optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'error, warn or info').default('info'),
    COMPILER_THREADS: z.coerce.number('a number of threads, from 1 to 8').int().min(1).max(8).default(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an address such as smtps://user:password@host' }).optional(),
    MAIL_FROM: z.string().optional(),
    AI_FREE_DAILY_CAP: z.coerce.number('a number of questions').int().nonnegative().optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM?.includes('@'), {
    path: ['MAIL_FROM'],
    error: 'the sender’s e-mail address, since SMTP_URL is set',
  });

export type Settings = z.infer<typeof serverSettings>;

/** Each schema's message ends the sentence "Set NAME to…". Values are never quoted, as they may be secret. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  // An empty line in an environment file means "not set".
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map(({ path, message }) => `Set ${path.join()} to ${message}.`).join('\n'),
  );
}

/** A feature is off when none of its settings is given, and needs all the required ones otherwise. */
export function readIfGiven<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> | undefined {
  const isGiven = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isGiven ? readSettings(schema, environment) : undefined;
}
