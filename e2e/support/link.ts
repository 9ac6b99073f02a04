import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export type Link = Awaited<ReturnType<typeof openLink>>;

export interface LinkSpeed {
  /** One way. */
  delayMs?: number;
  /** One way, shared by all connections. */
  bytesPerSecond?: number;
}

/** A slow connection that drops on demand: a TCP proxy, so that sockets suffer as requests do. */
export const openLink = async (
  serverUrl: string,
  { delayMs = 150, bytesPerSecond = 400_000 }: LinkSpeed = {}
) => {
  const sockets = new Set<Socket>();
  const busyUntil = { up: 0, down: 0 };
  let connected = true;
  let doomed: { request: RegExp; lost: () => void } | undefined;

  const drop = (): void => {
    connected = false;
    sockets.forEach(socket => socket.destroy());
  };

  const carry = (from: Socket, to: Socket, direction: keyof typeof busyUntil): void => {
    let inOrder = Promise.resolve();
    const later = (bytes: number, deliver: () => void): void => {
      const leavesAt = Math.max(Date.now(), busyUntil[direction]);
      busyUntil[direction] = leavesAt + (bytes * 1000) / bytesPerSecond;
      const arrivesAt = busyUntil[direction] + delayMs;
      inOrder = inOrder.then(() => sleep(Math.max(0, arrivesAt - Date.now()))).then(deliver);
    };
    sockets.add(from);
    from.on('data', chunk => later(chunk.length, () => to.writable && to.write(chunk)));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      later(0, () => to.end());
    });
  };

  const proxy = createServer({ noDelay: true }, phone => {
    if (!connected) return void phone.destroy();
    const port = Number(new URL(serverUrl).port);
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    carry(phone, server, 'up');
    carry(server, phone, 'down');
    phone.on('data', chunk => {
      const requestLine = /^(\w+ \S+) HTTP\//.exec(chunk.toString('latin1', 0, 2048))?.[1];
      if (!requestLine || !doomed?.request.test(requestLine)) return;
      server.once('data', drop).once('data', doomed.lost);
      doomed = undefined;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Breaks every connection and refuses new ones. The browser still believes it is online. */
    drop,
    restore: (): void => {
      connected = true;
    },
    /**
     * Runs `act`, lets the server answer the request whose "METHOD /path" matches, and drops the
     * link before that answer arrives. The link stays down until `restore`.
     */
    loseReply: async (request: RegExp, act: () => Promise<unknown>): Promise<void> => {
      await Promise.all([new Promise<void>(lost => (doomed = { request, lost })), act()]);
    },
    close: async (): Promise<void> => {
      drop();
      await once(proxy.close(), 'close');
    },
  };
};
