import nodemailer from 'nodemailer';
import { calendarFile, calendarMime } from '../documents/calendar-file';
import { emailAsHtml } from './html-layout';
import type { Mailer } from './mailer';
import { isRefusedForGood } from './smtp-refusal';
import { emailAsText } from './text-layout';

export const SMTP_CONNECTIONS = 5;

export function createSmtpMailer(url: string, fromAddress: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    // The outbox does the retrying, and holds a database connection while it waits for an answer.
    maxRequeues: 0,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ id, recipient, content }) {
      const { calendar } = content;
      try {
        await transport.sendMail({
          messageId: `<${id}@${fromAddress.split('@')[1]}>`,
          from: { name: content.senderName, address: fromAddress },
          to: { name: content.recipientName ?? '', address: recipient },
          replyTo: content.replyTo,
          subject: content.subject,
          headers: content.writtenByPerson ? {} : { 'Auto-Submitted': 'auto-generated' },
          text: emailAsText(content),
          html: emailAsHtml(content),
          attachments: calendar?.entries.map((entry, index) => ({
            filename: `invite-${index + 1}.ics`,
            contentType: calendarMime(calendar.method),
            content: calendarFile(calendar.method, [entry]),
          })),
        });
        return 'sent';
      } catch (error) {
        if (isRefusedForGood(error, recipient)) return 'refused';
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
