import {
  countOf,
  formatDayFrom,
  formatTime,
  joinDetails,
  newAnnouncementSchema,
  timeOf,
} from '@bunting/core';
import type { ReactNode } from 'react';
import {
  FormSheet,
  Loaded,
  Notice,
  SectionHeading,
  Sheet,
  showToast,
  Stack,
  Text,
  TextField,
  useForm,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useAnnouncements, useSendAnnouncement } from '../../../../services/announcements.service';
import { usePeople } from '../../../../services/members.service';
import { useNewId } from '../../../../utils/use-new-id';

interface AnnouncementSheetProps {
  eventId: string;
  recipients: number;
  onClose: () => void;
}

const TITLE = 'Send announcement';

function SentAnnouncements({ eventId }: Pick<AnnouncementSheetProps, 'eventId'>): ReactNode {
  const { org } = useBoard();
  const people = usePeople();
  return (
    <Loaded queries={[useAnnouncements(eventId)]}>
      {(sent) =>
        sent.length > 0 && (
          <Stack gap="sm">
            <SectionHeading title="Already sent" />
            {sent.map(({ id, subject, body, sentBy, sentLocal, recipientCount }) => (
              <Stack key={id}>
                <Text variant="row">{subject}</Text>
                <Text variant="detail">
                  {joinDetails(
                    people.find(sentBy)?.name,
                    `${formatDayFrom(org.today, sentLocal)}, ${formatTime(timeOf(sentLocal))}`,
                    `to ${countOf(recipientCount, 'volunteer')}`,
                  )}
                </Text>
                <Text selectable>{body}</Text>
              </Stack>
            ))}
          </Stack>
        )
      }
    </Loaded>
  );
}

export function AnnouncementSheet({ eventId, recipients, onClose }: AnnouncementSheetProps): ReactNode {
  const id = useNewId();
  const correctionId = useNewId();
  const send = useSendAnnouncement(eventId);
  const form = useForm({
    schema: newAnnouncementSchema,
    startingValues: { subject: '', body: '' },
    async save(announcement) {
      const { recipientCount, subject, body } = await send({ ...announcement, id });
      // An earlier try got through unanswered, and the text was changed since. The new text must go too.
      if (subject !== announcement.subject || body !== announcement.body)
        await send({ ...announcement, id: correctionId });
      onClose();
      showToast(`On its way to ${countOf(recipientCount, 'volunteer')}.`);
    },
  });

  if (recipients === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Notice text="Nobody has signed up yet. Share the signup link first; then you can write to everyone at once." />
        <SentAnnouncements eventId={eventId} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={TITLE}
      submitLabel={`Send to ${countOf(recipients, 'volunteer')}`}
      onClose={onClose}
    >
      <Notice text={`${countOf(recipients, 'volunteer')} will get this, each in an email of their own.`} />
      <TextField form={form} name="subject" label="Subject" />
      <TextField form={form} name="body" label="Message" kind="paragraphs" />
      <SentAnnouncements eventId={eventId} />
    </FormSheet>
  );
}
