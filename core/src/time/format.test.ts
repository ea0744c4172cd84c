import { expect, test } from 'vitest';
import { formatDayFrom, formatWhen } from './format';

test.each([
  ['2027-10-23T14:00', '2027-10-23T18:00', { compact: true }, 'Sat, Oct 23 · 2–6 PM'],
  ['2027-10-23T11:30', '2027-10-23T12:00', {}, 'Sat, Oct 23 · 11:30 AM–12:00 PM'],
  ['2027-03-20T23:30', '2027-03-21T00:30', {}, 'Sat, Mar 20 · 11:30 PM – Sun, Mar 21, 12:30 AM'],
  ['2027-10-23T14:00', '2027-10-23T15:00', { language: 'es' }, 'sáb, 23 oct · 2:00–3:00 p.\u00a0m.'],
])('words the span from %s to %s', (startsLocal, endsLocal, style, words) => {
  expect(formatWhen({ startsLocal, endsLocal }, style)).toBe(words);
});

test('names near days, and the year only when it is another', () => {
  const days = ['2027-12-29', '2027-12-30', '2027-12-31', '2028-01-01', '2028-01-02'];
  expect(days.map((day) => formatDayFrom('2027-12-31', day))).toEqual([
    'Dec 29',
    'yesterday',
    'today',
    'tomorrow',
    'Jan 2, 2028',
  ]);
});
