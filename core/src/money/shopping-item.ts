import { z } from 'zod';
import { centsField } from '../amounts/amounts';
import { idField, optionalLine, ownIdShape, requiredLine } from '../fields';
import { LIMITS } from '../limits';
import { can, canActFor, type Actor } from '../permissions';

export const shoppingItemSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  store: z.string(),
  name: z.string(),
  quantity: z.string(),
  /** For the whole quantity. */
  estCostCents: z.number(),
  buyerId: z.string().nullable(),
  bought: z.boolean(),
  /** Null until it is bought. */
  actualCostCents: z.number().nullable(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

const editable = z.object({
  name: requiredLine('Enter what to buy.'),
  store: optionalLine().optional(),
  quantity: optionalLine(LIMITS.characters.name).optional(),
  estCostCents: centsField.optional(),
  buyerId: idField.nullish(),
  bought: z.boolean('An item is either bought or not.').optional(),
  actualCostCents: centsField.nullish(),
});

export const newShoppingItemSchema = editable.extend(ownIdShape);
export type NewShoppingItem = z.infer<typeof newShoppingItemSchema>;

export const shoppingItemChangesSchema = editable.partial();
export type ShoppingItemChanges = z.infer<typeof shoppingItemChangesSchema>;

/** A viewer may say whether their own item is bought and what it cost, and change nothing else. */
export function canChangeShoppingItem(
  actor: Actor,
  item: Pick<ShoppingItem, 'buyerId'>,
  changes: ShoppingItemChanges,
): boolean {
  const isOnlyPurchase = Object.keys(changes).every((field) => ['bought', 'actualCostCents'].includes(field));
  return isOnlyPurchase ? canActFor(actor, item.buyerId) : can(actor, 'editPlans');
}
