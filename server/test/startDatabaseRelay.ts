import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Relays to PostgreSQL. Stopping it drops and refuses connections, as a restart does. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const relayPort = (relay.address() as AddressInfo).port;

  function stop() {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relayPort}` }).href,
    stop,
    start: () => once(relay.listen(relayPort, '127.0.0.1'), 'listening'),
  };
}
