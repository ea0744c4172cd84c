import { z } from 'zod';

/** 'sent' means that the mail server took it; 'expired', that it could not be sent while it was of use. */
export const EMAIL_STATUSES = ['waiting', 'sent', 'refused', 'expired', 'withdrawn'] as const;
export type EmailStatus = (typeof EMAIL_STATUSES)[number];

export const STUCK_MAIL_MINUTES = 10;

export const mailHealthSchema = z.object({ stuckEmails: z.number() });
export type MailHealth = z.infer<typeof mailHealthSchema>;
