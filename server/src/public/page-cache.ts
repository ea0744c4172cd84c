// A link in a class chat brings everyone at once. Each visit still asks the database, so no count is ever
// stale; what is reused is the rendering, for as long as the answer is the same.
import { gzipSync } from 'node:zlib';
import type { Language } from '@bunting/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { renderDocument } from '../documents/html';
import { signupPage } from './pages/signup-page';
import { publicEventOf } from './public-event';

const CACHE_CHARACTERS = 8_000_000;

interface RenderedPage {
  snapshot: string;
  /** Spots start and events end on whole minutes. */
  minute: number;
  html: string;
  gzipped: Buffer;
}

const pages = new LRUCache<string, RenderedPage>({
  maxSize: CACHE_CHARACTERS,
  sizeCalculation: ({ snapshot, html }) => snapshot.length + html.length,
});

export function renderedSignupPage(
  slug: string,
  language: Language,
  snapshot: string,
  now: Date,
): RenderedPage {
  const key = `${language} ${slug}`;
  const minute = Math.floor(now.getTime() / millisecondsInMinute);
  const kept = pages.get(key);
  if (kept?.snapshot === snapshot && kept.minute === minute) return kept;

  const html = renderDocument(signupPage({ slug, language, event: publicEventOf(snapshot, now) }));
  const page = { snapshot, minute, html, gzipped: gzipSync(html) };
  pages.set(key, page);
  return page;
}
