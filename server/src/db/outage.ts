import { describeError } from '../http/describe-error';

const SOCKET_ERRORS = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// A failed connection, exhausted resources, a shutdown or a time-out, and a transaction that paused for too long.
const POSTGRES_ERRORS = /^(08|53|57|25P03)/;
// pg gives its own no code. A stopped PostgreSQL takes its Unix socket with it.
const REASONS =
  /^(Connection terminated|timeout exceeded when|timeout expired|Client has encountered|Query read timeout|connect ENOENT)/;

/** Whether the database is out of reach, rather than refusing what it was asked. */
export function isOutage(error: unknown): boolean {
  const { code = '', reason } = describeError(error);
  return SOCKET_ERRORS.test(code) || POSTGRES_ERRORS.test(code) || REASONS.test(reason);
}
