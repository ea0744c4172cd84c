import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/bunting',
  SMTP_URL: 'smtps://user:secret@mail.example.org',
  MAIL_FROM: 'Maple Grove <pto@example.org>',
  PUBLIC_URL: 'https://bunting.example.org/',
  FOUNDER_EMAILS: ' Priya@Example.org, jordan@example.org,',
};

test('reads settings as people write them, and listens on loopback unless told otherwise', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    MAIL_FROM: 'pto@example.org',
    PUBLIC_URL: 'https://bunting.example.org',
    FOUNDER_EMAILS: ['priya@example.org', 'jordan@example.org'],
    HOST: '127.0.0.1',
    PORT: 3000,
  });
  expect(readSettings({ ...REQUIRED, HOST: '0.0.0.0', TRUST_PROXY: 'none' }).TRUST_PROXY).toEqual([]);
});

test('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(
    Object.keys(REQUIRED)
      .map((name) => `${name}: is required`)
      .join('\n'),
  );
});

test.each([
  [{ PUBLIC_URL: 'bunting.example.org' }, /^PUBLIC_URL: must be an address/],
  [{ PUBLIC_URL: 'https://example.org/pto' }, /^PUBLIC_URL: must have no path/],
  [{ SMTP_URL: 'https://mail.example.org' }, /^SMTP_URL: must be an address/],
  [{ MAIL_FROM: 'the PTO' }, /^MAIL_FROM: must be an email address/],
  [{ FOUNDER_EMAILS: 'priya' }, /^FOUNDER_EMAILS: /],
  [{ PORT: 'eighty' }, /^PORT: must be a port number/],
  [{ HOST: '0.0.0.0' }, /^TRUST_PROXY: is required when HOST is not loopback/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY: must be "none"/],
])('refuses %o by name', (setting, message) => {
  expect(() => readSettings({ ...REQUIRED, ...setting })).toThrow(message);
});
