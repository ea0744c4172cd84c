import { CALENDAR_ITEM_KINDS, newCalendarItemSchema, type CalendarItem } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, MomentField, TextField, useForm } from '../../../components';
import { useCalendarItemChanges } from '../../../services/calendar.service';
import { useNewId } from '../../../utils/use-new-id';
import { KINDS } from './kinds';

interface CalendarItemSheetProps {
  /** Missing for a new one, which starts on `day`. */
  item?: CalendarItem;
  day: string;
  onSaved: (item: CalendarItem) => void;
  onClose: () => void;
}

const KIND_CHOICES = CALENDAR_ITEM_KINDS.map((value) => ({ value, label: KINDS[value].label }));
const BLANK = { kind: 'board_meeting', title: '', time: null } as const;

export function CalendarItemSheet({ item, day, onSaved, onClose }: CalendarItemSheetProps): ReactNode {
  const id = useNewId();
  const { add, update, remove } = useCalendarItemChanges();
  const { kind, title, date, time } = item ?? { ...BLANK, date: day };
  const form = useForm({
    schema: newCalendarItemSchema,
    startingValues: { kind, title, date, time },
    async save(values, changes) {
      onSaved(await (item ? update({ id: item.id, changes }) : add({ ...values, id })));
      onClose();
    },
  });
  const removal = item && {
    label: 'Delete item',
    title: 'Delete this calendar item?',
    message: `"${item.title}" will be gone from the whole board's calendar.`,
    run: () => remove(item.id),
  };

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit calendar item' : 'New calendar item'}
      submitLabel={item ? 'Save' : 'Add to calendar'}
      removal={removal}
      onClose={onClose}
    >
      <TextField form={form} name="title" label="Title" submits />
      <ChoiceField form={form} name="kind" label="Kind" choices={KIND_CHOICES} />
      <MomentField form={form} name="date" label="Date" mode="date" />
      <MomentField
        form={form}
        name="time"
        label="Time"
        mode="time"
        hint="Leave it empty for a whole day."
        optional
      />
    </FormSheet>
  );
}
