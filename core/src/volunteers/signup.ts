import { z } from 'zod';
import { instantField } from '../fields';

export const SIGNUP_STATUSES = ['confirmed', 'cancelled'] as const;

export const signupSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  comment: z.string().nullable(),
  places: z.number(),
  status: z.enum(SIGNUP_STATUSES),
  reminderSentAt: instantField.nullable(),
  createdAt: instantField,
});
export type Signup = z.infer<typeof signupSchema>;
