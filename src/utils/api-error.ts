import type { ErrorBody } from '@bunting/core';

/** A failed call, with a message that is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** Missing when no answer came. */
  readonly status: number | undefined;

  constructor({ code, message, fields = {} }: ErrorBody, status?: number) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

/** Whether the server heard the call and said no, so that trying again would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : "That didn't work. Please try again.";
}
