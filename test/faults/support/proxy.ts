import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands in for the network between the server and something that it depends on. */
async function startProxy(target) {
  const sockets = new Set();
  const links = new Set();
  let state = 'open';

  const keep = (socket) => {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  };

  const listener = createServer({ noDelay: true }, (near) => {
    keep(near);
    if (state === 'cut') return near.resetAndDestroy();
    if (state === 'silent') return near.resume();
    const far = keep(connect({ ...target, noDelay: true }));
    links.add(near);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => links.has(near) && to.write(bytes));
      from.on('close', () => links.has(near) && to.end());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: listener.address().port,
    /** Breaks every connection, and each new one. */
    cut,
    /** Drops every packet. Neither end of a connection ever hears from the other again, not even that it closed. */
    silence() {
      state = 'silent';
      links.clear();
    },
    /** Lets new connections through. */
    restore: () => (state = 'open'),
    async stop() {
      cut();
      await once(listener.close(), 'close');
    },
  };
}

export async function proxyDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return { ...proxy, url: url.href };
}

export async function proxyMail(smtpUrl) {
  const url = new URL(smtpUrl);
  const proxy = await startProxy({ host: url.hostname, port: url.port });
  return { ...proxy, url: Object.assign(url, { port: proxy.port }).href };
}
