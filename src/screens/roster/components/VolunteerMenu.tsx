import { countOf, formatWhen, joinDetails, placesLeft, type Signup, type Spot } from '@bunting/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { attempt, confirm, MenuSheet, PickerSheet, showToast } from '../../../components';
import { useResendConfirmation, useSignupChanges } from '../../../services/signups.service';
import { useNow } from '../../../utils/use-now';
import { VolunteerSheet } from './VolunteerSheet';

interface VolunteerMenuProps {
  signup: Signup;
  spot: Spot;
  spots: Spot[];
  onClose: () => void;
}

export function VolunteerMenu({ signup, spot, spots, onClose }: VolunteerMenuProps): ReactNode {
  const { update, remove } = useSignupChanges(spot.eventId);
  const resend = useResendConfirmation(spot.eventId);
  const now = useNow();
  const [sheet, setSheet] = useState<'edit' | 'move'>();
  const { id, name, email } = signup;
  const liesAhead = Date.parse(spot.endsAt) > now;
  const destinations = spots.filter(
    (other) => other.id !== spot.id && placesLeft(other) >= signup.places && Date.parse(other.endsAt) > now,
  );

  async function move(spotId: string): Promise<void> {
    await update({ id, changes: { spotId } });
    onClose();
    showToast(`${name} was moved, and will be emailed.`);
  }

  async function askAndRemove(): Promise<void> {
    const mail = liesAhead ? 'They will be emailed.' : 'It is over, so they get no email.';
    const message = `This takes them off ${spot.title}, ${formatWhen(spot)}. ${mail}`;
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destroys: true }))
      await remove(id);
  }

  if (sheet === 'edit') return <VolunteerSheet spot={spot} signup={signup} onClose={onClose} />;
  if (sheet === 'move') {
    const choices = destinations.map((other) => ({
      value: other.id,
      label: other.title,
      detail: joinDetails(formatWhen(other), `${countOf(placesLeft(other), 'place')} left`),
    }));
    return (
      <PickerSheet
        title={`Move ${name} to`}
        choices={choices}
        onChoose={(spotId) => attempt(() => move(spotId))}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        { label: 'Correct address or details', icon: Pencil, leadsOn: true, onPress: () => setSheet('edit') },
        destinations.length > 0 && {
          label: 'Move to another spot',
          icon: ArrowRightLeft,
          leadsOn: true,
          onPress: () => setSheet('move'),
        },
        liesAhead && {
          label: 'Send the confirmation again',
          icon: Send,
          onPress: () => resend(id).then(() => showToast(`On its way to ${email}.`)),
        },
        { label: 'Remove from this spot', icon: UserMinus, destroys: true, onPress: askAndRemove },
      ]}
    />
  );
}
