import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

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

export async function untilMetroAnswers(port: number): Promise<void> {
  const answers = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) await sleep(200);
}
