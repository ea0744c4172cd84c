import { networkInterfaces } from 'node:os';
import getPort from 'get-port';

export const LOOPBACK = '127.0.0.1';

export type Ports = Record<'api' | 'metro' | 'smtp' | 'inbox', number>;

function lanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!outward) throw new Error('--lan needs this computer to be on a network that the phone is on too.');
  return outward.address;
}

/** The usual ports where they are free, and any others where they are not. */
export async function chooseAddresses(lan: boolean): Promise<{ host: string; ports: Ports }> {
  const freePort = (port: number): Promise<number> => getPort({ port, host: LOOPBACK });
  return {
    host: lan ? lanAddress() : 'localhost',
    ports: {
      api: await freePort(Number(process.env.PORT ?? 3000)),
      metro: await freePort(8081),
      smtp: await freePort(1025),
      inbox: await freePort(1080),
    },
  };
}
