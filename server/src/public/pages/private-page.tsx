/** @jsxRuntime automatic @jsxImportSource preact */
// What the pages behind a volunteer's own links share.
import { formatWhen, joinDetails } from '@bunting/core';
import type { ComponentChildren, VNode } from 'preact';
import type { HostedEvent } from '../../events/lock-event';
import { toLocalSpan, zoneName } from '../../time/zones';
import { knowsSignupLink, shiftPath, type Shift, type SHIFT_PAGES } from '../../volunteers/shifts';
import { catalogs } from '../../volunteers/words/catalogs';
import { otherLanguages, Page } from './page';
import { Hero } from './parts';

export interface Visit {
  event: HostedEvent;
  /** The one whose link was opened. It may be cancelled. */
  shift: Shift;
  /** The confirmed shifts that were booked with it. */
  submission: Shift[];
  now: Date;
}

interface PrivatePageProps {
  visit: Visit;
  page: (typeof SHIFT_PAGES)[number];
  title: string;
  /** Whether the title is good news. */
  done?: boolean;
  children: ComponentChildren;
}

export function PrivatePage({
  visit: { event, shift },
  page,
  title,
  done,
  children,
}: PrivatePageProps): VNode {
  // A form, since the choice is stored for the signup's emails.
  const footer = (
    <form method="post" action={`${shiftPath('signups', shift)}/language`}>
      <p>{catalogs[shift.language].privacy}</p>
      <input type="hidden" name="page" value={page} />
      {otherLanguages(shift.language).map((other) => (
        <button class="link" name="language" value={other} lang={other}>
          {catalogs[other].languageName}
        </button>
      ))}
    </form>
  );
  return (
    <Page language={shift.language} title={joinDetails(title, event.title)} footer={footer}>
      <Hero
        icon={done ? 'check' : 'calendar'}
        title={title}
        text={joinDetails(event.title, event.location)}
      />
      {children}
    </Page>
  );
}

export function ShiftLine({
  event,
  shift,
  children,
}: Pick<Visit, 'event' | 'shift'> & { children?: ComponentChildren }): VNode {
  const { spot, language, name, places } = shift;
  const zone = event.org.timezone;
  return (
    <div class="row shift">
      <div class="grow">
        <strong id={`job-${shift.id}`}>{spot.title}</strong>
        <p class="soft">
          {formatWhen(toLocalSpan(spot, zone), { language })} {zoneName(spot.startsAt, zone)}
        </p>
        {places > 1 && <p class="soft">{catalogs[language].shift.party(name, places)}</p>}
        {spot.instructions && <p class="soft typed">{spot.instructions}</p>}
      </div>
      {children}
    </div>
  );
}

export function OpenSpotsLink({ event, shift }: Visit): VNode | null {
  if (!event.signupsOpen || !knowsSignupLink(shift, event)) return null;
  return (
    <a class="button quiet" href={`/public/${event.signupSlug}?lang=${shift.language}`}>
      {catalogs[shift.language].mine.seeOpenSpots}
    </a>
  );
}

export function MySignupsLink({ shift, label }: { shift: Shift; label: string }): VNode {
  return (
    <a class="button quiet" href={shiftPath('signups', shift)}>
      {label}
    </a>
  );
}
