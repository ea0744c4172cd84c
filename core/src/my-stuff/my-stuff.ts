import { z } from 'zod';
import { shoppingItemSchema } from '../money/shopping-item';
import { taskSchema } from '../plan/task';
import { spotSchema } from '../volunteers/spot';

const eventTitleShape = { eventTitle: z.string() };

/** One member's share of all events. */
export const myStuffSchema = z.object({
  /** Open ones, by due date. */
  tasks: taskSchema.extend(eventTitleShape).array(),
  /** Those still to buy. */
  shoppingItems: shoppingItemSchema.extend(eventTitleShape).array(),
  /** The spots that the member's address is signed up for, until they end. */
  shifts: spotSchema
    .omit({ needed: true, confirmed: true })
    .extend({ ...eventTitleShape, location: z.string(), places: z.number() })
    .array(),
});
export type MyStuff = z.infer<typeof myStuffSchema>;
export type MyTask = MyStuff['tasks'][number];
export type MyItem = MyStuff['shoppingItems'][number];
export type MyShift = MyStuff['shifts'][number];
