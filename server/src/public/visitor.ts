// What a request says about who is asking: a program or a browser, its language, and whether it was here before.
import { LANGUAGES, type Language } from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { hashSecret, newSecret } from '../auth/secrets';
import type { Shift } from '../volunteers/shifts';

const BROWSER_COOKIE = 'bunting_browser';
const CORRECTION_MINUTES = 60;

export function wantsJson(request: FastifyRequest): boolean {
  if (request.headers['content-type']?.startsWith('application/json')) return true;
  return new Negotiator(request).mediaType(['text/html', 'application/json']) === 'application/json';
}

/** The language switch's choice, or else the browser's. */
export function languageOf(request: FastifyRequest): Language {
  const wanted = [
    (request.query as { lang?: unknown }).lang,
    new Negotiator(request).language([...LANGUAGES]),
  ];
  return wanted.flatMap((tag) => LANGUAGES.filter((language) => language === tag))[0] ?? 'en';
}

/** Marks this browser for an hour, and gives the hash to store with its signups. */
export function markBrowser(request: FastifyRequest, reply: FastifyReply): string {
  const key = request.cookies[BROWSER_COOKIE] || newSecret();
  reply.setCookie(BROWSER_COOKIE, key, {
    path: '/',
    maxAge: CORRECTION_MINUTES * 60,
    httpOnly: true,
    sameSite: 'lax',
    secure: request.server.parts.publicUrl.startsWith('https:'),
  });
  return hashSecret(key);
}

/** The link alone is not enough: it was mailed to the mistyped address, which may be a stranger's. */
export function mayCorrectAddress(request: FastifyRequest, shift: Shift, now: Date): boolean {
  const key = request.cookies[BROWSER_COOKIE];
  return (
    key !== undefined &&
    hashSecret(key) === shift.browserKeyHash &&
    now < addMinutes(shift.createdAt, CORRECTION_MINUTES)
  );
}
