// What an email says, as data. The layout turns it into HTML and plain text, so the two can't differ.
import type { Language } from '@bunting/core';

export interface EmailLink {
  label: string;
  url: string;
}

export type EmailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'code'; text: string }
  | { type: 'card'; title: string; lines: string[]; links?: EmailLink[] }
  | ({ type: 'button' } & EmailLink);

export interface EmailContent {
  /** Shown as the sender, before the server's own address. */
  senderName: string;
  recipientName?: string;
  replyTo?: { name: string; address: string };
  language: Language;
  subject: string;
  heading: string;
  blocks: EmailBlock[];
  /** Small print: why this person gets this email. */
  footer?: string;
}
