import { MailDev } from 'maildev';
import type { Mailer } from '../../server/src/mail/mailer';
import { LOOPBACK, type Ports } from './addresses';

/** Catches all mail and shows it on a web page. It holds sign-in codes, so it stays on loopback. */
export async function startInbox({ smtp, inbox }: Ports): Promise<MailDev> {
  const maildev = new MailDev({ smtp, ip: LOOPBACK, web: inbox, webIp: LOOPBACK, silent: true });
  await maildev.start();
  return maildev;
}

export function printingCodes(mailer: Mailer): Mailer {
  return {
    send(email) {
      const code = email.content.blocks.find((block) => block.type === 'code');
      if (code) console.log(`Sign-in code for ${email.recipient}: ${code.text}`);
      return mailer.send(email);
    },
    close: () => mailer.close(),
  };
}
