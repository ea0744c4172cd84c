import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { amountAsTyped, formatAmount, typedAmountField, typedAmountOrZeroField } from './amounts';

test.for([
  ['12', 1200],
  ['12.5', 1250],
  ['$1,200.50', 120_050],
  ['1,200', 120_000],
  ['12,50', 1250],
  [' $ 7 ', 700],
  ['.99', 99],
  ['0', 0],
  ['1.200,50 €', 120_050],
  ['1 200,5', 120_050],
  // 19.99 * 100 is 1998.9999999999998.
  ['19.99', 1999],
  ['10,000,000.00', LIMITS.amountCents],
])('%j is %i cents', ([typed, cents]) => {
  expect(typedAmountField.parse(typed)).toBe(cents);
});

test.for([
  ['12.345', /at most two decimals/],
  ['abc', /like 12.50/],
  ['', /like 12.50/],
  ['1e3', /like 12.50/],
  ['1,2,3', /like 12.50/],
  ['-5', /can't be negative/],
  ['$-5', /can't be negative/],
  ['10,000,000.01', /at most 10,000,000.00/],
  ['9'.repeat(20), /at most 10,000,000.00/],
  ['9'.repeat(400), /at most 10,000,000.00/],
])('%j gets a message', ([typed, message]) => {
  expect(typedAmountField.safeParse(typed).error.issues[0].message).toMatch(message);
});

test('an empty estimate is nothing to pay', () => {
  expect(typedAmountOrZeroField.parse(' ')).toBe(0);
});

test('any amount reads back from how it is shown and from how it is offered for editing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LIMITS.amountCents }), (cents) => {
      expect(typedAmountField.parse(amountAsTyped(cents))).toBe(cents);
      expect(typedAmountField.parse(formatAmount(cents, 'USD'))).toBe(cents);
    }),
    { numRuns: 2000 },
  );
});

test('a negative amount has a true minus sign', () => {
  expect(formatAmount(-500, 'USD')).toBe('−$5.00');
});
