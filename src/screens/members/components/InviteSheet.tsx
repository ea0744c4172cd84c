import { invitationSchema, type Member } from '@bunting/core';
import type { ReactNode } from 'react';
import { FormSheet, showToast, TextField, useForm } from '../../../components';
import { useMemberChanges } from '../../../services/members.service';
import { useNewId } from '../../../utils/use-new-id';
import { RoleField } from './RoleField';

interface InviteSheetProps {
  /** Someone who was removed, to invite again. */
  former?: Member;
  onClose: () => void;
}

export function InviteSheet({ former, onClose }: InviteSheetProps): ReactNode {
  const { add } = useMemberChanges();
  const id = useNewId();
  const form = useForm({
    schema: invitationSchema,
    startingValues: { name: former?.name ?? '', email: former?.email ?? '', role: former?.role ?? 'viewer' },
    async save(invitation) {
      await add({ ...invitation, id });
      onClose();
      showToast(`Invitation sent to ${invitation.email}`);
    },
  });

  return (
    <FormSheet
      form={form}
      title={former ? 'Invite again' : 'Invite a member'}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <TextField form={form} name="email" label="Email" kind="email" hint="They sign in with this address." />
      <TextField form={form} name="name" label="Name (optional)" kind="name" />
      <RoleField form={form} name="role" />
    </FormSheet>
  );
}
