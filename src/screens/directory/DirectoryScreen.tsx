import { matchesSearch, type Contact } from '@bunting/core';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import {
  BackHeader,
  Chips,
  EmptyState,
  FloatingAction,
  List,
  Loaded,
  Screen,
  SearchField,
  Stack,
  type Choice,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useContacts } from '../../services/contacts.service';
import { ContactCard } from './components/ContactCard';
import { ContactSheet } from './components/ContactSheet';

type KindFilter = Contact['kind'] | null;

const FILTERS: Choice<KindFilter>[] = [
  { value: null, label: 'All' },
  { value: 'vendor', label: 'Vendors' },
  { value: 'donor', label: 'Donors' },
];

function isMatch({ name, company, email, phone, notes }: Contact, search: string): boolean {
  return matchesSearch(search, [name, company, email, phone, phone.replace(/\D/g, ''), notes]);
}

function NoContacts({ isFirst }: { isFirst: boolean }): ReactNode {
  const { canEdit } = useBoard();
  if (!isFirst)
    return <EmptyState icon={SearchX} title="Nobody matches" hint="Try another word, or look under All." />;
  return (
    <EmptyState
      icon={BookUser}
      title="No vendors or donors yet"
      hint={
        canEdit
          ? "Add the people you buy from and those who give, so that next year's board can find them."
          : 'They show here as soon as your board adds them.'
      }
    />
  );
}

export function DirectoryScreen(): ReactNode {
  const { canEdit } = useBoard();
  const query = useContacts();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<KindFilter>(null);
  const [sheet, setSheet] = useState<{ contact?: Contact }>();

  const toolbar = (
    <Stack gap="sm">
      <SearchField label="Search the directory" value={search} onChange={setSearch} />
      <Chips label="Show" choices={FILTERS} value={kind} onChange={setKind} />
    </Stack>
  );

  return (
    <Screen>
      <BackHeader title="Directory" caption="Vendors and donors" />
      <Loaded queries={[query]}>
        {(contacts) => (
          <List
            items={contacts.filter(
              (contact) => (kind === null || contact.kind === kind) && isMatch(contact, search),
            )}
            keyOf={({ id }) => id}
            renderItem={(contact) => (
              <ContactCard contact={contact} onEdit={canEdit ? () => setSheet({ contact }) : undefined} />
            )}
            refreshes={[query]}
            gap="md"
            header={contacts.length > 0 ? toolbar : undefined}
            empty={<NoContacts isFirst={contacts.length === 0} />}
          />
        )}
      </Loaded>
      {canEdit && <FloatingAction label="New contact" onPress={() => setSheet({})} />}
      {sheet && (
        <ContactSheet
          contact={sheet.contact}
          startingKind={kind ?? 'vendor'}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
