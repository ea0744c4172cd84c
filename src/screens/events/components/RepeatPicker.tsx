import { countOf, formatDay, joinDetails, type PlannedEvent } from '@bunting/core';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '../../../components';
import { RepeatSheet } from './RepeatSheet';

interface RepeatPickerProps {
  events: PlannedEvent[];
  onClose: () => void;
}

export function RepeatPicker({ events, onClose }: RepeatPickerProps): ReactNode {
  const [source, setSource] = useState<PlannedEvent>();
  if (source) return <RepeatSheet event={source} onClose={onClose} />;

  const choices = events.map((event) => ({
    value: event.id,
    label: event.title,
    detail: joinDetails(formatDay(event.startsLocal, 'shortWithYear'), countOf(event.tally.tasks, 'task')),
  }));
  return (
    <PickerSheet
      title="Which event?"
      choices={choices}
      onChoose={(chosen) => setSource(events.find(({ id }) => id === chosen))}
      onClose={onClose}
    />
  );
}
