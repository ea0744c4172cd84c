// Lays a plan out as the flat list of rows that the Plan segment draws.
import {
  coverageOf,
  groupBy,
  isOverdue,
  matchesSearch,
  type Area,
  type Coverage,
  type Spot,
  type Task,
} from '@bunting/core';

export const NO_AREA = { id: 'none', name: 'No area' };

export interface Viewpoint {
  myId: string;
  now: number;
}

export const TASK_FILTERS = {
  All: () => true,
  Mine: (task, { myId }) => task.assigneeId === myId,
  Overdue: (task, { now }) => isOverdue(task, now),
  Unassigned: (task) => task.assigneeId === null && task.status === 'todo',
} satisfies Record<string, (task: Task, viewpoint: Viewpoint) => boolean>;
export type TaskFilter = keyof typeof TASK_FILTERS;

export interface Section {
  id: string;
  name: string;
  /** Missing for the tasks that have no area. */
  area?: Area;
  /** Those that pass the filter and the search. The counts below are of all its tasks. */
  shown: Task[];
  total: number;
  done: number;
  overdue: number;
  coverage: Coverage;
}

export type PlanRow =
  | { kind: 'area'; key: string; section: Section; isCollapsed: boolean }
  | { kind: 'task'; key: string; task: Task }
  | { kind: 'quickAdd'; key: string; section: Section };

export interface Narrowing extends Viewpoint {
  filter: TaskFilter;
  search: string;
  nameOf: (memberId: string | null) => string | undefined;
}

export function isNarrowed({ filter, search }: Pick<Narrowing, 'filter' | 'search'>): boolean {
  return filter !== 'All' || search.trim() !== '';
}

export function sectionsOf(areas: Area[], tasks: Task[], spots: Spot[], narrowing: Narrowing): Section[] {
  const { filter, search, nameOf, now } = narrowing;
  const areaIds = new Set(areas.map(({ id }) => id));
  // The lists load one by one, so a task may name an area that is not here, and must still show.
  const sectionIdOf = ({ areaId }: Task | Spot): string =>
    areaId && areaIds.has(areaId) ? areaId : NO_AREA.id;
  const tasksBySection = groupBy(tasks, sectionIdOf);
  const spotsBySection = groupBy(spots, sectionIdOf);
  const isShown = (task: Task): boolean =>
    TASK_FILTERS[filter](task, narrowing) &&
    (!search || matchesSearch(search, [task.title, task.notes, nameOf(task.assigneeId)]));

  return [...areas, undefined]
    .map((area) => {
      const { id, name } = area ?? NO_AREA;
      const own: Task[] = tasksBySection.get(id) ?? [];
      return {
        id,
        name,
        area,
        shown: own.filter(isShown),
        total: own.length,
        done: own.filter(({ status }) => status === 'done').length,
        overdue: own.filter((task) => isOverdue(task, now)).length,
        coverage: coverageOf(spotsBySection.get(id) ?? []),
      };
    })
    .filter(
      ({ area, shown, coverage }) =>
        shown.length > 0 || (!isNarrowed(narrowing) && (area !== undefined || coverage.needed > 0)),
    );
}

export function rowsOf(
  sections: Section[],
  collapsed: ReadonlySet<string>,
  withQuickAdd: boolean,
): PlanRow[] {
  return sections.flatMap((section): PlanRow[] => {
    const isCollapsed = collapsed.has(section.id);
    const heading: PlanRow = { kind: 'area', key: section.id, section, isCollapsed };
    if (isCollapsed) return [heading];
    const rows = [heading, ...section.shown.map((task): PlanRow => ({ kind: 'task', key: task.id, task }))];
    return withQuickAdd ? [...rows, { kind: 'quickAdd', key: `add ${section.id}`, section }] : rows;
  });
}
