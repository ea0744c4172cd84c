import { z } from 'zod';
import {
  chosenIdsSchema,
  idField,
  localTimeField,
  ownIdShape,
  paragraphs,
  timeSpanShape,
  titleField,
} from '../fields';
import { LIMITS } from '../limits';

export const spotSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  areaId: z.string().nullable(),
  title: z.string(),
  instructions: z.string(),
  ...timeSpanShape,
  needed: z.number(),
  /** Places taken. A family of three counts three. */
  confirmed: z.number(),
});
export type Spot = z.infer<typeof spotSchema>;

export function placesLeft({ needed, confirmed }: Pick<Spot, 'needed' | 'confirmed'>): number {
  return Math.max(0, needed - confirmed);
}

export interface Coverage {
  needed: number;
  filled: number;
  spotsShort: number;
}

export function coverageOf(spots: readonly Pick<Spot, 'needed' | 'confirmed'>[]): Coverage {
  return {
    needed: spots.reduce((sum, spot) => sum + spot.needed, 0),
    filled: spots.reduce((sum, spot) => sum + spot.needed - placesLeft(spot), 0),
    spotsShort: spots.filter((spot) => placesLeft(spot) > 0).length,
  };
}

const PEOPLE_NEEDED = `Enter a number from 1 to ${LIMITS.peoplePerSpot}.`;

const editable = z.object({
  title: titleField,
  startsLocal: localTimeField,
  endsLocal: localTimeField,
  needed: z.int(PEOPLE_NEEDED).min(1, PEOPLE_NEEDED).max(LIMITS.peoplePerSpot, PEOPLE_NEEDED),
  areaId: idField.nullish(),
  instructions: paragraphs(LIMITS.characters.comment).optional(),
});

export const newSpotSchema = editable.extend(ownIdShape);

export const spotChangesSchema = editable.partial();
export type SpotChanges = z.infer<typeof spotChangesSchema>;

export const jobChangeSchema = chosenIdsSchema.extend({
  changes: spotChangesSchema.omit({ startsLocal: true, endsLocal: true }),
});
export type JobChange = z.infer<typeof jobChangeSchema>;

export const qrCodeSchema = z.object({ url: z.string(), svg: z.string() });
export type QrCode = z.infer<typeof qrCodeSchema>;
