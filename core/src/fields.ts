// The rules for each kind of input, shared by the app's forms and the server's routes.
import { z } from 'zod';
import { LIMITS } from './limits';
import { countOf } from './words';

const { characters, years } = LIMITS;

// Neither PostgreSQL nor a page can hold these, or half of an emoji.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

function typedText(max: number, missing: string, tidy: (text: string) => string): z.ZodString {
  return z
    .string(missing)
    .overwrite(tidy)
    .trim()
    .max(max, { error: `Use at most ${countOf(max, 'character')}.`, abort: true })
    .refine((text) => !CONTROL_CHARACTERS.test(text), 'This holds a hidden character. Please retype it.');
}

/** One line, which may be empty. A pasted line break becomes a space. */
export function optionalLine(max: number = characters.title, missing = 'Enter some text.'): z.ZodString {
  return typedText(max, missing, (text) => text.replace(/[\t-\r\u2028\u2029]+/g, ' '));
}

export function requiredLine(missing: string, max: number = characters.title): z.ZodString {
  return optionalLine(max, missing).min(1, { error: missing, abort: true });
}

/** Several lines, which may be empty. */
export function paragraphs(max: number = characters.longText): z.ZodString {
  return typedText(max, 'Enter some text.', (text) => text.replace(/\r\n?/g, '\n'));
}

export const idField = z.guid('Choose one from the list.').toLowerCase();
export const titleField = requiredLine('Enter a title.');
export const personNameField = requiredLine('Enter a name.', characters.name);
export const phoneField = optionalLine(characters.phone);

/** A person is their address, so every spelling of it must come out the same. */
export const emailField = requiredLine('Enter an email address.', characters.email)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email address like name@example.org.');

const OUT_OF_RANGE = `Pick a date from ${years.first} to ${years.last}.`;

export function isSupportedDate(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return year >= years.first && year <= years.last;
}

/** A calendar day: `2027-10-23`. */
export const dateField = z.iso
  .date({ error: 'Pick a date from the calendar.', abort: true })
  .refine(isSupportedDate, OUT_OF_RANGE);

/** A time of day: `14:00`. */
export const timeField = z.iso.time({ precision: -1, error: 'Pick a time.' });

/** A wall-clock time in the organization's zone: `2027-10-23T14:00`. */
export const localTimeField = z
  .string('Pick a date and a time.')
  .refine(
    (local) =>
      z.regexes.date.test(local.slice(0, 10)) &&
      local[10] === 'T' &&
      timeField.safeParse(local.slice(11)).success,
    { error: 'Pick a date from the calendar, and a time.', abort: true },
  )
  .refine(isSupportedDate, OUT_OF_RANGE);

/** An instant in a response: `2027-10-23T18:00:00.000Z`. */
export const instantField = z.string().meta({ format: 'date-time' });

/** When an event or a spot happens, as instants and on the organization's wall clock. */
export const timeSpanShape = {
  startsAt: instantField,
  endsAt: instantField,
  startsLocal: z.string(),
  endsLocal: z.string(),
};

export const ENDS_TOO_EARLY = 'The end must be after the start.';

/** A create may carry its own id, so that sending it again makes no second record. */
export const ownIdShape = { id: idField.optional() };

/** The records that a call acts on together. */
export const chosenIdsSchema = z.object({
  ids: z.array(idField, 'Choose at least one.').min(1, 'Choose at least one.'),
});
