import { expect, test } from 'vitest';
import { moveBetween, suggestRepeatDay } from './move';
import { formatShare, progressOf } from './progress';

const span = (startsLocal, endsLocal) => ({ startsLocal, endsLocal });
const SATURDAY = span('2027-10-30T14:00', '2027-10-30T18:00');

test.each([
  [span('2027-11-06T14:00', '2027-11-06T18:00'), { days: 7, minutes: 0 }],
  [span('2027-10-29T12:30', '2027-10-29T16:30'), { days: -1, minutes: -90 }],
  [span('2027-10-30T15:00', '2027-10-30T18:00'), { days: 0, minutes: 0 }],
])('spots follow the time of day only when start and end move alike: %o', (after, move) => {
  expect(moveBetween(SATURDAY, after)).toEqual(move);
});

test('suggests the same weekday near the next anniversary', () => {
  expect(suggestRepeatDay('2027-10-30', '2027-11-01')).toBe('2028-10-28');
  expect(suggestRepeatDay('2024-10-26', '2027-09-01')).toBe('2027-10-30');
});

test('a ring with nothing to count has no share, and the budget may pass 100%', () => {
  const tally = {
    tasks: 4,
    tasksDone: 1,
    placesNeeded: 0,
    placesFilled: 0,
    items: 0,
    itemsBought: 0,
    spentCents: 150,
  };
  expect(progressOf(tally, 100)).toEqual({ tasks: 0.25, spots: null, shopping: null, budget: 1.5 });
  expect(progressOf(tally, 0).budget).toBeNull();
});

test('0% and 100% are kept for none and all', () => {
  expect([0, 0.001, 0.584, 0.999, 1, 1.2].map(formatShare)).toEqual([
    '0%',
    '1%',
    '58%',
    '99%',
    '100%',
    '120%',
  ]);
});
