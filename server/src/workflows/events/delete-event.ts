import { countAddresses, type DeletionPreview } from '@bunting/core';
import { and, eq, ne } from 'drizzle-orm';
import { events, expenses, files, shoppingItems, tasks } from '../../db/schema';
import { lockEvent } from '../../events/lock-event';
import { deleteFiles } from '../../files/delete-files';
import type { Work } from '../../parts';
import { confirmedShifts, notYetOver } from '../../volunteers/shifts';
import { tellOfCancellations } from '../../volunteers/tell-of-cancellations';

export async function previewDeletion({ tx, now }: Work, eventId: string): Promise<DeletionPreview> {
  const shifts = await confirmedShifts(tx, eventId);
  return {
    tasks: await tx.$count(tasks, eq(tasks.eventId, eventId)),
    signups: shifts.length,
    shoppingItems: await tx.$count(shoppingItems, eq(shoppingItems.eventId, eventId)),
    expenses: await tx.$count(expenses, eq(expenses.eventId, eventId)),
    receipts: await tx.$count(files, and(eq(files.eventId, eventId), eq(files.kind, 'receipt'))),
    otherFiles: await tx.$count(files, and(eq(files.eventId, eventId), ne(files.kind, 'receipt'))),
    volunteersTold: countAddresses(notYetOver(shifts, now)),
  };
}

export async function deleteEvent(work: Work, eventId: string): Promise<void> {
  const { tx } = work;
  const event = await lockEvent(tx, eventId, 'update');
  await tellOfCancellations(work, event, await confirmedShifts(tx, eventId), 'eventDeleted');
  await deleteFiles(work, eq(files.eventId, eventId));
  await tx.delete(events).where(eq(events.id, eventId));
}
