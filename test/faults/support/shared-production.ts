import { afterAll } from 'vitest';
import { createBoard } from '../../support/board';
import { startProduction } from '../../support/production';

/** One production server and its board, for all the tests of a file. */
export async function shareProduction() {
  const server = await startProduction();
  afterAll(() => server.stop());
  return { server, board: await createBoard(server) };
}
