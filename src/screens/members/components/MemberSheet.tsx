import { isLastAdmin, memberChangesSchema, type Member } from '@bunting/core';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button, ContactLink, FormSheet, Notice, showToast, TextField, useForm } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { resendInvitation, useMemberChanges, usePeople } from '../../../services/members.service';
import { RoleField } from './RoleField';

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { id, name, email, role, status } = member;
  const { org, me } = useBoard();
  const mustStay = isLastAdmin(member, usePeople().current);
  const { update, remove } = useMemberChanges();
  const form = useForm({
    schema: memberChangesSchema,
    startingValues: { name, role },
    save: (_member, changes) => update({ id, changes }).then(onClose),
  });

  const question =
    id === me.id
      ? {
          label: 'Leave group',
          title: `Leave ${org.name}?`,
          message: 'You lose access at once, and your open tasks and shopping items become unassigned.',
        }
      : {
          label: 'Remove member',
          title: `Remove ${name}?`,
          message:
            'They lose access at once, and their open tasks and shopping items become unassigned. Their name stays on what they did and paid.',
        };
  const removal = mustStay ? undefined : { ...question, run: () => remove(id) };

  async function resend(): Promise<void> {
    await resendInvitation(member);
    showToast(`Invitation sent again to ${email}`);
  }

  return (
    <FormSheet form={form} title="Edit member" submitLabel="Save" removal={removal} onClose={onClose}>
      <ContactLink kind="email" value={email} />
      <TextField form={form} name="name" label="Name" kind="name" submits />
      {mustStay ? (
        <Notice text="You are the only admin who has signed in. To step down or leave, make someone else an admin first." />
      ) : (
        <RoleField form={form} name="role" />
      )}
      {status === 'invited' && (
        <Button variant="soft" icon={Send} label="Resend invitation" onPress={resend} />
      )}
    </FormSheet>
  );
}
