import { formatWhen, PARTY_SIZES, volunteerSchema, type Signup, type Spot } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, Notice, TextField, useForm } from '../../../components';
import { useSignupChanges, useSignups } from '../../../services/signups.service';
import { useNewId } from '../../../utils/use-new-id';

interface VolunteerSheetProps {
  spot: Spot;
  /** Missing for someone who is being added. */
  signup?: Signup;
  onClose: () => void;
}

const BLANK = { name: '', email: '', phone: '', comment: '', places: 1, language: 'en' } as const;
const PARTIES = PARTY_SIZES.map((size) => ({ value: size, label: String(size) }));
const LANGUAGE_CHOICES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Spanish' },
];

export function VolunteerSheet({ spot, signup, onClose }: VolunteerSheetProps): ReactNode {
  const id = useNewId();
  const { add, update } = useSignupChanges(spot.eventId);
  const { name, email, phone, comment, places, language } = signup ?? BLANK;
  const bookedTogether = (useSignups(spot.eventId).data ?? []).filter(
    (other) => other.submissionId === signup?.submissionId,
  ).length;
  const form = useForm({
    schema: volunteerSchema,
    startingValues: { name, email, phone: phone ?? '', comment: comment ?? '', places, language },
    save: (volunteer, changes) =>
      (signup ? update({ id: signup.id, changes }) : add({ ...volunteer, id, spotId: spot.id })).then(
        onClose,
      ),
  });

  return (
    <FormSheet
      form={form}
      title={signup ? 'Edit volunteer' : 'Add a volunteer'}
      submitLabel={signup ? 'Save' : 'Add and email them'}
      onClose={onClose}
    >
      <Notice text={`${spot.title}, ${formatWhen(spot)}`} />
      {bookedTogether > 1 && (
        <Notice
          tone="caution"
          text={`${name} booked ${bookedTogether} shifts together, and a new name or address holds for all of them. To give this shift to someone else, remove ${name} and add them.`}
        />
      )}
      <TextField form={form} name="name" label="Name" kind="name" />
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        hint={signup && 'A corrected address gets a new confirmation, and the old links stop working.'}
      />
      <TextField form={form} name="phone" label="Phone (optional)" kind="phone" />
      <TextField form={form} name="comment" label="Comment (optional)" />
      <ChoiceField form={form} name="places" label="People coming" choices={PARTIES} />
      <ChoiceField form={form} name="language" label="Write to them in" choices={LANGUAGE_CHOICES} />
    </FormSheet>
  );
}
