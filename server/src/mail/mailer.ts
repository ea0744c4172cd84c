import type { EmailContent } from './content';

export interface OutgoingEmail {
  /** The same on every attempt, so that an inbox can drop a repeat. */
  id: string;
  recipient: string;
  content: EmailContent;
}

export interface Mailer {
  /** Resolves once the mail server has taken the email. */
  send(email: OutgoingEmail): Promise<void>;
  close(): void;
}
