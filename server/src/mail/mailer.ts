import type { EmailContent } from './content';

export interface OutgoingEmail {
  /** The same on every attempt, so that an inbox can drop a repeat. */
  id: string;
  recipient: string;
  content: EmailContent;
}

export interface Mailer {
  /** 'refused' is final. A failure that may pass is thrown, and the email is tried again. */
  send(email: OutgoingEmail): Promise<'sent' | 'refused'>;
  close(): void;
}
