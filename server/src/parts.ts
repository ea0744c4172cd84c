// What an entry point hands to the server, and what the server hands to each piece of work.
import type { NotificationType } from '@bunting/core';
import type { Database, Queries } from './db/database';
import type { FileStore } from './storage/file-store';
import type { Mailer } from './mail/mailer';
import type { Clock } from './time/clock';

export interface Parts {
  db: Database;
  mailer: Mailer;
  push: PushGateway;
  fileStore: FileStore;
  clock: Clock;
  /** Without a closing slash. Every link is built from it. */
  publicUrl: string;
  founderEmails: string[] | '*';
  /** Proxies whose X-Forwarded-For counts. */
  trustedProxies: string[];
  /** Where the web app runs, when this server is not the one that serves it. */
  appOrigins: string[];
  logLevel: 'info' | 'warn' | 'error' | 'silent';
}

/** One transaction. What it writes, mails and pushes happens together or not at all. */
export interface Work extends Pick<Parts, 'push' | 'fileStore' | 'publicUrl'> {
  tx: Queries;
  now: Date;
  /** For what can't be rolled back, such as taking a file off the disk. */
  afterCommit(action: () => void | Promise<void>): void;
  wakeMailSender: () => void;
}

export type Transact = <Result>(job: (work: Work) => Promise<Result>) => Promise<Result>;

/** Asks the database what is due and does it. Running it twice, or in two processes, does nothing more. */
export type Sweep = (transact: Transact) => Promise<void>;

export interface Push {
  memberId: string;
  title: string;
  body: string;
  /** What a tap opens: the task, shopping item or event with this id. */
  ref: { type: NotificationType; id: string; eventId: string; subject: 'task' | 'shopping_item' | 'event' };
}

export interface PushGateway {
  register(work: Work, memberId: string): Promise<void>;
  /** Takes a list, so that telling a whole board costs one statement. */
  send(work: Work, pushes: Push[]): Promise<void>;
}

declare module 'fastify' {
  interface FastifyInstance {
    parts: Parts;
    transact: Transact;
  }
}
