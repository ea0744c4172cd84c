import { expect, test, vi } from 'vitest';
import { readTogether } from './read-together';

test('those who ask at once share a read, each of their own key', async () => {
  const read = vi.fn(async (key) => key.toUpperCase());
  const ask = readTogether(read);
  expect(await Promise.all([ask('fair'), ask('run'), ask('fair')])).toEqual(['FAIR', 'RUN', 'FAIR']);
  expect(read).toHaveBeenCalledTimes(2);
});

test('nobody is given a read that began before they asked', async () => {
  const answerers = [];
  const ask = readTogether(() => new Promise((resolve) => answerers.push(resolve)));
  const early = ask('fair');
  await expect.poll(() => answerers).toHaveLength(1);
  const late = ask('fair');
  await expect.poll(() => answerers).toHaveLength(2);

  answerers[0]('1 place left');
  answerers[1]('full');
  expect(await Promise.all([early, late])).toEqual(['1 place left', 'full']);
});

test('a failed read is not kept', async () => {
  const ask = readTogether(vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('open'));
  await expect(ask('fair')).rejects.toThrow('down');
  expect(await ask('fair')).toBe('open');
});
