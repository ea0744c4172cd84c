import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import * as SecureStore from 'expo-secure-store';
import { openHomeTab, setUpPhone, signOut, tap, type } from './phone';
import { moveApp } from './system/app-state';
import { switchNetwork } from './system/network';

const phone = setUpPhone();
const BANNER = "You're offline. This is what was last loaded.";

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const { now } = Date;
afterEach(() => {
  Date.now = now;
  switchNetwork('WIFI');
});

test('a plan is still readable after a restart without a network, a week later', async () => {
  await phone.launchAs('editor');
  await tap(/School Carnival/);
  await screen.findByText('Buy plates');
  moveApp('background');
  moveApp('active');

  switchNetwork('NONE');
  Date.now = () => now() + millisecondsInWeek;
  await phone.launch();
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  await tap(/School Carnival/);
  expect(await screen.findByText('Buy plates')).toBeOnTheScreen();
});

test("an edit is blocked offline, and goes through on a network that the phone can't name", async () => {
  await phone.launchAs('editor');
  await openHomeTab('More');
  await tap(/Your name/);
  await type('Name', 'Jordan Miles-Ito');
  switchNetwork('NONE');
  await tap('Save');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  switchNetwork('UNKNOWN');
  await tap('Save');
  expect(await screen.findByText('Jordan Miles-Ito')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('signing out works offline, and leaves nothing on the phone', async () => {
  await phone.launchAs('viewer');
  await waitFor(async () => expect(await everythingStored()).toContain('School Carnival'));
  switchNetwork('NONE');
  await signOut();

  await waitFor(async () => expect(await everythingStored()).not.toMatch(/Carnival|Maple|alex/));
  expect(await SecureStore.getItemAsync('bunting.token')).toBeNull();
});
