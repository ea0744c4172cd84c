import {
  chosenIdsSchema,
  newTaskSchema,
  pastedPlanSchema,
  taskChangesSchema,
  taskSchema,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import { tasks } from '../db/schema';
import { found } from '../http/refusal';
import { eventItemParams, eventParams, type Routes } from '../http/routes';
import { pastePlan } from './paste-plan';
import { readTasks } from './read-tasks';
import { changeTasks, createTask, deleteTasks } from './tasks';

export const taskRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/tasks',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'List the tasks', params: eventParams, response: { 200: taskSchema.array() } },
    },
    ({ caller, params }) => readTasks(app.parts.db, caller.org.timezone, eq(tasks.eventId, params.eventId)),
  );

  app.post(
    '/events/:eventId/tasks',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a task',
        params: eventParams,
        body: newTaskSchema,
        response: { 201: taskSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.status(201).send(await app.transact((work) => createTask(work, caller, params.eventId, body))),
  );

  app.post(
    '/events/:eventId/tasks/paste',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add the areas and tasks of a pasted list, and list all tasks',
        params: eventParams,
        body: pastedPlanSchema,
        response: { 201: taskSchema.array() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await app.transact((work) => pastePlan(work, params.eventId, body));
      return reply
        .status(201)
        .send(await readTasks(app.parts.db, caller.org.timezone, eq(tasks.eventId, params.eventId)));
    },
  );

  app.patch(
    '/events/:eventId/tasks/:itemId',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'Change a task. A viewer may set only the status of their own.',
        params: eventItemParams,
        body: taskChangesSchema,
        response: { 200: taskSchema },
      },
    },
    async ({ caller, params, body }) =>
      found(
        await app.transact((work) => changeTasks(work, caller, params.eventId, [params.itemId], body)),
        'task',
      ),
  );

  app.patch(
    '/events/:eventId/tasks',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Make one change to several tasks',
        params: eventParams,
        body: chosenIdsSchema.extend({ changes: taskChangesSchema }),
        response: { 200: taskSchema.array() },
      },
    },
    ({ caller, params, body }) =>
      app.transact((work) => changeTasks(work, caller, params.eventId, body.ids, body.changes)),
  );

  app.delete(
    '/events/:eventId/tasks/:itemId',
    { config: { access: 'editPlans' }, schema: { summary: 'Delete a task', params: eventItemParams } },
    async ({ params }, reply) => {
      await app.transact((work) => deleteTasks(work, params.eventId, [params.itemId]));
      return reply.status(204).send();
    },
  );

  app.post(
    '/events/:eventId/tasks/delete',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete several tasks', params: eventParams, body: chosenIdsSchema },
    },
    async ({ params, body }, reply) => {
      await app.transact((work) => deleteTasks(work, params.eventId, body.ids));
      return reply.status(204).send();
    },
  );
};
