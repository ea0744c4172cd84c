import { transfer } from './transfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload over a connection that moves only when the test says so. */
async function startUpload(onSent?) {
  const connection = {};
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      connection.totalTimeout = config.timeout;
      connection.send = (progress) => config.onUploadProgress({ progress });
      connection.answer = (data) => resolve({ data, status: 201, headers: {}, config });
      config.signal.addEventListener('abort', reject);
    });
  const outcome = transfer({ method: 'POST', url: '/files', adapter }, onSent).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...connection, outcome };
}

test('a slow upload goes on for as long as it moves, and reports its progress', async () => {
  const onSent = jest.fn();
  const upload = await startUpload(onSent);
  for (const share of [0.25, 0.5, 1]) {
    await jest.advanceTimersByTimeAsync(14_999);
    upload.send(share);
  }
  upload.answer('stored');

  expect(await upload.outcome).toBe('stored');
  expect(onSent.mock.calls).toEqual([[0.25], [0.5], [1]]);
  expect(upload.totalTimeout).toBe(0);
});

test('an upload times out after 15 seconds without progress', async () => {
  const upload = await startUpload();
  upload.send(0.5);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await upload.outcome).toMatchObject({ code: 'timeout' });
});
