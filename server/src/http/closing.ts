// What Fastify's own close leaves undone. It waits for connections, even idle ones, and not for a request's
// work, which goes on after its client has left.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const IDLE_CHECK_MS = 100;
const STALLED_CLIENT_MS = 15_000;

/** While closing, hangs up on each client once it has its answer, and in the end on those that stall. */
export function hangUpWhenClosing(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('preClose', async () => {
    const timers = [
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS),
      setTimeout(() => server.closeAllConnections(), STALLED_CLIENT_MS),
    ];
    server.once('close', () => timers.forEach(clearTimeout));
  });
}

export interface RequestWork {
  /** For work in a hook. That of handlers is counted already. */
  count: <Result>(work: Result) => Result;
  finished: () => Promise<void>;
}

export function watchRequestWork(app: FastifyInstance): RequestWork {
  const underWay = new Set<Promise<unknown>>();

  function count<Result>(work: Result): Result {
    if (work instanceof Promise) {
      const settled: Promise<unknown> = Promise.allSettled([work]).then(() => underWay.delete(settled));
      underWay.add(settled);
    }
    return work;
  }

  // A handler's work is over once it answers. One that returns its reply never settles if the client leaves
  // in the middle of a download.
  const onAnswer = new WeakMap<FastifyRequest, () => void>();
  app.addHook('onSend', (request, _reply, _payload, done) => {
    onAnswer.get(request)?.();
    done();
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const answered = new Promise<void>((resolve) => onAnswer.set(request, resolve));
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) void count(Promise.race([result, answered]));
      return result;
    };
  });

  return {
    count,
    async finished() {
      while (underWay.size > 0) {
        await Promise.all(underWay);
        // A hook that has just ended is about to start its handler.
        await nextTurn();
      }
    },
  };
}
