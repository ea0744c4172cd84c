import { readdir, rm, writeFile } from 'node:fs/promises';
import { LIMITS } from '@bunting/core';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { deleteFile } from '../../server/src/files/files';
import { createBoard, createOtherBoard } from '../support/board';
import { startProduction } from '../support/production';
import { test } from '../support/server-test';
import { describeImage, HEIC, PDF, pdfOfSize, redAndBlue, upload } from '../support/uploads';

const onDisk = (bunting) => readdir(bunting.filesDir);
const download = (member, { id }) => member.send('GET', `/files/${id}`);

async function stored(board, event, bytes, parts?) {
  return download(board.viewer, (await upload(board.editor, event, bytes, parts)).body);
}

describe('what is stored', () => {
  test('a PDF of exactly 20 MB is stored whole, and its record hides where', async ({ board, event }) => {
    const pdf = pdfOfSize(LIMITS.uploadBytes);
    const { status, body: file } = await upload(board.editor, event, pdf, { kind: 'contract' });
    expect(status).toBe(201);
    expect(file).toMatchObject({ kind: 'contract', mime: 'application/pdf', sizeBytes: pdf.length });
    expect(file).not.toHaveProperty('storageKey');

    const { bytes, headers } = await download(board.viewer, file);
    expect(bytes.equals(pdf)).toBe(true);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('a photo is turned upright, capped at 2000 px and stripped of its location', async ({
    board,
    event,
  }) => {
    const photo = await redAndBlue(3000, 1500)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { bytes, headers } = await stored(board, event, photo);

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(await describeImage(bytes)).toEqual({
      format: 'jpeg',
      width: 1000,
      height: 2000,
      topRight: 'red',
      bottomLeft: 'blue',
    });
    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
  });

  test('HEIC photos that arrive together all become JPEGs', async ({ board, event }) => {
    for (const { bytes } of await Promise.all([1, 2, 3].map(() => stored(board, event, HEIC)))) {
      expect(await describeImage(bytes)).toEqual({
        format: 'jpeg',
        width: 2000,
        height: 1333,
        topRight: 'blue',
        bottomLeft: 'red',
      });
    }
  });

  test('the production build converts HEIC too', async ({ onTestFinished }) => {
    const production = await startProduction();
    onTestFinished(production.stop);
    const board = await createBoard(production);
    const { bytes } = await stored(board, await board.addEvent(), HEIC);
    expect(await describeImage(bytes)).toMatchObject({ format: 'jpeg', width: 2000 });
  });

  test('a small PNG stays a PNG of its size, and only images have thumbnails', async ({ board, event }) => {
    const { body: png } = await upload(board.editor, event, await redAndBlue(300, 200).png().toBuffer());
    const { body: pdf } = await upload(board.editor, event);
    const thumbnailOf = ({ id }) => board.viewer.send('GET', `/files/${id}/thumbnail`);

    expect(await describeImage((await download(board.viewer, png)).bytes)).toMatchObject({
      format: 'png',
      width: 300,
    });
    expect(await describeImage((await thumbnailOf(png)).bytes)).toMatchObject({
      format: 'jpeg',
      width: 144,
      height: 144,
    });
    expect((await thumbnailOf(pdf)).status).toBe(404);
  });

  test('names are shown and downloaded as names, and never used as paths', async ({
    bunting,
    board,
    event,
  }) => {
    const dispositions = {
      'Recibo año 2027.pdf': "filename*=UTF-8''Recibo%20a%C3%B1o%202027.pdf",
      '../../x.pdf': 'attachment; filename=x.pdf',
    };
    for (const [filename, disposition] of Object.entries(dispositions)) {
      expect((await stored(board, event, PDF, { filename })).headers.get('content-disposition')).toContain(
        disposition,
      );
    }
    expect((await event.list('files')).map(({ name }) => name)).toEqual(Object.keys(dispositions));
    expect(await onDisk(bunting)).toEqual(Array(2).fill(expect.stringMatching(/^[0-9a-f-]{36}$/)));
  });

  test("a download that its client gave up on doesn't keep the server from stopping", async ({
    bunting,
    board,
    event,
  }) => {
    const { body: file } = await upload(board.editor, event, Buffer.concat([PDF], 20_000_000));
    const { body } = await fetch(`${bunting.url}/files/${file.id}`, {
      headers: { authorization: `Bearer ${board.viewer.token}` },
    });
    await body.cancel();
    await expect(bunting.app.close()).resolves.toBeUndefined();
  });

  test('an upload that is sent again, at once or later, is stored once', async ({
    bunting,
    board,
    event,
  }) => {
    const id = crypto.randomUUID();
    const [first, second] = await Promise.all([1, 2].map(() => upload(board.editor, event, PDF, { id })));
    const later = await upload(board.editor, event, PDF, { id });
    expect([first, second, later].map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(await onDisk(bunting)).toHaveLength(1);
    expect((await download(board.viewer, { id })).bytes).toEqual(PDF);
  });

  test('notes and uploads are renamed and deleted, and neither turns into the other', async ({
    bunting,
    board,
    event,
  }) => {
    const path = `${event.path}/files`;
    const note = await board.editor.post(path, { kind: 'note', name: 'Ideas', noteText: 'More ice' });
    const { body: file } = await upload(board.editor, event);

    await board.editor.patch(`${path}/${note.id}`, { noteText: '<b>Más</b> ice' });
    await board.editor.patch(`${path}/${file.id}`, { name: 'DJ', kind: 'contract' });
    expect((await board.editor.send('PATCH', `${path}/${note.id}`, { kind: 'photo' })).status).toBe(400);
    expect((await board.editor.send('PATCH', `${path}/${file.id}`, { noteText: 'Hi' })).status).toBe(400);
    expect(await event.list('files')).toMatchObject([
      { kind: 'note', name: 'Ideas' },
      { kind: 'contract', name: 'DJ' },
    ]);
    const { text, headers } = await download(board.viewer, note);
    expect([text, headers.get('content-type')]).toEqual(['<b>Más</b> ice', 'text/plain; charset=utf-8']);

    for (const { id } of [note, file]) await board.editor.delete(`${path}/${id}`);
    expect([await event.list('files'), await onDisk(bunting)]).toEqual([[], []]);
  });
});

describe('what is refused', () => {
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

  test.for([
    ['one byte over 20 MB', () => pdfOfSize(LIMITS.uploadBytes + 1), 413, /at most 20 MB/],
    ['an empty file', () => Buffer.alloc(0), 400, /is empty/],
    [
      'HTML named .pdf',
      () => Buffer.from('<html><h1>Receipt</h1></html>'),
      415,
      /isn't a JPEG, PNG, HEIC or PDF/,
    ],
    ['a GIF', () => redAndBlue(20, 20).gif().toBuffer(), 415, /isn't a JPEG/],
    ['the start of a ZIP', () => Buffer.from('PK\x03\x04\x14\0'), 415, /isn't a JPEG/],
    ['a cut-off JPEG', () => redAndBlue(1000, 1000).jpeg().toBuffer().then(firstHalf), 400, /cut off/],
    ['a cut-off PNG', () => redAndBlue(1000, 1000).png().toBuffer().then(firstHalf), 400, /cut off/],
    ['a cut-off HEIC', () => firstHalf(HEIC), 400, /cut off/],
    [
      '121 megapixels',
      () => redAndBlue(11_000, 11_000).jpeg({ optimiseCoding: false }).toBuffer(),
      400,
      /at most 120 megapixels/,
    ],
  ])(
    '%s gets its reason, and leaves nothing behind',
    async ([, make, status, reason], { bunting, board, event }) => {
      const answer = await upload(board.editor, event, await make());
      expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(reason)]);
      expect([await event.list('files'), await onDisk(bunting)]).toEqual([[], []]);
    },
  );

  test('an upload needs one file and a kind', async ({ bunting, board, event }) => {
    const post = (...request) => board.editor.send('POST', `${event.path}/files`, ...request);
    function formWith(fileCount) {
      const form = new FormData();
      form.append('kind', 'flyer');
      for (let count = 0; count < fileCount; count++) form.append('file', new Blob([PDF]), 'flyer.pdf');
      return form;
    }

    expect((await upload(board.editor, event, PDF, { kind: 'poster' })).body.fields).toHaveProperty('kind');
    expect((await upload(board.editor, event, PDF, { kind: 'note' })).body.fields).toHaveProperty('kind');
    expect((await post(formWith(0))).body.fields).toEqual({ file: 'Choose a photo or a PDF.' });
    expect((await post({ kind: 'flyer', name: 'Flyer' })).body.fields).toHaveProperty('file');
    expect((await post(formWith(2))).body.message).toMatch(/Send one file/);
    expect((await post('cut short', { 'content-type': 'multipart/form-data; boundary=x' })).status).toBe(400);
    expect(await onDisk(bunting)).toEqual([]);
  });

  test("another organization's file looks like none at all", async ({ bunting, board, event }) => {
    const { body: file } = await upload(board.editor, event, await redAndBlue(20, 20).png().toBuffer());
    const other = await createOtherBoard(bunting);
    const underTheirEvent = `${(await other.addEvent()).path}/files/${file.id}`;

    for (const call of [
      ['GET', `/files/${file.id}`],
      ['GET', `/files/${file.id}/thumbnail`],
      ['PATCH', underTheirEvent, { name: 'Ours' }],
      ['DELETE', underTheirEvent],
    ]) {
      expect((await other.admin.send(...call)).status).toBe(404);
    }
    expect((await download(bunting.visitor, file)).status).toBe(401);
  });

  test('a viewer adds only receipts, and only where they have a purchase', async ({ board, event }) => {
    const { viewer, editor } = board;
    expect((await upload(viewer, event)).status).toBe(403);

    await editor.post(`${event.path}/expenses`, { description: 'Ice', amountCents: 500, paidBy: viewer.id });
    const { status, body: receipt } = await upload(viewer, event);
    expect(status).toBe(201);
    const refused = await Promise.all([
      upload(viewer, event, PDF, { kind: 'contract' }),
      viewer.send('POST', `${event.path}/files`, { kind: 'note', name: 'Ideas', noteText: '' }),
      viewer.send('PATCH', `${event.path}/files/${receipt.id}`, { name: 'Mine' }),
      viewer.send('DELETE', `${event.path}/files/${receipt.id}`),
    ]);
    expect(refused.map((answer) => answer.status)).toEqual([403, 403, 403, 403]);
  });
});

describe('the disk and the database stay in step', () => {
  test("a files folder that can't be written gives a clear error and no record", async ({
    bunting,
    board,
    event,
  }) => {
    await rm(bunting.filesDir, { recursive: true });
    await writeFile(bunting.filesDir, 'a file where the folder should be');
    const id = crypto.randomUUID();

    const { status, body } = await upload(board.editor, event, PDF, { id });
    expect([status, body.code]).toEqual([503, 'storage_unavailable']);
    expect(await event.list('files')).toEqual([]);

    await rm(bunting.filesDir);
    expect((await upload(board.editor, event, PDF, { id })).status).toBe(201);
  });

  test('an upload that is rolled back leaves nothing on disk', async ({ bunting, board, event }) => {
    await bunting.sql(
      `insert into files (event_id, kind, name, mime, size_bytes, note_text)
       select $1, 'note', 'Filler', 'text/plain', 0, '' from generate_series(1, 1000)`,
      [event.id],
    );
    const write = vi.spyOn(bunting.app.parts.fileStore, 'write');
    expect((await upload(board.editor, event)).body.message).toBe('An event can hold at most 1,000 files.');
    expect(write).toHaveBeenCalledOnce();
    expect(await onDisk(bunting)).toEqual([]);
  });

  test('files leave the disk only after their deletion has committed', async ({ bunting, board, event }) => {
    const { body: file } = await upload(board.editor, event);
    const rolledBack = bunting.app.transact(async (work) => {
      await deleteFile(work, event.id, file.id);
      throw new Error('Rolled back');
    });
    await expect(rolledBack).rejects.toThrow('Rolled back');
    expect((await download(board.viewer, file)).bytes).toEqual(PDF);

    await board.editor.delete(event.path);
    expect(await onDisk(bunting)).toEqual([]);
  });
});
