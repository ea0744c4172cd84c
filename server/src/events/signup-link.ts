import { randomBytes } from 'node:crypto';
import { matchKey } from '@bunting/core';

const READABLE_WORDS = 5;

/** `fall-carnival-9f2c…`: it reads well in a chat, and its 80 random bits can't be guessed. */
export function newSignupSlug(title: string): string {
  const words = matchKey(title)
    .replaceAll("'", '')
    .match(/[a-z0-9]{1,14}/g) ?? ['event'];
  return [...words.slice(0, READABLE_WORDS), randomBytes(10).toString('hex')].join('-');
}

export function signupUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/public/${slug}`;
}
