import { setImmediate as nextTurn } from 'node:timers/promises';

type Read<Answer> = (key: string) => Promise<Answer>;

/**
 * Those who ask for the same thing in one turn of the event loop share one read. It starts after the last of
 * them has asked, and nobody joins it later, so no answer is older than its question.
 */
export function readTogether<Answer>(read: Read<Answer>): Read<Answer> {
  const aboutToStart = new Map<string, Promise<Answer>>();

  async function readNextTurn(key: string): Promise<Answer> {
    await nextTurn();
    aboutToStart.delete(key);
    return read(key);
  }

  return (key) => {
    const answer = aboutToStart.get(key) ?? readNextTurn(key);
    aboutToStart.set(key, answer);
    return answer;
  };
}
