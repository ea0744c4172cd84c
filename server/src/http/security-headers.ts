import { createHash } from 'node:crypto';

const NOTHING_ALLOWED = {
  'default-src': "'none'",
  'base-uri': "'none'",
  'form-action': "'none'",
  'frame-ancestors': "'none'",
};

/** A content security policy that allows only what is named. */
export function contentPolicy(allowed: Record<string, string> = {}): string {
  return Object.entries({ ...NOTHING_ALLOWED, ...allowed })
    .map((directive) => directive.join(' '))
    .join('; ');
}

/** Every answer starts with these. A route that needs to load or cache something replaces that header. */
export function securityHeaders(publicUrl: string): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'content-security-policy': contentPolicy(),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/** Names one inline style or script in a policy. */
export function hashSource(inlineText: string): string {
  return `'sha256-${createHash('sha256').update(inlineText).digest('base64')}'`;
}
