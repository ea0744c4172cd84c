// What every email to a volunteer is made from.
import { formatDay, formatTimeSpan, type Language } from '@bunting/core';
import type { HostedEvent } from '../../events/lock-event';
import type { EmailBlock, EmailContent, EmailLink } from '../../mail/content';
import type { Email } from '../../mail/outbox';
import type { Work } from '../../parts';
import { dayIn, toLocalSpan, zoneName, type Span } from '../../time/zones';
import { shiftPath, type Shift, type Shifts } from '../shifts';
import { catalogs, type Catalog } from '../words/catalogs';

type Body = Pick<EmailContent, 'heading' | 'blocks' | 'calendar' | 'writtenByPerson'> &
  Pick<Email, 'kind' | 'priority'> & {
    /** The event's title and the date follow it in the subject. */
    subjectLead: string;
    /** The date that the subject names, where that is not the first shift's. */
    about?: Span;
  };

export class Letter {
  readonly language: Language;
  readonly words: Catalog;
  private readonly addressee: Shift;

  constructor(
    private readonly work: Pick<Work, 'publicUrl'>,
    private readonly event: HostedEvent,
    private readonly shifts: Shifts,
  ) {
    // Where a family's signups differ in name or language, the newest decides.
    this.addressee = shifts.reduce((newest, shift) => (shift.createdAt > newest.createdAt ? shift : newest));
    this.language = this.addressee.language;
    this.words = catalogs[this.language];
  }

  /** The day, and the hours with their zone. */
  when(span: Span): string[] {
    const { language } = this;
    const zone = this.event.org.timezone;
    const local = toLocalSpan(span, zone);
    return [
      formatDay(local.startsLocal, 'longWithYear', language),
      `${formatTimeSpan(local, { language })} ${zoneName(span.startsAt, zone)}`,
    ];
  }

  links(shift: Shift): EmailLink[] {
    return [
      { label: this.words.shift.change, url: this.work.publicUrl + shiftPath('change', shift) },
      { label: this.words.shift.cancel, url: this.work.publicUrl + shiftPath('cancel', shift) },
    ];
  }

  /** Everything that someone needs to turn up for a shift, or to get out of it. */
  shiftCard(shift: Shift): EmailBlock {
    const lines = [
      ...this.when(shift.spot),
      this.event.location,
      this.words.shift.party(shift.name, shift.places),
      shift.spot.instructions,
    ];
    return { type: 'card', title: shift.spot.title, lines: lines.filter(Boolean), links: this.links(shift) };
  }

  saying({ kind, priority, subjectLead, about = this.shifts[0].spot, ...body }: Body): Email {
    const { id, title, org, contact } = this.event;
    return {
      kind,
      priority,
      recipient: this.addressee.email,
      orgId: org.id,
      topic: id,
      content: {
        ...body,
        senderName: org.name,
        recipientName: this.addressee.name,
        replyTo: { name: contact.name, address: contact.email },
        language: this.language,
        subject: `${subjectLead}: ${title}, ${formatDay(dayIn(about.startsAt, org.timezone), 'short', this.language)}`,
        footer: this.words.emails.footer(org.name, contact.name),
      },
    };
  }
}
