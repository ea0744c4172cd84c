import { countOf } from '@bunting/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button, confirm } from '../../../components';
import { useDevice } from '../../../contexts/DeviceContext';
import { signOut } from '../../../services/auth.service';
import { useSession } from '../../../stores/session.store';
import { countWaitingUploads, dropWaitingUploads } from '../../../stores/uploads.store';

export function SignOutButton(): ReactNode {
  const { media } = useDevice();
  const email = useSession((session) => session.email);

  async function askThenSignOut(): Promise<void> {
    const unsent = countWaitingUploads(email);
    const message =
      unsent > 0
        ? `You will lose ${countOf(unsent, 'file')} still waiting to be uploaded from this device.`
        : "Your group's plans are removed from this device. To get back in, you need a new code by email.";
    if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out', destroys: unsent > 0 })))
      return;
    await dropWaitingUploads(email, media).finally(signOut);
  }

  return <Button variant="secondary" icon={LogOut} label="Sign out" onPress={askThenSignOut} />;
}
