import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';
import { setUpPhone, tap, type } from './phone';

const phone = setUpPhone();

async function pick(label, date) {
  await tap(label);
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await tap('Done');
}

test('signs in with the mailed code, and is still signed in after a restart', async () => {
  await phone.launch();
  await type('Email', ' Jordan@Example.org');
  await tap('Email me a code');
  await screen.findByText('Check your email');
  const [email] = await phone.mailTo('jordan@example.org');
  await type('Code', /^\d{6}$/m.exec(email.text)[0]);
  await tap('Sign in');
  await screen.findByText('School Carnival');
  expect(await SecureStore.getItemAsync('bunting.token')).toHaveLength(32);

  await phone.launch();
  expect(await screen.findByText('School Carnival')).toBeOnTheScreen();
});

test("creates an event with the phone's own pickers", async () => {
  await phone.launchAs('editor');
  await tap('New event');
  await type('Title', 'Bake Sale');
  await pick('Date', new Date(2031, 11, 12, 23, 59));
  await pick('From', new Date(2025, 0, 15, 15, 30));
  await tap('Create event');
  expect(await screen.findByText('Fri, Dec 12 · 3:30–7 PM')).toBeOnTheScreen();
});

test('hands the signup link to the share sheet inside the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await phone.launchAs('viewer');
  await tap(/School Carnival/);
  await tap('Volunteers', 'tab');
  await tap('Share signup link');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/School Carnival.*\nhttp.*\/public\/school-carnival-/),
    }),
  );
});
