import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Below the ports that the system hands out itself, so that no connection takes it before the server listens. */
export function freePort() {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(12_000, 32_000), 32_767) });
}
