import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { setUpPhone, signOut, tap, type } from './phone';
import { moveApp } from './system/app-state';
import { tray } from './system/notifications';

const phone = setUpPhone();

/** Opens the viewer's app, and has the admin assign them tasks while it is briefly in the background. */
async function assignToViewer(...titles) {
  const admin = await phone.clientOf('admin');
  const viewer = await phone.clientOf('viewer');
  const [{ id: orgId, memberId }] = (await viewer.get('/orgs')).data;
  const event = (await admin.get(`/orgs/${orgId}/events`)).data.find(
    ({ title }) => title === 'School Carnival',
  );
  await viewer.post(`/orgs/${orgId}/notifications/read`, {});

  await phone.launchAs('viewer');
  await screen.findByText('School Carnival');
  moveApp('background');
  tray.banners = [];
  for (const title of titles) {
    await admin.post(`/events/${event.id}/tasks`, {
      title,
      notes: `Notes on ${title}`,
      assigneeId: memberId,
    });
  }
  moveApp('active');
}

test('acceptance check 3: an assignment becomes a banner on the phone, which opens the task', async () => {
  await assignToViewer('Buy plates');
  await waitFor(() =>
    expect(tray.banners).toMatchObject([{ title: 'You were assigned: Buy plates', body: 'School Carnival' }]),
  );
  tray.tap(tray.banners[0]);
  expect(await screen.findByText('Notes on Buy plates')).toBeOnTheScreen();
});

test('a form that is open when a banner is tapped waits on its own screen, with what was typed', async () => {
  const api = await phone.launchAs('editor');
  const [{ id: orgId }] = (await api.get('/orgs')).data;
  await tap('New event');
  await type('Title', 'Bake Sale');

  tray.tap({ data: { target: { orgId } } });
  await screen.findByRole('heading', { name: 'Notifications' });
  expect(screen.queryByDisplayValue('Bake Sale')).not.toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByDisplayValue('Bake Sale')).toBeOnTheScreen();
});

test('several share one banner, which opens their list even when the tap starts the app', async () => {
  await assignToViewer('Buy ice', 'Buy cups', 'Buy straws');
  await waitFor(() =>
    expect(tray.banners).toMatchObject([{ title: 'You were assigned: Buy ice (and 2 more)' }]),
  );
  await cleanupAsync();
  tray.tap(tray.banners[0]);
  await phone.launch();
  expect(await screen.findByText('3 unread')).toBeOnTheScreen();
});

test('signing out takes the banners away', async () => {
  await assignToViewer('Buy tape');
  await waitFor(() => expect(tray.banners).toHaveLength(1));
  await signOut();
  expect(tray.banners).toEqual([]);
});

test("without permission it shows inside the app, and settings lead to the phone's own", async () => {
  tray.permission = { status: 'denied', granted: false, canAskAgain: false };
  await assignToViewer('Buy napkins');
  expect(await screen.findByText('You were assigned: Buy napkins')).toBeOnTheScreen();

  await tap('Notifications, 1 unread');
  await tap('Notification settings');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
});
