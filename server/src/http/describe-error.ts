import { DrizzleQueryError } from 'drizzle-orm';

interface ErrorDescription {
  reason: string;
  code?: string;
  frames?: string[];
}

const EMAIL_ADDRESSES = /[^\s<>"@]{1,64}@[^\s<>"]+/g;

/** What is safe to log of an error. Drizzle's hold the query's parameters, and mail servers quote addresses. */
export function describeError(thrown: unknown): ErrorDescription {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return { reason: 'Unknown error' };
  return {
    reason: error.message.replace(EMAIL_ADDRESSES, '[address]'),
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
  };
}
