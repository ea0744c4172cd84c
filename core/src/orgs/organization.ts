import { z } from 'zod';
import { emailField, personNameField, requiredLine } from '../fields';
import { ROLES } from '../permissions';

/** An organization as one of its members sees it. */
export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  /** The day it is in the organization's zone. */
  today: z.string(),
  memberId: z.string(),
  role: z.enum(ROLES),
});
export type Organization = z.infer<typeof organizationSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const newGroupSchema = z.object({
  name: requiredLine("Enter your group's name."),
  timezone: z.string('Choose a time zone.').refine(isTimeZone, 'Choose a time zone.'),
  currency: z
    .string('Choose a currency.')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as USD.'),
  adminName: personNameField,
  email: emailField,
});
export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupNameSchema = newGroupSchema.pick({ name: true });

/** A group that exists once its founder has entered the mailed code. */
export type PendingGroup = Omit<NewGroup, 'email'>;

const options = z.object({ value: z.string(), label: z.string() }).array();

export const groupOptionsSchema = z.object({ timezones: options, currencies: options });
export type GroupOptions = z.infer<typeof groupOptionsSchema>;
