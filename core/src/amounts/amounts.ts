import { z } from 'zod';
import { LIMITS } from '../limits';

const formatters = new Map<string, Intl.NumberFormat>();

/** "$1,200.50", or "−$5.00" with a true minus sign. */
export function formatAmount(cents: number, currency: string): string {
  let formatter = formatters.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency, maximumFractionDigits: 2 });
    formatters.set(currency, formatter);
  }
  return formatter.format(cents / 100).replace('-', '−');
}

/** What an amount field starts with when a stored amount is edited. */
export function amountAsTyped(cents: number): string {
  return (cents / 100).toFixed(2);
}

const NEGATIVE = "An amount can't be negative.";

export const centsField = z
  .int('Give the amount in whole cents.')
  .min(0, NEGATIVE)
  .max(
    LIMITS.amountCents,
    `An amount can be at most ${(LIMITS.amountCents / 100).toLocaleString('en-US')}.00.`,
  );

// Each captures the whole part and the cents. "12.345" matches none: it could be 12 or 12,345.
const SPELLINGS = [
  /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/, // 12   12.5   12,50   .99
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200   1,200.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 200,50   1'200.50
];

function readCents(text: string): number | undefined {
  const digits = text.replace(/^[$€£¥₹]|[$€£¥₹]$/, '').trim();
  const match = SPELLINGS.map((spelling) => spelling.exec(digits)).find(Boolean);
  if (!match) return undefined;
  const [, whole = '', cents = ''] = match;
  // However many digits there are, the answer must be "too large", and not "no whole number".
  return Math.min(Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0')), Number.MAX_SAFE_INTEGER);
}

/** An amount as people type it, read into cents. */
export const typedAmountField = z
  .string()
  .trim()
  .transform((text, context) => {
    const cents = readCents(text);
    if (cents !== undefined) return cents;
    context.addIssue(
      /^.?[-−]/.test(text) ? NEGATIVE : 'Enter an amount like 12.50, with at most two decimals.',
    );
    return z.NEVER;
  })
  .pipe(centsField);

/** The same, where an empty field means nothing to pay. */
export const typedAmountOrZeroField = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(typedAmountField);
