import { countAddresses, countOf, STUCK_MAIL_MINUTES, type Signup } from '@bunting/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../../components';
import { useMailHealth } from '../../../../services/signups.service';
import { hasFailedMail } from '../../../roster/components/mail-status';

interface MailNoticesProps {
  signups: Signup[];
}

export function MailNotices({ signups }: MailNoticesProps): ReactNode {
  const stuck = useMailHealth().data?.stuckEmails ?? 0;
  const unreached = countAddresses(signups.filter(hasFailedMail));
  return (
    <>
      {stuck > 0 && (
        <Notice
          tone="caution"
          text={`${countOf(stuck, 'email has', 'emails have')} been waiting for over ${STUCK_MAIL_MINUTES} minutes. Bunting keeps trying. If this stays, tell whoever runs your server.`}
        />
      )}
      {unreached > 0 && (
        <Notice
          tone="caution"
          text={`Email didn't reach ${countOf(unreached, 'volunteer')}. Open the roster to correct the address or send it again.`}
        />
      )}
    </>
  );
}
