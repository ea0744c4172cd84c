import { createArea } from '../../server/src/plan/areas';
import { changeTasks, createTask } from '../../server/src/plan/tasks';
import type { Demo, DemoBoard } from './demo';

type Who = keyof DemoBoard;

/** A title, the due date in days from today, whose it is, and whether it is done. */
type DemoTask = [title: string, due: number, who?: Who, done?: 'done'];

export async function seedArea(
  demo: Demo,
  eventId: string,
  name: string,
  lead: Who,
  tasks: DemoTask[],
): Promise<string> {
  const { board, work } = demo;
  const { id: areaId } = await createArea(work, eventId, { name, leadId: board[lead].member.id });
  for (const [title, due, who, done] of tasks) {
    const assignee = who && board[who];
    // Only what is still open was handed out by someone else, which keeps the notifications few.
    const author = done && assignee ? assignee : board[lead];
    const task = await createTask(demo.on(-2), author, eventId, {
      title,
      areaId,
      dueDate: demo.day(due),
      assigneeId: assignee?.member.id,
    });
    if (done)
      await changeTasks(demo.on(Math.min(due, 0) - 1), author, eventId, [task.id], { status: 'done' });
  }
  return areaId;
}
