import { newAreaSchema, type Area } from '@bunting/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import {
  attempt,
  FormSheet,
  Icon,
  IconButton,
  ListRow,
  Stack,
  TextField,
  useForm,
  type Form,
} from '../../../../../components';
import { useAreaChanges, useReorderAreas } from '../../../../../services/areas.service';
import { usePeople } from '../../../../../services/members.service';
import { EditAreaSheet } from './EditAreaSheet';

interface AreasSheetProps {
  eventId: string;
  areas: Area[];
  onClose: () => void;
}

/** All of an event's areas: to add one after another, put in order, or open. */
export function AreasSheet({ eventId, areas, onClose }: AreasSheetProps): ReactNode {
  const people = usePeople();
  const { add } = useAreaChanges(eventId);
  const reorder = useReorderAreas(eventId);
  const [opened, setOpened] = useState<Area>();
  const form: Form<{ name: string }> = useForm({
    schema: newAreaSchema.pick({ name: true }),
    startingValues: { name: '' },
    save: (area) => add(area).then(() => form.resetField('name')),
  });

  function move(area: Area, to: number): void {
    const others = areas.filter((other) => other !== area);
    attempt(() => reorder([...others.slice(0, to), area, ...others.slice(to)]));
  }

  return (
    <>
      <FormSheet form={form} title="Areas" submitLabel="Add area" onClose={onClose}>
        <Stack>
          {areas.map((area, index) => {
            const lead = people.find(area.leadId);
            return (
              <ListRow
                key={area.id}
                flat
                title={area.name}
                detail={lead ? `${lead.name} leads` : 'No lead yet'}
                onPress={() => setOpened(area)}
                leading={<Icon glyph={Pencil} color="actionInk" />}
                actions={
                  <>
                    <IconButton
                      variant="bare"
                      icon={ArrowUp}
                      label={`Move ${area.name} up`}
                      disabled={index === 0}
                      onPress={() => move(area, index - 1)}
                    />
                    <IconButton
                      variant="bare"
                      icon={ArrowDown}
                      label={`Move ${area.name} down`}
                      disabled={index === areas.length - 1}
                      onPress={() => move(area, index + 1)}
                    />
                  </>
                }
              />
            );
          })}
        </Stack>
        <TextField form={form} name="name" label="New area" submits staysFocused />
      </FormSheet>
      {opened && <EditAreaSheet area={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
