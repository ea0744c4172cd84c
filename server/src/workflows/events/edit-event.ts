// An edit is worked out first and written second, so that its preview can't differ from what it does.
import {
  countAddresses,
  formatWhen,
  joinDetails,
  moveBetween,
  type EditPreview,
  type EventChanges,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../auth/guard';
import { idsOf } from '../../db/is-among';
import { events, type EventRow, type SpotRow } from '../../db/schema';
import { lockEvent, readEvent, type HostedEvent } from '../../events/lock-event';
import { requireContact } from '../../events/require-contact';
import { listMembers } from '../../orgs/members';
import type { Push, Work } from '../../parts';
import { countOpenDueDates, moveOpenDueDates } from '../../plan/carry-plan';
import { overlap, toSpan } from '../../time/spans';
import { toLocalSpan } from '../../time/zones';
import { shiftsToTell, wasRelocated, wasRetimed, type ShiftChanges } from '../../volunteers/shift-changes';
import { confirmedShifts } from '../../volunteers/shifts';
import { saveSpotTimes, spotsAfter } from '../../volunteers/spots/carry-spots';
import { tellOfChanges } from '../../volunteers/tell-of-changes';

interface Edit extends ShiftChanges {
  columns: Partial<EventRow>;
  movedSpots: SpotRow[];
  dueDatesMoveByDays: number;
  memberIdsToTell: string[];
}

async function workOutEdit(
  { tx }: Work,
  { member }: Caller,
  before: HostedEvent,
  changes: EventChanges,
): Promise<Edit> {
  const zone = before.org.timezone;
  const was = toLocalSpan(before, zone);
  const {
    startsLocal = was.startsLocal,
    endsLocal = was.endsLocal,
    moveDueDates = true,
    moveSpotTimes = true,
    ...fields
  } = changes;
  const columns = { ...fields, ...toSpan({ startsLocal, endsLocal }, zone) };
  const event = { before, after: { ...before, ...columns } };
  if (!wasRetimed(event) && !wasRelocated(event)) {
    return { event, columns, shifts: [], movedSpots: [], dueDatesMoveByDays: 0, memberIdsToTell: [] };
  }

  const { days, minutes } = moveBetween(was, { startsLocal, endsLocal });
  const spotMove = { days, minutes: moveSpotTimes ? minutes : 0 };
  const movedSpots =
    spotMove.days !== 0 || spotMove.minutes !== 0 ? await spotsAfter(tx, before, spotMove) : [];
  const movedById = new Map(movedSpots.map((spot) => [spot.id, spot]));
  const shifts = await confirmedShifts(tx, before.id);
  const board = await listMembers(tx, before.orgId);

  return {
    event,
    columns,
    movedSpots,
    shifts: shifts.map((shift) => ({
      before: shift,
      after: { ...shift, spot: movedById.get(shift.spotId) ?? shift.spot },
    })),
    dueDatesMoveByDays: moveDueDates ? days : 0,
    memberIdsToTell: idsOf(board.filter(({ id, status }) => status !== 'removed' && id !== member.id)),
  };
}

export async function previewEdit(
  work: Work,
  caller: Caller,
  eventId: string,
  changes: EventChanges,
): Promise<EditPreview> {
  const edit = await workOutEdit(work, caller, await readEvent(work.tx, eventId), changes);
  const { before, after } = edit.event;
  const spots = await spotsAfter(work.tx, before, { days: 0, minutes: 0 });
  const movedById = new Map(edit.movedSpots.map((spot) => [spot.id, spot]));
  return {
    spotsMoved: edit.movedSpots.length,
    spotsLeftOutside: spots.filter(
      (spot) => overlap(spot, before) && !overlap(movedById.get(spot.id) ?? spot, after),
    ).length,
    landsInPast: wasRetimed(edit.event) && after.endsAt <= work.now,
    dueDatesMoved: edit.dueDatesMoveByDays === 0 ? 0 : await countOpenDueDates(work.tx, eventId),
    membersTold: edit.memberIdsToTell.length,
    volunteersTold: countAddresses(shiftsToTell(edit, work.now).map(({ after }) => after)),
  };
}

function changePush(event: HostedEvent): Omit<Push, 'memberId'> {
  return {
    title: `${event.title} has changed`,
    body: `Now ${joinDetails(formatWhen(toLocalSpan(event, event.org.timezone), { compact: true }), event.location)}`,
    ref: { type: 'event_changed', subject: 'event', id: event.id, eventId: event.id },
  };
}

/** All of an edit but telling the board. */
export async function applyEdit(
  work: Work,
  caller: Caller,
  eventId: string,
  changes: EventChanges,
): Promise<Edit> {
  const { tx } = work;
  const before = await lockEvent(tx, eventId, 'update');
  if (changes.contactId) await requireContact(tx, before.orgId, changes.contactId);
  const edit = await workOutEdit(work, caller, before, changes);

  await tx.update(events).set(edit.columns).where(eq(events.id, eventId));
  if (edit.movedSpots.length > 0) await saveSpotTimes(tx, edit.movedSpots);
  if (edit.dueDatesMoveByDays !== 0) await moveOpenDueDates(tx, eventId, edit.dueDatesMoveByDays);

  const after = await readEvent(tx, eventId);
  await tellOfChanges(work, { event: { before, after }, shifts: edit.shifts });
  return edit;
}

export async function editEvent(
  work: Work,
  caller: Caller,
  eventId: string,
  changes: EventChanges,
): Promise<void> {
  const edit = await applyEdit(work, caller, eventId, changes);
  const push = changePush(edit.event.after);
  await work.push.send(
    work,
    edit.memberIdsToTell.map((memberId) => ({ ...push, memberId })),
  );
}
