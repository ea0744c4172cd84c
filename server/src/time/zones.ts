// The only place where instants meet wall clocks. Nothing here depends on the host's own zone.
import { atTime, dayOf, type LocalSpan } from '@bunting/core';
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

export interface Span {
  startsAt: Date;
  endsAt: Date;
}

/** Intl is slow, and a list's rows keep asking about the same few times. Clocks change on whole minutes. */
function rememberedByMinute<Fact extends string | number>(
  lookUp: (time: number, zone: string) => Fact,
): typeof lookUp {
  const facts = new LRUCache<string, Fact>({ max: 10_000 });
  return (time, zone) => {
    const key = `${Math.floor(time / millisecondsInMinute)} ${zone}`;
    const fact = facts.get(key) ?? lookUp(time, zone);
    facts.set(key, fact);
    return fact;
  };
}

const offsetAt = rememberedByMinute((time, zone) => tzOffset(zone, new Date(time)) * millisecondsInMinute);

export function toLocal(instant: Date, zone: string): string {
  return new Date(instant.getTime() + offsetAt(instant.getTime(), zone)).toISOString().slice(0, 16);
}

/** Like PostgreSQL: a skipped time lands after the gap, and a repeated time means its second turn. */
export function toInstant(local: string, zone: string): Date {
  const wallClock = Date.parse(`${local}Z`);
  const offsetAfter = offsetAt(wallClock + millisecondsInDay, zone);
  const isInForce = offsetAt(wallClock - offsetAfter, zone) === offsetAfter;
  return new Date(wallClock - (isInForce ? offsetAfter : offsetAt(wallClock - millisecondsInDay, zone)));
}

export function dayIn(instant: Date, zone: string): string {
  return dayOf(toLocal(instant, zone));
}

export function startOfDay(day: string, zone: string): Date {
  return toInstant(atTime(day, '00:00'), zone);
}

export function toLocalSpan({ startsAt, endsAt }: Span, zone: string): LocalSpan {
  return { startsLocal: toLocal(startsAt, zone), endsLocal: toLocal(endsAt, zone) };
}

/** A span as responses carry it. */
export function presentSpan(span: Span, zone: string): LocalSpan & Record<keyof Span, string> {
  return {
    startsAt: span.startsAt.toISOString(),
    endsAt: span.endsAt.toISOString(),
    ...toLocalSpan(span, zone),
  };
}

const zoneNamers = new Map<string, Intl.DateTimeFormat>();

const nameAt = rememberedByMinute((time, timeZone) => {
  const namer =
    zoneNamers.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  zoneNamers.set(timeZone, namer);
  return namer.formatToParts(time).find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
});

/** "EDT", or "GMT+2" where English has no short name. */
export function zoneName(instant: Date, zone: string): string {
  return nameAt(instant.getTime(), zone);
}
