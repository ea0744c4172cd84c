import { dayOf, DUE_NOTICE_TIME, plusDays, timeOf } from '@bunting/core';
import { and, between, eq, sql } from 'drizzle-orm';
import { idsOf, isAmong } from '../db/is-among';
import { events, isUntold, organizations, tasks } from '../db/schema';
import { lockEvent } from '../events/lock-event';
import type { Sweep, Work } from '../parts';
import { sweepEach } from '../time/sweeper';
import { dayIn, toLocal } from '../time/zones';

/** The day whose notices are going out. From midnight until their time there is none. */
function noticeDay(now: Date, zone: string): string | undefined {
  const local = toLocal(now, zone);
  return timeOf(local) >= DUE_NOTICE_TIME ? dayOf(local) : undefined;
}

async function eventsWithNoticesDue({ tx, now }: Work): Promise<string[]> {
  const utcDay = dayIn(now, 'UTC');
  const dueAboutNow = await tx
    .selectDistinct({ id: tasks.eventId, dueDate: tasks.dueDate, zone: organizations.timezone })
    .from(tasks)
    .innerJoin(events, eq(events.id, tasks.eventId))
    .innerJoin(organizations, eq(organizations.id, events.orgId))
    .where(and(isUntold, between(tasks.dueDate, plusDays(utcDay, -1), plusDays(utcDay, 1))));
  return idsOf(dueAboutNow.filter(({ dueDate, zone }) => dueDate === noticeDay(now, zone)));
}

async function tellAssignees(work: Work, eventId: string): Promise<void> {
  const { tx, now } = work;
  const event = await lockEvent(tx, eventId, 'share');
  const today = noticeDay(now, event.org.timezone);
  if (!today) return;

  const due = await tx
    .select({ id: tasks.id, title: tasks.title, memberId: sql<string>`${tasks.assigneeId}` })
    .from(tasks)
    .where(and(eq(tasks.eventId, eventId), eq(tasks.dueDate, today), isUntold))
    .orderBy(tasks.id)
    .for('update');
  await tx
    .update(tasks)
    .set({ dueNoticeOn: tasks.dueDate, dueNoticeTo: tasks.assigneeId })
    .where(isAmong(tasks.id, idsOf(due)));
  await work.push.send(
    work,
    due.map(({ id, title, memberId }) => ({
      memberId,
      title: `Due today: ${title}`,
      body: event.title,
      ref: { type: 'due', subject: 'task', id, eventId },
    })),
  );
}

export const notifyDueTasks: Sweep = (transact) => sweepEach(transact, eventsWithNoticesDue, tellAssignees);
