import {
  countAddresses,
  countOf,
  dayOf,
  formatWhen,
  minutesBetween,
  timeOf,
  titleField,
  type Area,
  type LocalSpan,
  type Signup,
  type Spot,
} from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactNode } from 'react';
import { CheckRow, confirm, FormSheet, TextField, useForm } from '../../../../../components';
import { useChangeJob, useChangeSpot, useDeleteSpots } from '../../../../../services/spots.service';
import { useNow } from '../../../../../utils/use-now';
import { spanOfSpotForm, spotFormSchema } from './spot-form';
import { SpotFields } from './SpotFields';

interface EditSpotSheetProps {
  spot: Spot;
  /** All of its job's shifts on that day, itself among them. */
  shifts: Spot[];
  signups: Signup[];
  areas: Area[];
  onClose: () => void;
}

const formSchema = spotFormSchema.safeExtend({ title: titleField });

export function EditSpotSheet({ spot, shifts, signups, areas, onClose }: EditSpotSheetProps): ReactNode {
  const changeSpot = useChangeSpot(spot.eventId);
  const changeJob = useChangeJob(spot.eventId);
  const deleteSpots = useDeleteSpots(spot.eventId);
  const now = useNow();
  const [isWholeJob, setIsWholeJob] = useState(false);

  const chosen = isWholeJob ? shifts : [spot];
  const ids = chosen.map(({ id }) => id);
  const timing = {
    date: dayOf(spot.startsLocal),
    from: timeOf(spot.startsLocal),
    until: timeOf(spot.endsLocal),
  };
  const signupsOf = (some: Spot[]): Signup[] =>
    signups.filter(({ spotId }) => some.some(({ id }) => id === spotId));
  const liesAhead = ({ endsLocal }: LocalSpan): boolean =>
    addMinutes(spot.endsAt, minutesBetween(spot.endsLocal, endsLocal)).getTime() > now;

  async function confirmRetiming(span: LocalSpan): Promise<boolean> {
    const told = signupsOf([spot]).length;
    if (told === 0 || ![spot, span].some(liesAhead)) return true;
    return confirm({
      title: 'Change the time?',
      message: `${countOf(told, 'volunteer')} will stay signed up, and will be emailed the new time: ${formatWhen(span)}.`,
      confirmLabel: 'Save and tell them',
      cancelLabel: 'Keep editing',
    });
  }

  const form = useForm({
    schema: formSchema,
    startingValues: {
      ...timing,
      title: spot.title,
      areaId: spot.areaId,
      instructions: spot.instructions,
      needed: String(spot.needed),
    },
    async save(_values, changed) {
      const span = Object.keys(timing).some((field) => field in changed)
        ? spanOfSpotForm({ ...timing, ...changed })
        : undefined;
      if (span && !(await confirmRetiming(span))) return;
      if (isWholeJob) await changeJob({ ids, changes: changed });
      await changeSpot({ id: spot.id, changes: { ...changed, ...span } });
      onClose();
    },
  });

  const lost = signupsOf(chosen).length;
  const told = countAddresses(signupsOf(chosen.filter(liesAhead)));
  const removal = {
    label: isWholeJob ? `Delete all ${shifts.length} shifts` : 'Delete spot',
    title: isWholeJob ? `Delete ${spot.title}?` : `Delete ${spot.title}, ${formatWhen(spot)}?`,
    message:
      lost === 0
        ? 'Nobody has signed up for it.'
        : `${countOf(lost, 'signup')} will go with it. ${told > 0 ? countOf(told, 'volunteer') : 'Nobody'} will be emailed.`,
    run: () => deleteSpots(ids),
  };

  return (
    <FormSheet form={form} title="Edit spot" submitLabel="Save" removal={removal} onClose={onClose}>
      {shifts.length > 1 && (
        <CheckRow
          label={`For all ${shifts.length} shifts of this job. Each keeps its own time.`}
          checked={isWholeJob}
          onChange={setIsWholeJob}
        />
      )}
      <TextField form={form} name="title" label="Job" />
      <SpotFields form={form} areas={areas} />
    </FormSheet>
  );
}
