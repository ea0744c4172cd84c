import { screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { device } from '../../src/device/device';
import { setUpPhone, tap } from './phone';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const phone = setUpPhone();

beforeEach(() => {
  for (const call of [shareAsync, createEventInCalendarAsync, printAsync]) call.mockReset();
  // The phone's PDF engine is not here, so this PDF holds the document as it was handed over.
  printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: 'file:///out-of-reach/printed.pdf',
    base64: base64 && Buffer.from(html).toString('base64'),
  }));
});

async function chooseForCarnival(menuItem) {
  const api = await phone.launchAs('viewer');
  await tap(/School Carnival/);
  await tap('Event options');
  await tap(menuItem);
  return api;
}

test('acceptance check 11: Export PDF opens the share sheet with the plan', async () => {
  await chooseForCarnival('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const shared = new File(uri);
  expect([shared.name, mimeType]).toEqual(['School Carnival plan.pdf', 'application/pdf']);
  expect(await shared.text()).toMatch(/Food.*Buy plates.*Ring toss.*Ben Okafor.*Shopping.*Costco/s);
});

test('prints the plan, and takes a dismissed print dialog calmly', async () => {
  await chooseForCarnival('Print the plan');
  await waitFor(() => expect(printAsync.mock.lastCall[0].html).toContain('Buy plates'));

  const failure = (code) => Object.assign(new Error(code), { code });
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(device.printing.print('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(device.printing.print('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test("fills the system's calendar form with the event", async () => {
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved', id: '1' });
  const api = await chooseForCarnival('Add to phone calendar');
  await screen.findByText('School Carnival is in your calendar.');

  const [org] = (await api.get('/orgs')).data;
  const carnival = (await api.get(`/orgs/${org.id}/events`)).data.find(
    ({ title }) => title === 'School Carnival',
  );
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'School Carnival',
    startDate: new Date(carnival.startsAt),
    endDate: new Date(carnival.endsAt),
    allDay: false,
    timeZone: 'America/New_York',
    location: carnival.location,
    notes: carnival.description,
  });
});

test('a refused calendar is explained with a way to settings, and the PDF still works', async () => {
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  await chooseForCarnival('Add to phone calendar');
  await screen.findByText("Bunting can't reach your calendar");
  await tap('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();

  await tap('Event options');
  await tap('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
});

test.each([
  ['50/50 raffle: 100% fun?.pdf', '50-50 raffle- 100- fun-.pdf'],
  ['../plan.pdf', '-.-plan.pdf'],
  [`${'🎉'.repeat(100)}.pdf`, `${'🎉'.repeat(60)}.pdf`],
])('shares a file under a name that the phone can store (%#)', async (name, stored) => {
  await device.sharing.shareFile({ name, mime: 'application/pdf', content: 'plan' });
  expect(decodeURIComponent(shareAsync.mock.lastCall[0])).toBe(`${Paths.cache.uri}shared/${stored}`);
});
