import type { AgendaDay, AgendaEntry } from '@bunting/core';

export type AgendaLine = { key: string; day: string } & (
  { kind: 'heading' } | { kind: 'nothing' } | { kind: 'entry'; entry: AgendaEntry }
);

/** The chosen day, even when it is free, and then the month's later days that hold something. */
export function linesFrom(chosenDay: string, agenda: AgendaDay[]): AgendaLine[] {
  return agenda
    .filter(({ day, entries }) => day === chosenDay || (day > chosenDay && entries.length > 0))
    .flatMap(({ day, entries }): AgendaLine[] => {
      const heading: AgendaLine = { kind: 'heading', key: day, day };
      if (entries.length === 0) return [heading, { kind: 'nothing', key: 'nothing', day }];
      return [
        heading,
        ...entries.map((entry): AgendaLine => ({ kind: 'entry', key: `${day} ${entry.id}`, day, entry })),
      ];
    });
}
