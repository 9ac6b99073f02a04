import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const PORTAL =
  'HTTP/1.1 200 OK\r\nContent-Type: text/html\r\nConnection: close\r\n\r\n<h1>Log in</h1>';

/** The air between a phone and the test's server: it counts what crosses, and can fail. */
export const openNetwork = async (serverUrl: string) => {
  const sockets = new Set<Socket>();
  const network = {
    url: '',
    state: 'up' as 'up' | 'down' | 'portal' | 'losing replies' | 'silent',
    bytes: 0,
    /** Requests that reached the server, as text. */
    requests: [] as string[],
    requestsTo: (path: string) => network.requests.filter(text => text.includes(`${path} HTTP/`)),
    close: () => {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };

  const relay = createServer({ noDelay: true }, phone => {
    const server = connect({
      port: Number(new URL(serverUrl).port),
      host: '127.0.0.1',
      noDelay: true,
    });
    let current = -1;
    for (const [socket, other] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => other.end());
    }
    phone.on('data', chunk => {
      if (network.state === 'down') return phone.destroy();
      if (network.state === 'portal') return phone.end(PORTAL);
      if (network.state === 'silent') return;
      network.bytes += chunk.length;
      if (/^[A-Z]+ \//.test(String(chunk))) current = network.requests.push('') - 1;
      if (current in network.requests) network.requests[current] += chunk;
      server.write(chunk);
    });
    server.on('data', chunk => {
      if (network.state === 'silent') return;
      if (network.state !== 'up') return phone.destroy();
      network.bytes += chunk.length;
      phone.write(chunk);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  network.url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return network;
};
