import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setUpPhone, tap, type } from './phone';

const phone = setUpPhone();

// React Navigation gives a bottom tab the role that each platform's screen reader knows.
const TAB = /^(button|tab)$/;

test("adds an item to today's agenda", async () => {
  await phone.launchAs('editor');
  await tap('Calendar', TAB);
  await tap('Add item');
  await type('Title', 'Budget vote');
  await tap('Add to calendar');
  expect(await screen.findByLabelText(/today, selected, 1 board meeting/)).toBeOnTheScreen();
  expect(await screen.findByText('Budget vote')).toBeOnTheScreen();
});

test('ticks a task off in My Stuff', async () => {
  await phone.launchAs('viewer');
  await tap('My Stuff', TAB);
  await tap('Buy plates', 'checkbox');
  await screen.findByText('Done: Buy plates');
  await waitFor(() => expect(screen.queryAllByText('Buy plates').length).toBe(0));
});

test('calls and writes to a vendor from the directory', async () => {
  await phone.launchAs('viewer');
  await tap('More', TAB);
  await tap(/Directory/);
  await tap('Call (555) 010-0123');
  await tap('Write to gina@pizza.example.com');
  expect(openURL.mock.calls).toEqual([['tel:5550100123'], ['mailto:gina@pizza.example.com']]);
});
