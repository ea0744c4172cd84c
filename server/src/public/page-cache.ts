// A link in a class chat brings everyone at once. Each visit still asks the database, so no count is ever
// stale; what is reused is the rendering, for as long as the answer is the same.
import { gzipSync } from 'node:zlib';
import type { Language } from '@bunting/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { renderDocument } from '../documents/html';
import { signupPage } from './pages/signup-page';
import { publicEventOf } from './public-event';
import { publicEventSchema, type PublicEvent } from './schemas';

const CACHE_CHARACTERS = 8_000_000;

/** The page in one of its languages, or its data. */
type Edition = Language | 'json';

interface RenderedPage {
  snapshot: string;
  /** Spots start and events end on whole minutes. */
  minute: number;
  text: string;
  gzipped: Buffer;
}

const pages = new LRUCache<string, RenderedPage>({
  maxSize: CACHE_CHARACTERS,
  sizeCalculation: ({ snapshot, text }) => snapshot.length + text.length,
});

function render(slug: string, edition: Edition, event: PublicEvent): string {
  if (edition === 'json') return JSON.stringify(publicEventSchema.encode(event));
  return renderDocument(signupPage({ slug, language: edition, event }));
}

export function renderedSignupPage(
  slug: string,
  edition: Edition,
  snapshot: string,
  now: Date,
): RenderedPage {
  const key = `${edition} ${slug}`;
  const minute = Math.floor(now.getTime() / millisecondsInMinute);
  const kept = pages.get(key);
  if (kept?.snapshot === snapshot && kept.minute === minute) return kept;

  const text = render(slug, edition, publicEventOf(snapshot, now));
  const page = { snapshot, minute, text, gzipped: gzipSync(text) };
  pages.set(key, page);
  return page;
}
