import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in a link or a header. */
export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
