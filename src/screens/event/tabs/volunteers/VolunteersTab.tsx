import { formatDay, placesLeft, scheduleOf, type Job, type Spot } from '@bunting/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import {
  Chip,
  EmptyState,
  FloatingAction,
  List,
  Loaded,
  Row,
  SectionHeading,
  Stack,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import type { EventTabProps } from '../../../../navigation/types';
import { useAreas } from '../../../../services/areas.service';
import { useSignups } from '../../../../services/signups.service';
import { useSpots } from '../../../../services/spots.service';
import { NO_AREA } from '../plan/plan-rows';
import { Outreach } from './Outreach';
import { AddSpotsSheet } from './spots/AddSpotsSheet';
import { JobCard } from './spots/JobCard';
import { SpotSheet } from './spots/SpotSheet';

type ScheduleRow = { kind: 'day'; key: string } | { kind: 'job'; key: string; job: Job<Spot> };

function rowsOf(spots: Spot[]): ScheduleRow[] {
  return scheduleOf(spots).flatMap(({ day, jobs }): ScheduleRow[] => [
    { kind: 'day', key: day },
    ...jobs.map((job): ScheduleRow => ({ kind: 'job', key: job.shifts[0].id, job })),
  ]);
}

function NoSpots({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { canEdit } = useBoard();
  if (isFiltered)
    return (
      <EmptyState
        icon={CircleCheck}
        title="No spot here needs people"
        hint="Turn off the filter to see them all."
      />
    );
  const hint = canEdit
    ? 'Add the jobs that need helpers, then share one link with parents.'
    : 'They show here as soon as your board adds them.';
  return <EmptyState icon={HandHeart} title="No volunteer spots yet" hint={hint} />;
}

export function VolunteersTab({ event, navigation, route }: EventTabProps<'Volunteers'>): ReactNode {
  const { canEdit } = useBoard();
  const queries = [useSpots(event.id), useSignups(event.id), useAreas(event.id)] as const;
  const [onlyShort, setOnlyShort] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [openSpotId, setOpenSpotId] = useState<string>();

  return (
    <Loaded queries={[...queries]}>
      {(spots, signups, areas) => {
        const area = [...areas, NO_AREA].find(({ id }) => id === route.params?.areaId);
        const shown = spots.filter(
          (spot) =>
            (!onlyShort || placesLeft(spot) > 0) && (!area || (spot.areaId ?? NO_AREA.id) === area.id),
        );
        const openSpot = spots.find(({ id }) => id === openSpotId);
        // The first day's heading carries the filter, so it stays when nothing matches.
        const [firstDay, ...rows] = rowsOf(shown);
        const header = (
          <Stack gap="sm">
            <Outreach event={event} spots={spots} signups={signups} />
            <SectionHeading title={firstDay ? formatDay(firstDay.key) : 'Spots'}>
              <Chip label="Needs people" selected={onlyShort} onPress={() => setOnlyShort(!onlyShort)} />
            </SectionHeading>
            {area && (
              <Row>
                <Chip
                  label={area.name}
                  icon={X}
                  selected
                  onPress={() => navigation.setParams({ areaId: undefined })}
                />
              </Row>
            )}
          </Stack>
        );

        return (
          <>
            <List
              items={rows}
              keyOf={({ key }) => key}
              kindOf={({ kind }) => kind}
              renderItem={(row) =>
                row.kind === 'day' ? (
                  <SectionHeading title={formatDay(row.key)} />
                ) : (
                  <JobCard job={row.job} areas={areas} onOpen={setOpenSpotId} />
                )
              }
              refreshes={[...queries]}
              header={spots.length > 0 ? header : undefined}
              empty={<NoSpots isFiltered={spots.length > 0} />}
            />
            {canEdit && <FloatingAction label="Add spots" onPress={() => setIsAdding(true)} />}
            {isAdding && (
              <AddSpotsSheet
                areaId={area?.id}
                event={event}
                areas={areas}
                onClose={() => setIsAdding(false)}
              />
            )}
            {openSpot && (
              <SpotSheet
                spot={openSpot}
                spots={spots}
                signups={signups}
                areas={areas}
                onClose={() => setOpenSpotId(undefined)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
