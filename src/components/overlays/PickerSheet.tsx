import { matchesSearch } from '@bunting/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Choice } from '../controls/Chips';
import { SearchField } from '../controls/SearchField';
import { Divider } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Stack } from '../layout/Stack';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  choices: (Choice<string> & { detail?: string })[];
  onChoose: (value: string) => void;
  onClose: () => void;
}

const SEARCHABLE_FROM = 8;
const MOST_SHOWN = 40;

function Matches({ choices, onChoose }: PickerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const matches = choices.filter(({ label, detail }) => matchesSearch(search, [label, detail]));
  return (
    <>
      {choices.length >= SEARCHABLE_FROM && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      <Stack>
        {matches.slice(0, MOST_SHOWN).map(({ value, label, detail }, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <ListRow
              flat
              title={label}
              detail={detail}
              trailing={<Icon glyph={ChevronRight} color="inkFaint" />}
              onPress={() => onChoose(value)}
            />
          </Fragment>
        ))}
      </Stack>
      {matches.length > MOST_SHOWN && <Text variant="detail">Search to find the others.</Text>}
      {matches.length === 0 && <Text variant="detail">Nothing matches. Try another word.</Text>}
    </>
  );
}

/** One choice from a list that may be long. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Matches {...props} />
    </Sheet>
  );
}
