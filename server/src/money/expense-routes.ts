import { expenseChangesSchema, expenseSchema, newExpenseSchema } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { expenses } from '../db/schema';
import { eventItemParams, eventParams, type Routes } from '../http/routes';
import { changeExpense, createExpense, deleteExpense, readExpenses } from './expenses';

export const expenseRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/expenses',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'List the expenses', params: eventParams, response: { 200: expenseSchema.array() } },
    },
    ({ params }) => readExpenses(app.parts.db, eq(expenses.eventId, params.eventId)),
  );

  app.post(
    '/events/:eventId/expenses',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add an expense',
        params: eventParams,
        body: newExpenseSchema,
        response: { 201: expenseSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(201).send(await app.transact((work) => createExpense(work, params.eventId, body))),
  );

  app.patch(
    '/events/:eventId/expenses/:itemId',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary:
          "Change an expense, and its item's cost with it. A viewer may set only the receipt of their own.",
        params: eventItemParams,
        body: expenseChangesSchema,
        response: { 200: expenseSchema },
      },
    },
    ({ caller, params, body }) =>
      app.transact((work) => changeExpense(work, caller, params.eventId, params.itemId, body)),
  );

  app.delete(
    '/events/:eventId/expenses/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete an expense, and untick its item', params: eventItemParams },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteExpense(work, params.eventId, params.itemId));
      return reply.status(204).send();
    },
  );
};
