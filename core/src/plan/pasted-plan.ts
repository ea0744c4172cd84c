// Reads a plan as boards keep it in a note: a task on each line, and "Food:" to start an area.
import { z } from 'zod';
import { ownIdShape, titleField } from '../fields';
import { LIMITS } from '../limits';
import { readListLines } from '../list-lines';
import { countOf, matchKey } from '../words';

export interface PastedSection {
  /** Null for the lines that come before any area. */
  areaName: string | null;
  titles: string[];
}

const CLOSING_COLON = /[:：]$/;

export function countPastedTasks(sections: PastedSection[]): number {
  return sections.reduce((count, { titles }) => count + titles.length, 0);
}

function readSections(text: string, refuse: (message: string) => never): PastedSection[] {
  let current: PastedSection = { areaName: null, titles: [] };
  const sections = new Map([['', current]]);

  for (const line of readListLines(text)) {
    const words = line.text.replace(CLOSING_COLON, '').trim();
    if (!words) continue;
    const title = titleField.safeParse(words);
    if (!title.success) return refuse(`Line ${line.number}: ${title.error.issues[0]?.message}`);

    if (line.isHeading || CLOSING_COLON.test(line.text)) {
      current = sections.get(matchKey(title.data)) ?? { areaName: title.data, titles: [] };
      sections.set(matchKey(title.data), current);
    } else {
      current.titles.push(title.data);
    }
  }
  return [...sections.values()].filter(({ areaName, titles }) => areaName !== null || titles.length > 0);
}

export const pastedTextField = z
  .string('Paste your list here.')
  .transform((text, context) =>
    readSections(text, (message) => {
      context.addIssue(message);
      return z.NEVER;
    }),
  )
  .pipe(
    z
      .custom<PastedSection[]>()
      .refine((sections) => sections.length > 0, 'Paste your list here.')
      .refine(
        (sections) => countPastedTasks(sections) <= LIMITS.perEvent.tasks,
        `An event can hold at most ${countOf(LIMITS.perEvent.tasks, 'task')}.`,
      ),
  );

/** Its `id` becomes that of the first task. */
export const pastedPlanSchema = z.object({ ...ownIdShape, text: pastedTextField });
export type PastedPlan = z.infer<typeof pastedPlanSchema>;
