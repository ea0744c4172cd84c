import { expect, test } from 'vitest';
import { downloadName, fitFileName, formatSize, newUploadSchema } from './file';

test.for([
  ['IMG_4021.HEIC', 'image/jpeg', 'IMG_4021.jpg'],
  ['DJ contract', 'application/pdf', 'DJ contract.pdf'],
  ['invoice.html', 'application/pdf', 'invoice.html.pdf'],
  ['..\\..\\Map 10/23', 'image/png', 'Map 10-23.png'],
  ['..', 'text/plain', 'file.txt'],
])('%j of type %s is saved as %j', ([name, mime, saved]) => {
  expect(downloadName({ name, mime })).toBe(saved);
});

test('sizes read as people say them', () => {
  expect([1, 348_160, 1_258_291, 20 * 1024 * 1024].map(formatSize)).toEqual([
    '1 KB',
    '340 KB',
    '1.2 MB',
    '20 MB',
  ]);
});

test('a long name is cut to one that the server takes', () => {
  const name = fitFileName(`x${'🎈'.repeat(150)}`);
  expect(newUploadSchema.parse({ kind: 'photo', name }).name).toBe(`x${'🎈'.repeat(99)}`);
});
