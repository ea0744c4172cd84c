import { test as base } from 'vitest';
import { createBoard } from './board';
import { startBunting } from './bunting';

/** Each test gets a server of its own, and on request a board, its carnival, and a spot for two in it. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  bunting: async ({}, provide) => {
    const bunting = await startBunting();
    await provide(bunting);
    await bunting.stop();
  },
  board: async ({ bunting }, provide) => provide(await createBoard(bunting)),
  event: async ({ board }, provide) => provide(await board.addEvent()),
  spot: async ({ event }, provide) => provide(await event.addSpot()),
});
