import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'axios';
import { createApp } from '../../App';
import { hideToast } from '../../src/components';
import { device } from '../../src/device/device';
import { useSession } from '../../src/stores/session.store';

/** Call once in a test file: the whole app with the phone's own Device, against a real server with the demo group. */
export function setUpPhone() {
  let server;
  let apiUrl;

  async function ask(...question) {
    server.send(question);
    return (await once(server, 'message'))[0];
  }

  beforeAll(async () => {
    server = fork('test/phone/demo-server.ts', { execArgv: ['--import', 'tsx'] });
    [apiUrl] = await once(server, 'message');
  });
  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });
  afterEach(async () => {
    await cleanupAsync();
    hideToast();
    await Promise.all([AsyncStorage.clear(), device.tokenStorage.clear()]);
  });

  /** Starts the app afresh, with whatever the phone has stored. */
  async function launch() {
    await cleanupAsync();
    useSession.setState(useSession.getInitialState(), true);
    const App = createApp({ device, apiUrl });
    render(<App />);
  }

  const clientWith = (token) => create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } });

  return {
    launch,
    clientOf: async (role) => clientWith((await ask('signIn', role)).token),
    mailTo: (address) => ask('mailTo', address),
    /** Gives an API client of the same person. */
    async launchAs(role) {
      const { email, token } = await ask('signIn', role);
      await device.tokenStorage.write(token);
      await AsyncStorage.setItem('bunting.session', JSON.stringify({ email }));
      await launch();
      return clientWith(token);
    },
  };
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** By its label, since its role differs between iOS and Android. */
export async function openHomeTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function signOut() {
  await openHomeTab('More');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await screen.findByText('Email me a code');
}
