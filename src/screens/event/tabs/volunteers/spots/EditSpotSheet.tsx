import {
  countOf,
  dayOf,
  formatWhen,
  minutesBetween,
  timeOf,
  titleField,
  type Area,
  type LocalSpan,
  type Spot,
} from '@bunting/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { confirm, FormSheet, TextField, useForm } from '../../../../../components';
import { useSpotChanges } from '../../../../../services/spots.service';
import { useNow } from '../../../../../utils/use-now';
import { spanOfSpotForm, spotFormSchema } from './spot-form';
import { SpotFields } from './SpotFields';

interface EditSpotSheetProps {
  spot: Spot;
  volunteerCount: number;
  areas: Area[];
  onClose: () => void;
}

const formSchema = spotFormSchema.safeExtend({ title: titleField });

export function EditSpotSheet({ spot, volunteerCount, areas, onClose }: EditSpotSheetProps): ReactNode {
  const { update, remove } = useSpotChanges(spot.eventId);
  const now = useNow();
  const volunteers = countOf(volunteerCount, 'volunteer');
  const liesAhead = ({ endsLocal }: LocalSpan): boolean =>
    addMinutes(spot.endsAt, minutesBetween(spot.endsLocal, endsLocal)).getTime() > now;

  async function confirmRetiming(span: LocalSpan): Promise<boolean> {
    if (volunteerCount === 0 || ![spot, span].some(liesAhead)) return true;
    return confirm({
      title: 'Change the time?',
      message: `${volunteers} will stay signed up, and will be emailed the new time: ${formatWhen(span)}.`,
      confirmLabel: 'Save and tell them',
      cancelLabel: 'Keep editing',
    });
  }

  const form = useForm({
    schema: formSchema,
    startingValues: {
      title: spot.title,
      areaId: spot.areaId,
      instructions: spot.instructions,
      needed: String(spot.needed),
      date: dayOf(spot.startsLocal),
      from: timeOf(spot.startsLocal),
      until: timeOf(spot.endsLocal),
    },
    async save(values, { date, from, until, ...changes }) {
      const span = (date ?? from ?? until) ? spanOfSpotForm(values) : undefined;
      if (span && !(await confirmRetiming(span))) return;
      await update({ id: spot.id, changes: { ...changes, ...span } });
      onClose();
    },
  });

  const loss = liesAhead(spot)
    ? `${volunteers} will lose this shift, and will be emailed.`
    : `Its ${countOf(volunteerCount, 'signup')} will go too. It is over, so nobody is emailed.`;
  const removal = {
    label: 'Delete spot',
    title: `Delete ${spot.title}, ${formatWhen(spot)}?`,
    message: volunteerCount > 0 ? loss : 'Nobody has signed up for it.',
    run: () => remove(spot.id),
  };

  return (
    <FormSheet form={form} title="Edit spot" submitLabel="Save" removal={removal} onClose={onClose}>
      <TextField form={form} name="title" label="Job" />
      <SpotFields form={form} areas={areas} />
    </FormSheet>
  );
}
