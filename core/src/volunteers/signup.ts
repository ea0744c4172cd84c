import { z } from 'zod';
import {
  emailField,
  idField,
  instantField,
  ownIdShape,
  paragraphs,
  personNameField,
  phoneField,
} from '../fields';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../words';
import { EMAIL_STATUSES } from './delivery';

export const SIGNUP_STATUSES = ['confirmed', 'cancelled'] as const;

/** A signup as organizers see it. */
export const signupSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  /** Shared by the signups that were booked together. */
  submissionId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  comment: z.string().nullable(),
  places: z.number(),
  language: z.enum(LANGUAGES),
  status: z.enum(SIGNUP_STATUSES),
  confirmation: z.enum(EMAIL_STATUSES),
  /** 'none' is for a signup made too late to get one. */
  reminder: z.enum([...EMAIL_STATUSES, 'scheduled', 'none']),
  reminderSentAt: instantField.nullable(),
  createdAt: instantField,
});
export type Signup = z.infer<typeof signupSchema>;

const PARTY_SIZE = `Choose from 1 to ${LIMITS.partySize} people.`;

export const PARTY_SIZES = Array.from({ length: LIMITS.partySize }, (_, index) => index + 1);

export const volunteerSchema = z.object({
  name: personNameField,
  email: emailField,
  phone: phoneField.nullish(),
  comment: paragraphs(LIMITS.characters.comment).nullish(),
  places: z.int(PARTY_SIZE).min(1, PARTY_SIZE).max(LIMITS.partySize, PARTY_SIZE).optional(),
  language: z.enum(LANGUAGES, 'Choose English or Spanish.').optional(),
});
export type Volunteer = z.infer<typeof volunteerSchema>;

export const newSignupSchema = volunteerSchema.extend({ ...ownIdShape, spotId: idField });
export type NewSignup = z.infer<typeof newSignupSchema>;

export const signupChangesSchema = volunteerSchema.extend({ spotId: idField }).partial();
export type SignupChanges = z.infer<typeof signupChangesSchema>;

/** A family gets one email, however many shifts it took. */
export function countAddresses(signups: readonly Pick<Signup, 'email'>[]): number {
  return new Set(signups.map(({ email }) => email)).size;
}
