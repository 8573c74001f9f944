import { z } from 'zod';

const required = z.string({ error: 'is missing' });
const secret = required.min(32, 'needs 32 characters or more');
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATA_DIR: z.string().default('data'),
  SMTP_URL: required.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required.includes('@', 'must hold an email address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  ADMIN_KEY: secret,
  TOKEN_SECRET: secret,
  TRUST_PROXY: commaList.default([]),
  CORS_ORIGINS: commaList.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const location = environment.pick({ PORT: true, DATABASE_URL: true, DATA_DIR: true });

export type Settings = z.output<typeof environment>;
type Variables = Record<string, string | undefined>;

/** Throws an error that names every missing or unsafe setting. An empty value counts as missing. */
function parseSettings<T>(schema: z.ZodType<T>, env: Variables): T {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Cannot start with these settings:', ...problems].join('\n'));
}

export function readSettings(env: Variables): Settings {
  return parseSettings(environment, env);
}

/** Where the server and its data are, for commands that need no mail server or secrets. */
export function readLocation(env: Variables): z.output<typeof location> {
  return parseSettings(location, env);
}
