// A form that could not be accepted is shown again, with what was typed and what is wrong with it.
import { LIMITS } from '@bunting/core';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import { SignupRefusal } from '../volunteers/signups/refusals';
import type { Catalog } from '../volunteers/words/catalogs';

const typed = z.string().catch('');

const draftSchema = z.object({
  spotIds: z
    .array(z.string())
    .or(z.string().transform((id) => [id]))
    .catch([]),
  name: typed,
  email: typed,
  phone: typed,
  comment: typed,
  places: z.coerce.number().catch(1),
});
export type Draft = z.infer<typeof draftSchema>;

export function draftOf(body: unknown): Draft {
  return draftSchema.safeParse(body).data ?? draftSchema.parse({});
}

export type Faults = Partial<Record<keyof Draft, string>>;

export interface Setback {
  status: number;
  faults?: Faults;
  refusal?: SignupRefusal;
}

function faultsOf(validation: NonNullable<FastifyError['validation']>, words: Catalog['faults']): Faults {
  const faults: Faults = {};
  for (const { instancePath, keyword } of validation) {
    const [, field, item] = instancePath.split('/');
    if (field === 'name' || field === 'email' || field === 'phone' || field === 'comment') {
      const otherwise =
        (field === 'name' || field === 'email') && keyword !== 'custom' ? words[field] : words.unreadable;
      faults[field] ??= keyword === 'too_big' ? words.tooLong(LIMITS.characters[field]) : otherwise;
    } else if (field === 'places') {
      faults.places = words.places;
    } else {
      faults.spotIds = item ? words.unknownSpot : words.noSpot;
    }
  }
  return faults;
}

/** What the visitor can put right on the same page. Any other error is thrown on. */
export function setbackOf(error: unknown, { faults: words }: Catalog): Setback {
  if (error instanceof SignupRefusal) return { status: error.status, refusal: error };
  if (error instanceof Refusal && error.fields?.spotIds)
    return { status: 400, faults: { spotIds: words.unknownSpot } };
  const { validation, validationContext } = error as Partial<FastifyError>;
  if (validation && validationContext === 'body') return { status: 400, faults: faultsOf(validation, words) };
  throw error;
}
