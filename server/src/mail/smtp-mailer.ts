import nodemailer from 'nodemailer';
import type { Mailer } from './mailer';
import { emailAsText } from './text-layout';

export function createSmtpMailer(url: string, fromAddress: string): Mailer {
  const transport = nodemailer.createTransport({ url, pool: true });
  return {
    async send({ id, recipient, content }) {
      await transport.sendMail({
        messageId: `<${id}@${fromAddress.split('@')[1]}>`,
        from: { name: content.senderName, address: fromAddress },
        to: { name: content.recipientName ?? '', address: recipient },
        replyTo: content.replyTo,
        subject: content.subject,
        text: emailAsText(content),
      });
    },
    close: () => transport.close(),
  };
}
