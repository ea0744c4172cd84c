// Lays the three lists out as the one that the screen draws.
import { groupByStore, type MyItem, type MyShift, type MyStuff, type MyTask } from '@bunting/core';

export type MyLine = { key: string } & (
  | { kind: 'heading'; title: string; count: number }
  | { kind: 'empty'; text: string }
  | { kind: 'task'; task: MyTask }
  | { kind: 'store'; store: string }
  | { kind: 'item'; item: MyItem }
  | { kind: 'shift'; shift: MyShift }
);

const WHEN_EMPTY = {
  'My tasks': 'No open tasks. Those assigned to you show here, by due date.',
  'My shopping': "Nothing to buy. Items show here when you're their buyer.",
  'My shifts': "No shifts coming up. Take one through an event's signup link, with the email you use here.",
};

function section(title: keyof typeof WHEN_EMPTY, lines: MyLine[]): MyLine[] {
  const count = lines.filter(({ kind }) => kind !== 'store').length;
  const empty: MyLine = { kind: 'empty', key: `empty ${title}`, text: WHEN_EMPTY[title] };
  return [{ kind: 'heading', key: title, title, count }, ...(count > 0 ? lines : [empty])];
}

export function linesOf({ tasks, shoppingItems, shifts }: MyStuff): MyLine[] {
  const taskLines = tasks.map((task): MyLine => ({ kind: 'task', key: task.id, task }));
  const itemLines = groupByStore(shoppingItems).flatMap(({ key, store, items }): MyLine[] => [
    { kind: 'store', key: `store ${key}`, store },
    ...items.map((item): MyLine => ({ kind: 'item', key: item.id, item })),
  ]);
  const shiftLines = shifts.map((shift): MyLine => ({ kind: 'shift', key: shift.id, shift }));
  return [
    ...section('My tasks', taskLines),
    ...section('My shopping', itemLines),
    ...section('My shifts', shiftLines),
  ];
}
