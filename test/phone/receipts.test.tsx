import { readFileSync } from 'node:fs';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { printAsync } from 'expo-print';
import { setUpPhone, tap, type } from './phone';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///camera/shot.jpg' });
    render = () => null;
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PDF = '%PDF-1.4 a receipt';
const PICTURE = new Uint8Array(readFileSync('assets/favicon.png'));

const phone = setUpPhone();

// A phone's FormData reads a `{ uri }` part from the disk. This teaches Node's the same.
const { append } = FormData.prototype;
FormData.prototype.append = function (name, part) {
  if (!part.uri) return append.call(this, name, part);
  append.call(this, name, new Blob([new File(part.uri).bytesSync()], { type: part.type }), part.name);
};

function inCache(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function choosePdf(name) {
  const file = inCache('picked.pdf', PDF);
  const asset = { uri: file.uri, name, mimeType: 'application/pdf', size: PDF.length };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  await tap('PDF');
  await screen.findByText(name);
  return file;
}

/** Makes the manipulator open any photo as one of this size. */
function photosMeasure(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: inCache('shrunk.jpg', PICTURE).uri }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

async function openCarnival(tab) {
  await tap(/School Carnival/);
  await tap(tab, 'tab');
}

async function startExpense(description) {
  const api = await phone.launchAs('editor');
  await openCarnival('Budget');
  await tap('New expense');
  await type('What it was for', description);
  await type('Amount (USD)', '12,50');
  return api;
}

/** Waits until the server has the receipt of an expense, and gives its record. */
async function receiptOf(api, description) {
  const get = async (path) => (await api.get(path)).data;
  const [org] = await get('/orgs');
  const { id } = (await get(`/orgs/${org.id}/events`)).find(({ title }) => title === 'School Carnival');
  return waitFor(async () => {
    const expense = (await get(`/events/${id}/expenses`)).find((one) => one.description === description);
    const receipt = (await get(`/events/${id}/files`)).find((file) => file.id === expense.receiptFileId);
    expect(receipt).toBeDefined();
    expect(new Directory(Paths.document, 'uploads').list()).toEqual([]);
    return receipt;
  });
}

test('acceptance check 10: a refused camera is explained with a way to Settings, and a PDF still attaches', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  const api = await startExpense('Tickets');
  await tap('Camera');
  await screen.findByText(/Bunting needs the camera/);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await choosePdf('Recibo año 2027.pdf');
  await tap('Add expense');
  expect(await receiptOf(api, 'Tickets')).toMatchObject({
    name: 'Recibo año 2027.pdf',
    mime: 'application/pdf',
  });
});

test('a photo from the camera is shrunk to 2000 px and attached', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  const { resize } = photosMeasure(3024, 4032);
  const api = await startExpense('Balloons');
  await tap('Camera');
  expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await tap('Take the photo');
  await screen.findByRole('button', { name: 'Remove Photo' });
  await tap('Add expense');

  expect(await receiptOf(api, 'Balloons')).toMatchObject({ name: 'Receipt for Balloons' });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///camera/shot.jpg');
  expect(resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
});

test('a viewer buys their item with a HEIC from the library, which is converted first', async () => {
  const asset = { uri: 'file:///library/1.heic', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const { resize, saveAsync } = photosMeasure(800, 600);
  const api = await phone.launchAs('viewer');
  await openCarnival('Shopping');
  await tap('Paper plates', 'checkbox');
  await type('Actual cost (USD)', '41');
  await tap('Photos');
  await screen.findByText('IMG_1.HEIC');
  await tap('Mark as bought');

  expect(await receiptOf(api, 'Paper plates')).toMatchObject({ kind: 'receipt' });
  expect(resize).toHaveBeenCalledWith({ width: 800, height: 600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test("a receipt added offline outlasts a restart and the purge of the picker's cache", async () => {
  const api = await phone.launchAs('editor');
  await openCarnival('Budget');
  await tap(/DJ deposit/);
  const picked = await choosePdf('Deposit.pdf');
  onlineManager.setOnline(false);
  await tap('Save');
  await screen.findByText('Waiting to upload');

  await cleanupAsync();
  picked.delete();
  onlineManager.setOnline(true);
  await phone.launch();
  expect(await receiptOf(api, 'DJ deposit')).toMatchObject({ sizeBytes: PDF.length });
});

test("a PDF opens in the system's preview", async () => {
  await phone.launchAs('viewer');
  await openCarnival('Files');
  await tap(/Bounce house agreement/);
  await tap('Open the PDF');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(await new File(printAsync.mock.lastCall[0].uri).text()).toMatch(/^%PDF.*Rental agreement/s);
});
