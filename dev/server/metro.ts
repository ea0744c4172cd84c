import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

interface MetroOptions {
  port: number;
  lan: boolean;
  apiUrl: string;
}

/** Runs Expo in dev/, whose own entry and config make it the dev build of the app. */
export function startMetro({ port, lan, apiUrl }: MetroOptions): ChildProcess {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', '--port', String(port), lan ? '--lan' : '--localhost'], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
}
