import {
  formatWhen,
  joinDetails,
  placesLeft,
  scheduleOf,
  type Area,
  type Signup,
  type Spot,
} from '@bunting/core';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment, useState, type ReactNode } from 'react';
import { Button, Divider, Notice, Sheet, Text } from '../../../../../components';
import { useBoard } from '../../../../../contexts/BoardContext';
import { VolunteerDetails } from '../../../../roster/components/VolunteerDetails';
import { VolunteerMenu } from '../../../../roster/components/VolunteerMenu';
import { VolunteerSheet } from '../../../../roster/components/VolunteerSheet';
import { EditSpotSheet } from './EditSpotSheet';
import { filledLabel } from './JobCard';

interface SpotSheetProps {
  spot: Spot;
  spots: Spot[];
  signups: Signup[];
  areas: Area[];
  onClose: () => void;
}

function shiftsOfJob(spot: Spot, spots: Spot[]): Spot[] {
  const jobs = scheduleOf(spots).flatMap((day) => day.jobs);
  return jobs.find(({ shifts }) => shifts.includes(spot))?.shifts ?? [spot];
}

export function SpotSheet({ spot, spots, signups, areas, onClose }: SpotSheetProps): ReactNode {
  const { canEdit } = useBoard();
  const [sheet, setSheet] = useState<'edit' | 'add'>();
  const [managed, setManaged] = useState<Signup>();
  const volunteers = signups.filter(({ spotId }) => spotId === spot.id);
  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <Sheet title={spot.title} onClose={onClose}>
        <Text color="inkSoft">{joinDetails(formatWhen(spot), filledLabel(spot))}</Text>
        {spot.instructions ? <Text>{spot.instructions}</Text> : null}
        {volunteers.length === 0 && (
          <Notice text="Nobody has signed up for this spot yet. Share the signup link to fill it." />
        )}
        {volunteers.map((signup) => (
          <Fragment key={signup.id}>
            <Divider />
            <VolunteerDetails signup={signup} onManage={setManaged} />
          </Fragment>
        ))}
        {canEdit && placesLeft(spot) > 0 && (
          <Button icon={UserPlus} label="Add a volunteer" onPress={() => setSheet('add')} />
        )}
        {canEdit && (
          <Button variant="soft" icon={Pencil} label="Edit spot" onPress={() => setSheet('edit')} />
        )}
      </Sheet>
      {sheet === 'add' && <VolunteerSheet spot={spot} onClose={closeSheet} />}
      {sheet === 'edit' && (
        <EditSpotSheet
          spot={spot}
          shifts={shiftsOfJob(spot, spots)}
          signups={signups}
          areas={areas}
          onClose={closeSheet}
        />
      )}
      {managed && (
        <VolunteerMenu signup={managed} spot={spot} spots={spots} onClose={() => setManaged(undefined)} />
      )}
    </>
  );
}
