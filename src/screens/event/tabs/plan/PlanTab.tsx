import type { ReactNode } from 'react';
import { Loaded } from '../../../../components';
import type { EventTabProps } from '../../../../navigation/types';
import { useAreas } from '../../../../services/areas.service';
import { useMembers } from '../../../../services/members.service';
import { useSpots } from '../../../../services/spots.service';
import { useTasks } from '../../../../services/tasks.service';
import { Plan } from './Plan';

export function PlanTab({ event, navigation, route }: EventTabProps<'Plan'>): ReactNode {
  const queries = [useAreas(event.id), useTasks(event.id), useSpots(event.id), useMembers()] as const;
  return (
    <Loaded queries={[...queries]}>
      {(areas, tasks, spots) => (
        <Plan
          event={event}
          areas={areas}
          tasks={tasks}
          spots={spots}
          refreshes={[...queries]}
          linkedTaskId={route.params?.taskId}
          onLeaveLinkedTask={() => navigation.setParams({ taskId: undefined })}
          onOpenSpots={(areaId) => navigation.navigate('Volunteers', { areaId })}
        />
      )}
    </Loaded>
  );
}
