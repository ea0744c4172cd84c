import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, insertionOrder, mayPointAt, primaryId, textOrEmpty } from './columns';
import { events } from './events';
import { files } from './files';
import { members } from './orgs';

export const shoppingItems = pgTable(
  'shopping_items',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    position: insertionOrder(),
    store: textOrEmpty(),
    name: text().notNull(),
    quantity: textOrEmpty(),
    estCostCents: integer().notNull().default(0),
    buyerId: mayPointAt(() => members.id),
    bought: boolean().notNull().default(false),
    actualCostCents: integer(),
  },
  (item) => [
    index('shopping_items_event').on(item.eventId),
    index('shopping_items_buyer').on(item.buyerId),
    check(
      'shopping_items_costs_not_negative',
      sql`${item.estCostCents} >= 0 and ${item.actualCostCents} >= 0`,
    ),
    check('shopping_items_bought_has_cost', sql`${item.bought} = (${item.actualCostCents} is not null)`),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    id: primaryId(),
    eventId: belongsTo(() => events.id),
    position: insertionOrder(),
    shoppingItemId: mayPointAt(() => shoppingItems.id).unique('expenses_one_per_item'),
    description: text().notNull(),
    amountCents: integer().notNull(),
    paidBy: mayPointAt(() => members.id),
    receiptFileId: mayPointAt(() => files.id),
    spentOn: date().notNull(),
  },
  (expense) => [
    index('expenses_event').on(expense.eventId),
    index('expenses_receipt').on(expense.receiptFileId),
    check('expenses_amount_not_negative', sql`${expense.amountCents} >= 0`),
  ],
);
