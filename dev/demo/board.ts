import { inviteMember } from '../../server/src/orgs/invitations';
import { removeMember } from '../../server/src/workflows/membership/remove-member';
import type { Demo } from './demo';

/** Someone who has yet to take up their invitation, and someone who has left. */
export async function seedComingsAndGoings({ work, board: { priya } }: Demo): Promise<void> {
  await inviteMember(work, priya, { name: 'Noor Haddad', email: 'noor@example.org', role: 'editor' });
  const former = await inviteMember(work, priya, {
    name: 'Wes Turner',
    email: 'wes@example.org',
    role: 'editor',
  });
  await removeMember(work, priya, former.id);
}
