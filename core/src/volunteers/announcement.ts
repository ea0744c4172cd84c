import { z } from 'zod';
import { instantField, ownIdShape, paragraphs, requiredLine } from '../fields';

export const announcementSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  subject: z.string(),
  body: z.string(),
  sentBy: z.string(),
  sentAt: instantField,
  sentLocal: z.string(),
  recipientCount: z.number(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const newAnnouncementSchema = z.object({
  ...ownIdShape,
  subject: requiredLine('Enter a subject.'),
  body: paragraphs().min(1, 'Write your message.'),
});
export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;
