import { can, groupNameSchema, joinDetails, memberNameSchema, ROLE_DESCRIPTIONS } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import School from 'lucide-react-native/icons/school';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import {
  Icon,
  ListRow,
  PickerSheet,
  Screen,
  ScrollPage,
  SectionHeading,
  Stack,
  TabHeader,
  Text,
  type Glyph,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useMemberChanges, useMembers } from '../../services/members.service';
import { useOrganizations, useRenameGroup } from '../../services/orgs.service';
import { chooseBoard, useSession } from '../../stores/session.store';
import { NotificationBell } from '../notifications/NotificationBell';
import { NameSheet } from './components/NameSheet';
import { SignOutButton } from './components/SignOutButton';

interface EntryProps {
  icon: Glyph;
  title: string;
  detail: string;
  onPress: () => void;
}

function Entry({ icon, ...row }: EntryProps): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<Icon glyph={icon} color="actionInk" />}
      trailing={<Icon glyph={ChevronRight} color="inkFaint" />}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { org, me } = useBoard();
  const { navigate } = useNavigation();
  const email = useSession((session) => session.email);
  const members = useMembers();
  const organizations = useOrganizations();
  const { update } = useMemberChanges();
  const renameGroup = useRenameGroup();
  const [sheet, setSheet] = useState<'myName' | 'groupName' | 'switch'>();
  const closeSheet = (): void => setSheet(undefined);

  const myName = members.data?.find(({ id }) => id === me.id)?.name;
  const otherGroups = organizations.data?.filter(({ id }) => id !== org.id) ?? [];

  function switchTo(orgId: string): void {
    closeSheet();
    chooseBoard(orgId);
    navigate('Home', { screen: 'Events' });
  }

  return (
    <Screen>
      <TabHeader title="More" caption={org.name}>
        <NotificationBell />
      </TabHeader>
      <ScrollPage refreshes={[members, organizations]}>
        <Stack gap="sm">
          <SectionHeading title="Your group" />
          <Entry
            icon={Users}
            title="Members"
            detail="Who is on the board, and their roles"
            onPress={() => navigate('Members')}
          />
          <Entry
            icon={BookUser}
            title="Directory"
            detail="Vendors and donors"
            onPress={() => navigate('Directory')}
          />
          {can(me, 'manageGroup') && (
            <Entry icon={School} title="Group name" detail={org.name} onPress={() => setSheet('groupName')} />
          )}
          {otherGroups.length > 0 && (
            <Entry
              icon={ArrowLeftRight}
              title="Switch group"
              detail={joinDetails(...otherGroups.map(({ name }) => name))}
              onPress={() => setSheet('switch')}
            />
          )}
        </Stack>
        <Stack gap="sm">
          <SectionHeading title="You" />
          {myName !== undefined && (
            <Entry icon={UserPen} title="Your name" detail={myName} onPress={() => setSheet('myName')} />
          )}
          <Entry
            icon={Bell}
            title="Notification settings"
            detail="What you hear about, and how"
            onPress={() => navigate('NotificationSettings')}
          />
        </Stack>
        <SignOutButton />
        <Text variant="detail" centered>
          {joinDetails(`Signed in as ${email}`, ROLE_DESCRIPTIONS[me.role].label)}
        </Text>
      </ScrollPage>

      {sheet === 'myName' && myName !== undefined && (
        <NameSheet
          title="Your name"
          hint="The board sees it, and so do the volunteers of events that you are the contact for."
          name={myName}
          schema={memberNameSchema}
          rename={(name) => update({ id: me.id, changes: { name } })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'groupName' && (
        <NameSheet
          title="Group name"
          hint="Parents see it on signup pages and in emails."
          name={org.name}
          schema={groupNameSchema}
          rename={renameGroup}
          onClose={closeSheet}
        />
      )}
      {sheet === 'switch' && (
        <PickerSheet
          title="Switch group"
          choices={otherGroups.map(({ id, name, role }) => ({
            value: id,
            label: name,
            detail: ROLE_DESCRIPTIONS[role].label,
          }))}
          onChoose={switchTo}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
