import { can, ROLE_DESCRIPTIONS, type Member } from '@bunting/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  BackHeader,
  FloatingAction,
  List,
  ListRow,
  Loaded,
  Screen,
  SectionHeading,
  Tag,
  Text,
  useIsCramped,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useMembers } from '../../services/members.service';
import { InviteSheet } from './components/InviteSheet';
import { MemberSheet } from './components/MemberSheet';

const SECTIONS = [
  { status: 'active', heading: 'On the board' },
  { status: 'invited', heading: 'Invited, not signed in yet' },
  { status: 'removed', heading: 'Former members' },
] as const;

/** Each section's heading, followed by its members. */
function rowsOf(members: Member[]): (string | Member)[] {
  return SECTIONS.flatMap(({ status, heading }) => {
    const section = members.filter((member) => member.status === status);
    return section.length > 0 ? [heading, ...section] : [];
  });
}

interface MemberRowProps {
  member: Member;
  onPress: (() => void) | undefined;
}

function MemberRow({ member: { id, name, email, role, status }, onPress }: MemberRowProps): ReactNode {
  const { me } = useBoard();
  const isCramped = useIsCramped();
  const isFormer = status === 'removed';
  const roleTag = <Tag label={ROLE_DESCRIPTIONS[role].label} tone={role === 'admin' ? 'action' : 'plain'} />;
  return (
    <ListRow
      title={id === me.id ? `${name} (you)` : name}
      detail={name === email ? undefined : email}
      leading={<Avatar name={name} size={40} />}
      tags={
        isFormer ? (
          <Text variant="chip" color="actionInk">
            Invite again
          </Text>
        ) : (
          isCramped && roleTag
        )
      }
      trailing={!isFormer && !isCramped && roleTag}
      onPress={onPress}
    />
  );
}

export function MembersScreen(): ReactNode {
  const { org, me } = useBoard();
  const query = useMembers();
  const [opened, setOpened] = useState<Member>();
  const [isInviting, setIsInviting] = useState(false);
  const canManage = can(me, 'manageGroup');
  const close = (): void => setOpened(undefined);

  return (
    <Screen>
      <BackHeader title="Members" caption={org.name} />
      <Loaded queries={[query]}>
        {(members) => (
          <List
            items={rowsOf(members.filter(({ status }) => canManage || status !== 'removed'))}
            keyOf={(row) => (typeof row === 'string' ? row : row.id)}
            kindOf={(row) => typeof row}
            renderItem={(row) =>
              typeof row === 'string' ? (
                <SectionHeading title={row} />
              ) : (
                <MemberRow member={row} onPress={canManage ? () => setOpened(row) : undefined} />
              )
            }
            refreshes={[query]}
          />
        )}
      </Loaded>
      {canManage && (
        <FloatingAction icon={UserPlus} label="Invite a member" onPress={() => setIsInviting(true)} />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {opened?.status === 'removed' ? (
        <InviteSheet former={opened} onClose={close} />
      ) : (
        opened && <MemberSheet member={opened} onClose={close} />
      )}
    </Screen>
  );
}
