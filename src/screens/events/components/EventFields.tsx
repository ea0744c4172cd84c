import { dateField, daysBetween, plusDays } from '@bunting/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  choicesOf,
  MomentField,
  Pair,
  Row,
  TextField,
  type Form,
} from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { usePeople } from '../../../services/members.service';
import type { EventFormValues } from './event-form';

interface EventFieldsProps {
  form: Form<EventFormValues>;
  /** Stands right under the date and times. */
  children?: ReactNode;
}

/** An event of several days keeps its length when its first day changes. */
function useLastDayFollows({ getValues, setValue }: Form<EventFormValues>, date: string | undefined): void {
  const previous = useRef(date);
  useEffect(() => {
    if (!date) return;
    const lastDay = dateField.safeParse(getValues('lastDay')).data;
    if (lastDay && previous.current)
      setValue('lastDay', plusDays(lastDay, daysBetween(previous.current, date)));
    previous.current = date;
  }, [date, getValues, setValue]);
}

export function EventFields({ form, children }: EventFieldsProps): ReactNode {
  const { org } = useBoard();
  const contacts = usePeople().current.filter(({ status }) => status === 'active');
  const [typedDate, lastDay] = useWatch({ control: form.control, name: ['date', 'lastDay'] });
  const date = dateField.safeParse(typedDate).data;
  useLastDayFollows(form, date);

  return (
    <>
      <TextField form={form} name="title" label="Title" placeholder="Fall Carnival" />
      <MomentField form={form} name="date" label="Date" mode="date" />
      <Pair>
        <MomentField form={form} name="from" label="From" mode="time" />
        <MomentField form={form} name="until" label="Until" mode="time" />
      </Pair>
      {lastDay === null ? (
        <Row>
          <Button
            variant="link"
            label="It ends on a later day"
            onPress={() => form.setValue('lastDay', plusDays(date ?? org.today, 1), { shouldDirty: true })}
          />
        </Row>
      ) : (
        <MomentField form={form} name="lastDay" label="Last day" mode="date" optional />
      )}
      {children}
      <TextField form={form} name="location" label="Location" />
      <TextField
        form={form}
        name="description"
        label="Description"
        kind="paragraphs"
        hint="Parents see this on the signup page."
      />
      <TextField form={form} name="budgetTotalCents" label={`Budget (${org.currency})`} kind="amount" />
      {contacts.length > 1 && (
        <ChoiceField
          form={form}
          name="contactId"
          label="Contact"
          hint="Gets volunteers' replies, and hears of late drop-outs."
          choices={choicesOf(contacts)}
        />
      )}
    </>
  );
}
