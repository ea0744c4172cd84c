import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { describeError } from '../http/describe-error';
import type { Sweep, Transact, Work } from '../parts';

export interface ScheduledSweep {
  run: Sweep;
  everySeconds: number;
}

interface Sweeper {
  start: () => void;
  /** Resolves when the transactions under way have finished. What is still due waits for the next sweep. */
  stop: () => Promise<void>;
  runAll: () => Promise<void>;
}

/** Gives each job that is found a transaction of its own, so that one's failure costs the others nothing. */
export async function sweepEach<Job>(
  transact: Transact,
  findJobs: (work: Work) => Promise<Iterable<Job>>,
  handle: (work: Work, job: Job) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const job of await transact(findJobs)) {
    await transact((work) => handle(work, job)).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures);
}

export function createSweeper(sweeps: ScheduledSweep[], transact: Transact, log: FastifyBaseLogger): Sweeper {
  const stopping = new AbortController();
  let loops: Promise<void>[] = [];

  const unlessStopping: Transact = async (job) => {
    stopping.signal.throwIfAborted();
    return transact(job);
  };

  async function repeat({ run, everySeconds }: ScheduledSweep): Promise<void> {
    while (!stopping.signal.aborted) {
      await run(unlessStopping).catch((error: unknown) => {
        if (!stopping.signal.aborted) log.error(describeError(error), `${run.name} failed`);
      });
      await sleep(everySeconds * 1000, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  return {
    start() {
      loops = sweeps.map(repeat);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
    async runAll() {
      for (const { run } of sweeps) await run(transact);
    },
  };
}
