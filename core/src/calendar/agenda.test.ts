import { expect, test } from 'vitest';
import { agendaOf } from './agenda';
import { daysOf, monthAfter, monthBefore } from './month';

function titlesByDay(contents) {
  const agenda = agendaOf({ month: '2027-10', events: [], items: [], tasks: [], ...contents });
  return Object.fromEntries(
    agenda
      .filter(({ entries }) => entries.length > 0)
      .map(({ day, entries }) => [day, entries.map(({ title }) => title)]),
  );
}

test('a day runs from whole-day items, through what has a time, to the tasks that are due', () => {
  const date = '2027-10-30';
  expect(
    titlesByDay({
      tasks: [{ title: 'Buy ice', dueDate: date }],
      events: [{ title: 'Carnival', startsLocal: `${date}T14:00`, endsLocal: `${date}T18:00` }],
      items: [
        { title: 'Debrief', date, time: '19:00' },
        { title: 'Huddle', date, time: '09:00' },
        { title: 'No school', date, time: null },
      ],
    }),
  ).toEqual({ [date]: ['No school', 'Huddle', 'Carnival', 'Debrief', 'Buy ice'] });
});

test('an event stands on each day that it touches, and one that ends at midnight stays on its own', () => {
  const events = [
    { title: 'Book fair', startsLocal: '2027-09-29T08:00', endsLocal: '2027-10-02T15:00' },
    { title: 'Gala', startsLocal: '2027-10-09T19:00', endsLocal: '2027-10-10T00:00' },
  ];
  expect(titlesByDay({ events })).toEqual({
    '2027-10-01': ['Book fair'],
    '2027-10-02': ['Book fair'],
    '2027-10-09': ['Gala'],
  });
});

test('months step over a new year and know their length', () => {
  expect(['2027-12', '2028-01', '2028-02'].map(monthAfter)).toEqual(['2028-01', '2028-02', '2028-03']);
  expect(['2028-01', '2028-03'].map(monthBefore)).toEqual(['2027-12', '2028-02']);
  expect(['2027-02', '2028-02', '2027-04', '2027-10'].map((month) => daysOf(month).length)).toEqual([
    28, 29, 30, 31,
  ]);
});
