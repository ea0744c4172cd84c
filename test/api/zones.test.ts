import { plusMinutes } from '@bunting/core';
import fc from 'fast-check';
import { afterEach, expect, vi } from 'vitest';
import { spanAfter, toSpan } from '../../server/src/time/spans';
import { test } from '../support/server-test';

// Each zone with the nights of 2027 on which its clocks change.
const CLOCK_CHANGES = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Auckland': ['2027-04-04', '2027-09-26'],
  'Asia/Kathmandu': ['2027-06-01'],
};

const nights = Object.entries(CLOCK_CHANGES).flatMap(([zone, days]) => days.map((day) => ({ zone, day })));

afterEach(() => vi.unstubAllEnvs());

test.for(['UTC', 'America/Los_Angeles'])(
  'moving by days agrees with PostgreSQL, on a host in %s',
  async (hostZone, { bunting }) => {
    vi.stubEnv('TZ', hostZone);
    const moves = fc.tuple(
      fc.constantFrom(...nights),
      fc.integer({ min: -12, max: 20 }),
      fc.integer({ min: -400, max: 400 }),
    );
    await fc.assert(
      fc.asyncProperty(moves, async ([{ zone, day }, quarterHours, days]) => {
        const startsLocal = plusMinutes(`${day}T00:00`, quarterHours * 15 - days * 24 * 60);
        const span = toSpan({ startsLocal, endsLocal: plusMinutes(startsLocal, 30) }, zone);
        const moved = spanAfter(span, { days, minutes: 0 }, zone);
        const [{ expected }] = await bunting.sql(
          'select (($1::timestamptz at time zone $2) + make_interval(days => $3)) at time zone $2 as expected',
          [span.startsAt.toISOString(), zone, days],
        );
        expect(moved.startsAt).toEqual(expected);
        expect(moved.endsAt > moved.startsAt).toBe(true);
      }),
      { numRuns: 600 },
    );
  },
);
