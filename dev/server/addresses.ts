import getPort from 'get-port';
import { lanNetwork } from 'lan-network';

export const LOOPBACK = '127.0.0.1';

export type Ports = Record<'api' | 'metro' | 'smtp' | 'inbox', number>;

/** The usual ports where they are free, and any others where they are not. */
export async function chooseAddresses(lan: boolean): Promise<{ host: string; ports: Ports }> {
  const freePort = (port: number): Promise<number> => getPort({ port, host: LOOPBACK });
  return {
    host: lan ? (await lanNetwork()).address : 'localhost',
    ports: {
      api: await freePort(Number(process.env.PORT ?? 3000)),
      metro: await freePort(8081),
      smtp: await freePort(1025),
      inbox: await freePort(1080),
    },
  };
}
