import type { Area, PlannedEvent, Spot, Task } from '@bunting/core';
import { useMemo, useState, type ReactNode } from 'react';
import { FloatingAction, List, type Query } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { usePeople } from '../../../../services/members.service';
import { useIdSet } from '../../../../utils/use-id-set';
import { useNow } from '../../../../utils/use-now';
import { AreaHeading } from './areas/AreaHeading';
import { AreasSheet } from './areas/AreasSheet';
import { PastePlanSheet } from './PastePlanSheet';
import { isNarrowed, rowsOf, sectionsOf, type PlanRow, type TaskFilter } from './plan-rows';
import { EmptyPlan, PlanStarter } from './PlanStarter';
import { PlanToolbar } from './PlanToolbar';
import { QuickAddRow } from './tasks/QuickAddRow';
import { SelectedTasksBar } from './tasks/SelectedTasksBar';
import { TaskRow } from './tasks/TaskRow';
import { TaskSheet } from './tasks/TaskSheet';
import { useCompleteTask } from './tasks/use-complete-task';
import { useQuickAddRows } from './tasks/use-quick-add-rows';

interface PlanProps {
  event: PlannedEvent;
  areas: Area[];
  tasks: Task[];
  spots: Spot[];
  refreshes: Query[];
  /** A task that a notification or the calendar led to. */
  linkedTaskId: string | undefined;
  onLeaveLinkedTask: () => void;
  onOpenSpots: (areaId: string) => void;
}

export function Plan({
  event,
  areas,
  tasks,
  spots,
  refreshes,
  linkedTaskId,
  onLeaveLinkedTask,
  onOpenSpots,
}: PlanProps): ReactNode {
  const { me, canEdit } = useBoard();
  const people = usePeople();
  const now = useNow();
  const complete = useCompleteTask();
  const [filter, setFilter] = useState<TaskFilter>('All');
  const [search, setSearch] = useState('');
  const [tool, setTool] = useState<'select' | 'paste' | 'areas' | 'newTask'>();
  const [tappedTaskId, setTappedTaskId] = useState<string>();
  const selection = useIdSet();

  const narrowing = useMemo(
    () => ({ filter, search, now, myId: me.id, nameOf: (id: string | null) => people.find(id)?.name }),
    [filter, search, now, me, people],
  );
  // Results fold apart from the whole plan, so that a folded area never hides a match.
  const folds = { whole: useIdSet(), results: useIdSet() };
  const collapsed = isNarrowed(narrowing) ? folds.results : folds.whole;
  const isSelecting = tool === 'select';
  const isBuilding = canEdit && !isSelecting && !isNarrowed(narrowing);
  const sections = useMemo(
    () => sectionsOf(areas, tasks, spots, narrowing),
    [areas, tasks, spots, narrowing],
  );
  const rows = useMemo(
    () => rowsOf(sections, collapsed.ids, isBuilding),
    [sections, collapsed.ids, isBuilding],
  );
  const { listRef, ...quickAdd } = useQuickAddRows(event.id, rows);
  const openTask = tasks.find(({ id }) => id === (tappedTaskId ?? linkedTaskId));

  function putToolAway(): void {
    setTool(undefined);
    selection.clear();
  }

  function closeTask(): void {
    setTappedTaskId(undefined);
    if (linkedTaskId) onLeaveLinkedTask();
  }

  function renderRow(row: PlanRow): ReactNode {
    const onSelect = isSelecting ? selection.set : undefined;
    switch (row.kind) {
      case 'area':
        return (
          <AreaHeading
            section={row.section}
            lead={people.find(row.section.area?.leadId ?? null)}
            isCollapsed={row.isCollapsed}
            onToggle={() => collapsed.set([row.key], !row.isCollapsed)}
            onOpenSpots={() => onOpenSpots(row.key)}
            selectedIds={selection.ids}
            onSelect={onSelect}
          />
        );
      case 'task':
        return (
          <TaskRow
            task={row.task}
            people={people}
            now={now}
            isSelected={selection.ids.has(row.key)}
            onSelect={onSelect}
            onOpen={setTappedTaskId}
            onComplete={complete}
          />
        );
      case 'quickAdd':
        return <QuickAddRow key={row.key} section={row.section} {...quickAdd} />;
    }
  }

  return (
    <>
      <List
        ref={listRef}
        items={rows}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={renderRow}
        refreshes={refreshes}
        header={
          <>
            {(tasks.length > 0 || isNarrowed(narrowing)) && (
              <PlanToolbar
                tasks={tasks}
                narrowing={narrowing}
                onFilter={setFilter}
                onSearch={setSearch}
                onTool={setTool}
              />
            )}
            {canEdit && tasks.length === 0 && (
              <PlanStarter eventId={event.id} areas={areas} onTool={setTool} />
            )}
          </>
        }
        empty={canEdit && tasks.length === 0 ? undefined : <EmptyPlan hasTasks={tasks.length > 0} />}
      />
      {isSelecting && (
        <SelectedTasksBar
          event={event}
          areas={areas}
          tasks={sections.flatMap(({ shown }) => shown).filter(({ id }) => selection.ids.has(id))}

          onSelect={selection.set}
          onDone={putToolAway}
        />
      )}
      {canEdit && !isSelecting && !(isBuilding && quickAdd.activeId) && (
        <FloatingAction label="New task" onPress={() => setTool('newTask')} />
      )}
      {tool === 'newTask' && <TaskSheet event={event} areas={areas} onClose={putToolAway} />}
      {tool === 'paste' && <PastePlanSheet eventId={event.id} areas={areas} onClose={putToolAway} />}
      {tool === 'areas' && <AreasSheet eventId={event.id} areas={areas} onClose={putToolAway} />}
      {openTask && (
        <TaskSheet key={openTask.id} event={event} areas={areas} task={openTask} onClose={closeTask} />
      )}
    </>
  );
}
