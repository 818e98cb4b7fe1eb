import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy to `targetPort` that can stop forwarding, as a failover does. */
export async function startDatabaseProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  /** The open connections from the API, by whether they are still forwarded. */
  const forwardedClients = new Set<Socket>();
  const silencedClients = new Set<Socket>();
  let isForwarding = true;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // Either peer may reset its connection. 'close' follows, and handles that.
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardClient(client: Socket) {
    const database = trackSocket(connect({ port: targetPort, host: '127.0.0.1', noDelay: true }));
    const relay = (source: Socket, destination: Socket) => {
      source.on('data', (data) => forwardedClients.has(client) && destination.write(data));
      source.on('end', () => forwardedClients.has(client) && destination.end());
    };
    forwardedClients.add(client);
    relay(client, database);
    relay(database, client);
    client.on('close', () => forwardedClients.delete(client) && database.destroy());
    database.on('close', () => forwardedClients.delete(client) && client.end());
  }

  // With `allowHalfOpen`, a silenced connection does not even answer the API's FIN.
  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    trackSocket(client).resume();
    for (const event of ['end', 'close']) client.on(event, () => silencedClients.delete(client));
    if (isForwarding) forwardClient(client);
    else silencedClients.add(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Discards all traffic, and closes nothing. Open connections are never forwarded again. */
    silence() {
      isForwarding = false;
      for (const client of forwardedClients) if (!client.readableEnded) silencedClients.add(client);
      forwardedClients.clear();
    },
    forwardNewConnections() {
      isForwarding = true;
    },
    /** The silenced connections that the API has not closed. */
    countSilencedConnections: () => silencedClients.size,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
