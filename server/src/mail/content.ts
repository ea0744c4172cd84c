// What an email says, as data. The layouts turn it into HTML and plain text, so the two can't differ.
// Waiting emails are stored in this shape, so a change to it must still read the old one.
import type { Language } from '@bunting/core';
import type { CalendarEntry, CalendarMethod } from '../documents/calendar-file';

export interface EmailLink {
  label: string;
  url: string;
}

export interface EmailColumn {
  label: string;
  lines: string[];
}

export type EmailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'code'; text: string }
  | { type: 'card'; title: string; lines: string[]; links?: EmailLink[] }
  | { type: 'change'; title: string; before: EmailColumn; after: EmailColumn; links?: EmailLink[] }
  | ({ type: 'button' } & EmailLink);

export interface EmailContent {
  /** Shown as the sender, before the server's own address. */
  senderName: string;
  recipientName?: string;
  replyTo?: { name: string; address: string };
  /** Everything else is marked as automatic, so that nobody's out-of-office answers it. */
  writtenByPerson?: boolean;
  language: Language;
  subject: string;
  heading: string;
  blocks: EmailBlock[];
  /** Small print: why this person gets this email. */
  footer?: string;
  /** Each entry becomes an attachment of its own. */
  calendar?: { method: CalendarMethod; entries: CalendarEntry[] };
}
