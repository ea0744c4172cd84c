import { emailField } from '@bunting/core';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const LOOPBACK_HOSTS = /^(localhost|127\.\d+\.\d+\.\d+|::1)$/;

const required = z.string('is required').trim();

const commaSeparated = required.transform((list) =>
  list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);

function address(protocol: RegExp, example: string): z.ZodType<string> {
  return required.pipe(z.url({ protocol, error: `must be an address like ${example}`, abort: true }));
}

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be "none", or IP addresses and ranges separated by commas',
);

const settingsSchema = z
  .object({
    DATABASE_URL: required.regex(
      /^postgres(ql)?:\/\//,
      'must be an address like postgres://localhost/bunting',
    ),
    SMTP_URL: address(/^smtps?$/, 'smtps://mail.example.org'),
    MAIL_FROM: required
      .transform((from) => addressparser(from, { flatten: true })[0]?.address ?? '')
      .pipe(z.email({ pattern: z.regexes.html5Email, error: 'must be an email address' })),
    PUBLIC_URL: address(/^https?$/, 'https://bunting.example.org')
      .refine(
        (url) => new URL(url).pathname === '/',
        'must have no path: Bunting needs a host name of its own',
      )
      .transform((url) => new URL(url).origin),
    FOUNDER_EMAILS: required.pipe(
      z.union(
        [z.literal('*'), commaSeparated.pipe(z.array(emailField).min(1))],
        'must be "*", or email addresses separated by commas',
      ),
    ),
    FILES_DIR: required.default('./data/files'),
    PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
    HOST: required.default('127.0.0.1'),
    TRUST_PROXY: commaSeparated
      .transform((proxies) => (proxies.join() === 'none' ? [] : proxies))
      .pipe(z.array(proxy))
      .optional(),
  })
  .refine((settings) => settings.TRUST_PROXY !== undefined || LOOPBACK_HOSTS.test(settings.HOST), {
    path: ['TRUST_PROXY'],
    error: 'is required when HOST is not loopback: name your proxy\'s address, or "none"',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every bad setting. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}
