import type { ReactNode } from 'react';
import { Loaded } from '../components';
import { BoardContext } from '../contexts/BoardContext';
import { UploadSender } from '../screens/event/uploads/UploadSender';
import { NotificationCollector } from '../screens/notifications/NotificationCollector';
import { useOrganizations } from '../services/orgs.service';
import { useSession } from '../stores/session.store';

interface BoardGateProps {
  children: ReactNode;
}

/** Holds the signed-in screens back until it is known which organization they show. */
export function BoardGate({ children }: BoardGateProps): ReactNode {
  const organizations = useOrganizations();
  const chosenOrgId = useSession((session) => session.chosenOrgId);

  return (
    <Loaded queries={[organizations]}>
      {(orgs) => {
        const org = orgs.find(({ id }) => id === chosenOrgId) ?? orgs[0];
        return (
          org && (
            <BoardContext key={org.id} value={org}>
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
