import { countOf, formatWhen, matchesSearch, type Signup, type Spot } from '@bunting/core';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Checkbox,
  confirm,
  EmptyState,
  List,
  ListRow,
  SearchField,
  SelectionBar,
  type Query,
} from '../../../components';
import { useDiscardSignups } from '../../../services/signups.service';
import { useIdSet } from '../../../utils/use-id-set';
import { hasFailedMail } from './mail-status';
import { partyLabel, VolunteerDetails } from './VolunteerDetails';
import { VolunteerMenu } from './VolunteerMenu';

interface RosterProps {
  eventId: string;
  signups: Signup[];
  spots: Spot[];
  refreshes: Query[];
  isSelecting: boolean;
  onDoneSelecting: () => void;
}

export function Roster({
  eventId,
  signups,
  spots,
  refreshes,
  isSelecting,
  onDoneSelecting,
}: RosterProps): ReactNode {
  const discard = useDiscardSignups(eventId);
  const selection = useIdSet();
  const [search, setSearch] = useState('');
  const [managed, setManaged] = useState<Signup>();

  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const managedSpot = managed && spotsById.get(managed.spotId);
  const shown = signups
    .filter(
      ({ name, email, spotId }) =>
        !search || matchesSearch(search, [name, email, spotsById.get(spotId)?.title]),
    )
    .sort((a, b) => Number(hasFailedMail(b)) - Number(hasFailedMail(a)));
  const shownIds = shown.map(({ id }) => id);
  const selectedIds = shownIds.filter((id) => selection.ids.has(id));

  function stopSelecting(): void {
    selection.clear();
    onDoneSelecting();
  }

  async function askAndDiscard(): Promise<void> {
    const counted = countOf(selectedIds.length, 'signup');
    const message = 'Their places open up again. Nobody is emailed, so use this only for junk.';
    if (
      !(await confirm({
        title: `Delete ${counted}?`,
        message,
        confirmLabel: `Delete ${counted}`,
        destroys: true,
      }))
    )
      return;
    await discard(selectedIds);
    stopSelecting();
  }

  function renderSignup(signup: Signup): ReactNode {
    const spot = spotsById.get(signup.spotId);
    const shift = spot && `${spot.title}, ${formatWhen(spot)}`;
    if (!isSelecting) {
      return (
        <Card>
          <VolunteerDetails signup={signup} shift={shift} onManage={setManaged} />
        </Card>
      );
    }
    const isSelected = selection.ids.has(signup.id);
    const select = (): void => selection.set([signup.id], !isSelected);
    const checkbox = (
      <Checkbox meaning="chosen" label={`Select ${signup.name}`} checked={isSelected} onChange={select} />
    );
    return (
      <ListRow
        title={partyLabel(signup)}
        detail={[signup.email, shift].join('\n')}
        control={checkbox}
        onPress={select}
      />
    );
  }

  return (
    <>
      <List
        items={shown}
        keyOf={({ id }) => id}
        renderItem={renderSignup}
        refreshes={refreshes}
        header={
          signups.length > 0 ? (
            <SearchField label="Search volunteers" value={search} onChange={setSearch} />
          ) : undefined
        }
        empty={
          signups.length > 0 ? (
            <EmptyState icon={Users} title="Nobody matches" hint="Search by name, email address or job." />
          ) : (
            <EmptyState
              icon={Users}
              title="Nobody has signed up yet"
              hint="Share the signup link, and volunteers show here as they pick their spots."
            />
          )
        }
      />
      {isSelecting && (
        <SelectionBar count={selectedIds.length} onDone={stopSelecting}>
          <Button variant="link" label="Select all shown" onPress={() => selection.set(shownIds, true)} />
          <Button
            variant="dangerLink"
            label="Delete without email"
            disabled={selectedIds.length === 0}
            onPress={askAndDiscard}
          />
        </SelectionBar>
      )}
      {managed && managedSpot && (
        <VolunteerMenu
          signup={managed}
          spot={managedSpot}
          spots={spots}
          onClose={() => setManaged(undefined)}
        />
      )}
    </>
  );
}
