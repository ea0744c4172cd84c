/** @jsxRuntime automatic @jsxImportSource preact */
// The confirmation page, which is also where a volunteer comes back to.
import { formatDay } from '@bunting/core';
import type { VNode } from 'preact';
import { nextReminderDay } from '../../volunteers/reminders/timing';
import { shiftPath } from '../../volunteers/shifts';
import { catalogs } from '../../volunteers/words/catalogs';
import type { Setback } from '../draft';
import { Field, Icon, RefusalNotice } from './parts';
import { OpenSpotsLink, PrivatePage, ShiftLine, type Visit } from './private-page';

interface Occasion {
  /** What the volunteer has just done. */
  done?: 'signup' | 'swap';
  mayCorrect: boolean;
  /** Of a correction of the address. */
  setback?: Setback;
  typedEmail?: string;
}

function Shifts({ event, shift: { language }, submission, now }: Visit): VNode {
  const words = catalogs[language].shift;
  return (
    <div class="card">
      {submission.map((shift) => (
        <ShiftLine event={event} shift={shift}>
          {shift.spot.endsAt > now ? (
            <a class="link" href={shiftPath('change', shift)} aria-describedby={`job-${shift.id}`}>
              {words.change}
            </a>
          ) : (
            <span class="tag">{words.over}</span>
          )}
        </ShiftLine>
      ))}
    </div>
  );
}

function MailNote({
  event,
  shift,
  submission,
  now,
  done,
  mayCorrect,
  setback,
  typedEmail,
}: Visit & Occasion): VNode {
  const words = catalogs[shift.language].mine;
  const reminderDay = nextReminderDay(submission, event.org.timezone, now);
  return (
    <div class="card row top">
      <Icon name="mail" />
      <div class="grow">
        <p>
          {done === 'signup' ? words.onItsWayTo : words.writingTo} <strong>{shift.email}</strong>.{' '}
          {reminderDay && words.reminderOn(formatDay(reminderDay, 'long', shift.language))}
        </p>
        {mayCorrect && (
          <details open={setback !== undefined}>
            <summary>{words.fixAddress}</summary>
            <form method="post" action={`${shiftPath('signups', shift)}/address`}>
              <Field
                name="email"
                label={words.rightAddress}
                value={typedEmail ?? shift.email}
                fault={setback?.faults?.email}
                autofocus={setback?.faults !== undefined}
              />
              <button class="button">{words.sendThere}</button>
            </form>
          </details>
        )}
      </div>
    </div>
  );
}

export function mySignupsPage(visit: Visit, occasion: Occasion): VNode {
  const { event, shift, submission } = visit;
  const { mine, swap } = catalogs[shift.language];
  if (submission.length === 0) {
    return (
      <PrivatePage visit={visit} page="signups" title={mine.noneLeft}>
        <OpenSpotsLink {...visit} />
      </PrivatePage>
    );
  }

  const goodNews = occasion.done && { signup: mine.signedUp(shift.name), swap: swap.done }[occasion.done];
  const refusal = occasion.setback?.refusal;
  return (
    <PrivatePage visit={visit} page="signups" title={goodNews ?? mine.title} done={goodNews !== undefined}>
      {refusal && (
        <RefusalNotice
          refusal={refusal}
          language={shift.language}
          zone={event.org.timezone}
          next={mine.addressKept}
        />
      )}
      <Shifts {...visit} />
      <a class="button" href={`${shiftPath('signups', shift)}/calendar.ics`}>
        <Icon name="calendar" />
        {mine.addToCalendar}
      </a>
      <MailNote {...visit} {...occasion} />
      <OpenSpotsLink {...visit} />
    </PrivatePage>
  );
}
