import { atTime, plusDays, type LocalSpan } from '@bunting/core';
import type { Caller } from '../../server/src/auth/guard';
import type { Work } from '../../server/src/parts';
import { dayIn, toInstant } from '../../server/src/time/zones';

export const DEMO_ZONE = 'America/New_York';

export type DemoBoard = Record<'priya' | 'jordan' | 'alex', Caller>;

/** Days are counted from today, so that the demo is current whenever it is made. */
export class Demo {
  constructor(
    readonly work: Work,
    readonly board: DemoBoard,
  ) {}

  day(fromToday: number): string {
    return plusDays(dayIn(this.work.now, DEMO_ZONE), fromToday);
  }

  span(fromToday: number, from: string, until: string): LocalSpan {
    return { startsLocal: atTime(this.day(fromToday), from), endsLocal: atTime(this.day(fromToday), until) };
  }

  /** For doing something as if it had been done on another day. */
  on(fromToday: number): Work {
    return { ...this.work, now: toInstant(atTime(this.day(fromToday), '10:00'), DEMO_ZONE) };
  }
}
