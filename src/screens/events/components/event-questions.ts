// What is asked before an event is moved or deleted.
import {
  formatDay,
  formatTimeSpan,
  listCounts,
  type DeletionPreview,
  type EditPreview,
  type LocalSpan,
  type PlannedEvent,
} from '@bunting/core';
import { ask, confirm } from '../../../components';

export function askPostponeOrRepeat(event: PlannedEvent): Promise<'postpone' | 'repeat' | undefined> {
  return ask({
    title: `${event.title} has already ended`,
    message:
      'Postpone it to keep its volunteers and its progress. Repeat it to keep this one as it was, and start a fresh copy.',
    answers: [
      { value: 'postpone', label: 'Postpone it' },
      { value: 'repeat', label: 'Repeat it' },
    ],
  });
}

/** Asks nothing when the edit moves nothing and tells nobody. */
export async function confirmEdit(preview: EditPreview, span: LocalSpan | undefined): Promise<boolean> {
  const moved = listCounts({ 'volunteer spot': preview.spotsMoved, 'due date': preview.dueDatesMoved });
  const told = listCounts({ volunteer: preview.volunteersTold, 'board member': preview.membersTold });
  const outside = listCounts({ spot: preview.spotsLeftOutside });
  if (!moved && !told && !outside && !preview.landsInPast) return true;

  const sentences = [
    span &&
      `The new time is ${formatDay(span.startsLocal, 'longWithYear')}, ${formatTimeSpan(span, { compact: true })}.`,
    preview.landsInPast && 'That is in the past.',
    moved && `${moved} will move with the event.`,
    outside && `${outside} will lie outside its new hours.`,
    `${told || 'Nobody'} will be told.`,
  ];
  return confirm({
    title: 'Save this change?',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: told ? 'Save and tell them' : 'Save',
    cancelLabel: 'Keep editing',
  });
}

export function confirmDeletion(event: PlannedEvent, preview: DeletionPreview): Promise<boolean> {
  const contents = listCounts({
    task: preview.tasks,
    signup: preview.signups,
    'shopping item': preview.shoppingItems,
    expense: preview.expenses,
    receipt: preview.receipts,
    file: preview.otherFiles,
  });
  const told = listCounts({ volunteer: preview.volunteersTold }) || 'Nobody';
  return confirm({
    title: `Delete ${event.title}?`,
    message: `${contents && `Its ${contents} will go with it. `}${told} will be emailed. This can't be undone.`,
    confirmLabel: 'Delete event',
    destroys: true,
  });
}
