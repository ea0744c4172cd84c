// For someone on two boards, an email's link or a banner may lead into the one that is not in view.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useEvent } from '../services/events.service';
import { chooseBoard } from '../stores/session.store';
import { RestsOutOfView } from './RestsOutOfView';

export function useFollowBoard(orgId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (orgId) chooseBoard(orgId);
    }, [orgId]),
  );
}

interface EventLayoutProps {
  route: { params: { eventId: string } };
  children: ReactNode;
}

function OnBoardOfEvent({ route, children }: EventLayoutProps): ReactNode {
  useFollowBoard(useEvent(route.params.eventId).data?.orgId);
  return children;
}

/** The `layout` of a screen that shows one event. */
export function onBoardOfEvent({ route, children }: EventLayoutProps): ReactElement {
  return (
    <RestsOutOfView>
      <OnBoardOfEvent route={route}>{children}</OnBoardOfEvent>
    </RestsOutOfView>
  );
}
