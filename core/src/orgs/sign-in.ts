import { z } from 'zod';
import { emailField } from '../fields';

export const SIGN_IN_CODE = { digits: 6, minutes: 10 } as const;

const NOT_A_CODE = `Enter the ${SIGN_IN_CODE.digits} digits from the email.`;

export const codeRequestSchema = z.object({ email: emailField });

export const codeEntrySchema = codeRequestSchema.extend({
  code: z
    .string(NOT_A_CODE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), NOT_A_CODE),
});
export type CodeEntry = z.infer<typeof codeEntrySchema>;

export const signedInSchema = z.object({ token: z.string(), foundedOrgId: z.string().optional() });
export type SignedIn = z.infer<typeof signedInSchema>;
