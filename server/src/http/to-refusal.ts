// Turns whatever a request threw into an answer that is safe and fit to show.
import { LIMITS } from '@bunting/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { describeError } from './describe-error';
import { notFound, Refusal } from './refusal';

function invalidInput({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return notFound('record');
  const fields = new Map<string, string>();
  for (const { instancePath, message = 'This is not valid.' } of validation) {
    const field = instancePath.split('/')[1];
    if (field && !fields.has(field)) fields.set(field, message);
  }
  const [message = 'Send the details as a JSON object.'] = fields.values();
  return new Refusal(400, 'invalid', message, Object.fromEntries(fields));
}

export function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(413, 'too_large', `A request's body can be at most ${LIMITS.bodyBytes / 1024} KiB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', "We couldn't read this request.");
  }

  // The route's pattern, since the address itself may hold a token.
  request.log.error({ ...describeError(error), route: request.routeOptions.url }, 'A request failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', "Bunting can't reach its database. Please try again in a minute.")
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}
