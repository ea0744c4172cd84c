import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Loaded, showToast } from '../components';
import { BoardContext } from '../contexts/BoardContext';
import { UploadSender } from '../screens/event/uploads/UploadSender';
import { NotificationCollector } from '../screens/notifications/NotificationCollector';
import { forgetLostBoards } from '../services/cache/forget-lost-boards';
import { useOrganizations } from '../services/orgs.service';
import { useSession } from '../stores/session.store';

interface BoardGateProps {
  children: ReactNode;
}

/** Holds the signed-in screens back until it is known which organization they show. */
export function BoardGate({ children }: BoardGateProps): ReactNode {
  const organizations = useOrganizations();
  const chosenOrgId = useSession((session) => session.chosenOrgId);
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  useEffect(() => {
    if (!organizations.data || !forgetLostBoards(queryClient, organizations.data)) return;
    navigation.reset({ routes: [{ name: 'Home' }] });
    showToast('You are no longer a member of one of your groups.');
  }, [organizations.data, queryClient, navigation]);

  return (
    <Loaded queries={[organizations]}>
      {(orgs) => {
        const org = orgs.find(({ id }) => id === chosenOrgId) ?? orgs[0];
        return (
          org && (
            <BoardContext value={org}>
              {children}
              <NotificationCollector />
              <UploadSender />
            </BoardContext>
          )
        );
      }}
    </Loaded>
  );
}
