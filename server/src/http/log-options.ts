// Fastify and its plugins write lines of their own, which quote addresses and whole errors.
import type { FastifyServerOptions } from 'fastify';
import type { Parts } from '../parts';
import { describeError } from './describe-error';

const TOKENS_IN_PATHS = /(?<=\/)[\w-]{32,}/g;

export function logOptions(level: Parts['logLevel']): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      err(error) {
        const { reason, code, frames = [] } = describeError(error);
        return { type: error.name, message: reason, code, stack: frames.join('\n') };
      },
    },
    hooks: {
      // Without a message, pino would take the error's own, as it is.
      logMethod(line, write) {
        const [details, message] = line as unknown[];
        write.apply(this, typeof details === 'object' && !message ? [details, 'Something failed'] : line);
      },
      streamWrite: (line) => line.replace(TOKENS_IN_PATHS, '[token]'),
    },
  };
}
