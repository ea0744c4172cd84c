import { agendaOf, formatDay, type CalendarItem } from '@bunting/core';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Chip,
  FloatingAction,
  List,
  Loaded,
  Screen,
  SectionHeading,
  TabHeader,
  Tag,
  Text,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useMonthAround } from '../../services/calendar.service';
import { usePeople } from '../../services/members.service';
import { useNow } from '../../utils/use-now';
import { NotificationBell } from '../notifications/NotificationBell';
import { linesFrom, type AgendaLine } from './components/agenda-lines';
import { AgendaRow } from './components/AgendaRow';
import { CalendarItemSheet } from './components/CalendarItemSheet';
import { MonthGrid } from './components/MonthGrid';

export function CalendarScreen(): ReactNode {
  const { org, canEdit } = useBoard();
  // Until a day is chosen, the calendar follows today, also past midnight.
  const [chosenDay = org.today, setChosenDay] = useState<string>();
  const [sheet, setSheet] = useState<{ item?: CalendarItem }>();
  const query = useMonthAround(chosenDay);
  const agenda = useMemo(() => (query.data ? agendaOf(query.data) : []), [query.data]);
  const people = usePeople();
  const now = useNow();

  function renderLine(line: AgendaLine): ReactNode {
    switch (line.kind) {
      case 'heading':
        return (
          <SectionHeading title={formatDay(line.day)}>
            {line.day === org.today && <Tag tone="action" label="Today" />}
          </SectionHeading>
        );
      case 'nothing':
        return (
          <Text color="inkSoft">
            Nothing on this day.{canEdit && ' Add a board meeting, a school date or a deadline.'}
          </Text>
        );
      case 'entry':
        return (
          <AgendaRow
            entry={line.entry}
            day={line.day}
            people={people}
            now={now}
            onEdit={canEdit ? (item) => setSheet({ item }) : undefined}
          />
        );
    }
  }

  return (
    <Screen>
      <TabHeader title="Calendar" caption={org.name}>
        {chosenDay !== org.today && <Chip label="Today" onPress={() => setChosenDay(undefined)} />}
        <NotificationBell />
      </TabHeader>
      <List
        items={linesFrom(chosenDay, agenda)}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={renderLine}
        refreshes={[query]}
        header={<MonthGrid today={org.today} chosenDay={chosenDay} agenda={agenda} onChoose={setChosenDay} />}
        // The grid stays up while a month loads or fails, so that there is always a way back.
        empty={<Loaded queries={[query]}>{() => null}</Loaded>}
      />
      {canEdit && <FloatingAction label="Add item" onPress={() => setSheet({})} />}
      {sheet && (
        <CalendarItemSheet
          item={sheet.item}
          day={chosenDay}
          onSaved={({ date }) => setChosenDay(date)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
