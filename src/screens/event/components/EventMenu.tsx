import { formatWhen, joinDetails, type PlannedEvent } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { MenuSheet, showToast, Text } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { useOpenEvent } from '../../../navigation/use-open-event';
import { previewDeletion, useDeleteEvent } from '../../../services/events.service';
import { EditEventSheet } from '../../events/components/EditEventSheet';
import { confirmDeletion } from '../../events/components/event-questions';
import { RepeatSheet } from '../../events/components/RepeatSheet';
import { useExportItems } from './use-export-items';

interface EventMenuProps {
  event: PlannedEvent;
  isOpen: boolean;
  onClose: () => void;
}

export function EventMenu({ event, isOpen, onClose }: EventMenuProps): ReactNode {
  const { canEdit } = useBoard();
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const deleteEvent = useDeleteEvent(event);
  const exportItems = useExportItems(event);
  const [sheet, setSheet] = useState<'edit' | 'repeat'>();
  const { sourceEventId } = event;

  async function askAndDelete(): Promise<void> {
    if (!(await confirmDeletion(event, await previewDeletion(event.id)))) return;
    await deleteEvent();
    navigation.goBack();
    showToast(`${event.title} was deleted.`);
  }

  if (sheet === 'edit') return <EditEventSheet event={event} onClose={() => setSheet(undefined)} />;
  if (sheet === 'repeat') return <RepeatSheet event={event} onClose={() => setSheet(undefined)} />;
  if (!isOpen) return null;
  return (
    <MenuSheet
      title={event.title}
      onClose={onClose}
      items={[
        canEdit && { label: 'Edit or postpone', icon: Pencil, onPress: () => setSheet('edit') },
        canEdit && { label: 'Repeat this event', icon: Repeat, onPress: () => setSheet('repeat') },
        sourceEventId !== null && {
          label: 'Open the event it came from',
          icon: History,
          onPress: () => openEvent(sourceEventId),
        },
        ...exportItems,
        canEdit && { label: 'Delete event', icon: Trash, destroys: true, onPress: askAndDelete },
      ]}
    >
      <Text selectable>{joinDetails(formatWhen(event), event.location)}</Text>
      {event.description ? <Text color="inkSoft">{event.description}</Text> : null}
    </MenuSheet>
  );
}
