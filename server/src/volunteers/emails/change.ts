import type { HostedEvent } from '../../events/lock-event';
import type { EmailBlock, EmailLink } from '../../mail/content';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { calendarEntryOf } from '../calendar-entry';
import { shiftMoved, spotOf, wasRelocated, wasRetimed, type Change } from '../shift-changes';
import type { Shift } from '../shifts';
import { Letter } from './letter';

export function changeEmail(
  work: Work,
  event: Change<HostedEvent>,
  shifts: [Change<Shift>, ...Change<Shift>[]],
): Email {
  const [first, ...rest] = shifts;
  const letter = new Letter(work, event.after, [first.after, ...rest.map(({ after }) => after)]);
  const words = letter.words.emails.change;

  function sideBySide<Thing>(
    title: string,
    change: Change<Thing>,
    describe: (thing: Thing) => string[],
    links?: EmailLink[],
  ): EmailBlock {
    return {
      type: 'change',
      title,
      before: { label: words.before, lines: describe(change.before) },
      after: { label: words.after, lines: describe(change.after) },
      links,
    };
  }

  function shiftBlocks(shift: Change<Shift>): EmailBlock[] {
    const { before, after } = shift;
    if (!shiftMoved(shift)) return [letter.shiftCard(after)];
    if (before.spotId === after.spotId) {
      return [
        sideBySide(
          words.yourShiftAt(after.spot.title),
          spotOf(shift),
          (spot) => letter.when(spot),
          letter.links(after),
        ),
      ];
    }
    return [
      sideBySide(words.yourShift, spotOf(shift), (spot) => [spot.title, ...letter.when(spot)]),
      letter.shiftCard(after),
    ];
  }

  return letter.saying({
    kind: 'change',
    priority: 'ordinary',
    subjectLead: words.subject,
    heading: words.heading(event.after.title),
    blocks: [
      { type: 'paragraph', text: words.intro },
      ...(wasRetimed(event) ? [sideBySide(words.eventTime, event, (span) => letter.when(span))] : []),
      ...(wasRelocated(event)
        ? [sideBySide(words.place, event, ({ location }) => [location || words.noPlace])]
        : []),
      ...shifts.flatMap(shiftBlocks),
    ],
    calendar: {
      method: 'REQUEST',
      entries: shifts.map(({ after }) => calendarEntryOf(event.after, after, work.now)),
    },
  });
}
