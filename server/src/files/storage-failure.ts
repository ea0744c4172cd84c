import type { FastifyRequest } from 'fastify';
import { describeError } from '../http/describe-error';
import { Refusal } from '../http/refusal';

/** Logs what the disk said, and gives the answer for the member. */
export function storageFailure(request: FastifyRequest, error: unknown): Refusal {
  request.log.error(describeError(error), 'File storage failed');
  return new Refusal(
    503,
    'storage_unavailable',
    "The server's file storage isn't working. Please tell whoever runs your Bunting server.",
  );
}
