import {
  daysOf,
  firstDayOf,
  formatDay,
  isSupportedDate,
  listCounts,
  monthAfter,
  monthBefore,
  monthOf,
  type AgendaDay,
  type AgendaEntry,
} from '@bunting/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Card, Divider, IconButton, Row, Text } from '../../../components';
import { colors, sizes, space, tones } from '../../../theme';
import { DayCell, Dot } from './DayCell';
import { KINDS } from './kinds';

interface MonthGridProps {
  today: string;
  chosenDay: string;
  /** Empty until the month has loaded. */
  agenda: AgendaDay[];
  onChoose: (day: string) => void;
}

type Marking = NonNullable<CalendarProps['markedDates']>[string];

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

function markingOf(
  day: string,
  entries: AgendaEntry[],
  state: { today: boolean; selected: boolean },
): Marking {
  const present = Object.entries(KINDS)
    .map(([kind, look]) => ({ ...look, count: entries.filter((entry) => entry.kind === kind).length }))
    .filter(({ count }) => count > 0);
  const counts = listCounts(
    Object.fromEntries(present.map(({ label, count }) => [label.toLowerCase(), count])),
  );
  return {
    ...state,
    dots: present.map(({ tone }) => ({ color: tones[tone].solid })),
    accessibilityLabel: [formatDay(day, 'long'), state.today && 'today', state.selected && 'selected', counts]
      .filter(Boolean)
      .join(', '),
  };
}

function Weekdays(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="small" maxFontSizeMultiplier={1.3} centered grow>
          {name}
        </Text>
      ))}
    </View>
  );
}

function Legend(): ReactNode {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {Object.values(KINDS).map(({ label, tone }) => (
        <Row key={label} gap="xs">
          <Dot color={tones[tone].solid} size={space.sm} />
          <Text variant="small">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function MonthGrid({ today, chosenDay, agenda, onChoose }: MonthGridProps): ReactNode {
  const month = monthOf(chosenDay);
  const entriesByDay = new Map(agenda.map(({ day, entries }) => [day, entries]));
  const markings = daysOf(month).map((day): [string, Marking] => [
    day,
    markingOf(day, entriesByDay.get(day) ?? [], { today: day === today, selected: day === chosenDay }),
  ]);

  function turningTo(other: string): { onPress: () => void; disabled: boolean } {
    const day = other === monthOf(today) ? today : firstDayOf(other);
    return { onPress: () => onChoose(day), disabled: !isSupportedDate(day) };
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.title}>
        <IconButton
          variant="bare"
          icon={ChevronLeft}
          label="Previous month"
          {...turningTo(monthBefore(month))}
        />
        <Text variant="strong" role="heading" aria-level={2} centered grow>
          {formatDay(chosenDay, 'monthWithYear')}
        </Text>
        <IconButton variant="bare" icon={ChevronRight} label="Next month" {...turningTo(monthAfter(month))} />
      </Row>
      <Calendar
        initialDate={firstDayOf(month)}
        markedDates={Object.fromEntries(markings)}
        onDayPress={({ dateString }) => onChoose(dateString)}
        customHeader={Weekdays}
        dayComponent={DayCell}
        hideExtraDays
        disableMonthChange
        theme={THEME}
        style={styles.grid}
      />
      <Divider />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the page's margins, so that each day stays a thumb wide.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * sizes.touch,
    gap: space.xs,
    paddingHorizontal: 0,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  title: { paddingHorizontal: space.xs },
  weekdays: { flexDirection: 'row', paddingBottom: space.xs },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: { justifyContent: 'center', paddingTop: space.xs, paddingHorizontal: space.xl },
});
