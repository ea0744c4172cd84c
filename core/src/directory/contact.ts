import { z } from 'zod';
import { emailField, optionalLine, ownIdShape, paragraphs, personNameField, phoneField } from '../fields';
import { LIMITS } from '../limits';

export const CONTACT_KINDS = ['vendor', 'donor'] as const;

export const contactSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  kind: z.enum(CONTACT_KINDS),
  name: z.string(),
  company: z.string(),
  email: z.string(),
  phone: z.string(),
  notes: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;

const emailOrEmptyField = optionalLine(LIMITS.characters.email)
  .toLowerCase()
  .superRefine((text, context) => {
    const fault = text && emailField.safeParse(text).error?.issues[0]?.message;
    if (fault) context.addIssue(fault);
  });

const editable = z.object({
  kind: z.enum(CONTACT_KINDS, 'Choose vendor or donor.'),
  name: personNameField,
  company: optionalLine().optional(),
  email: emailOrEmptyField.optional(),
  phone: phoneField.optional(),
  notes: paragraphs().optional(),
});

export const newContactSchema = editable.extend(ownIdShape);
export type NewContact = z.infer<typeof newContactSchema>;

export const contactChangesSchema = editable.partial();
export type ContactChanges = z.infer<typeof contactChangesSchema>;
