import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOK_EVERY_MS = 5;

/** The open connections of a server, so that it can stop in good order. Requests pay nothing for it. */
export class Connections {
  private readonly open = new Set<Socket>();
  private readonly webSockets = new WeakSet<object>();

  constructor(private readonly server: Server) {
    server.on('connection', socket => {
      this.open.add(socket);
      socket.once('close', () => this.open.delete(socket));
    });
    server.on('upgrade', (_request, socket) => this.webSockets.add(socket));
  }

  /** Waits for every request to be answered, and gives how many were not. */
  finishRequests(limitMs: number): Promise<number> {
    return this.countDown(limitMs, () => {
      this.server.closeIdleConnections();
      // A browser opens spare connections that never say anything.
      return [...this.open].filter(socket => socket.bytesRead > 0 && !this.webSockets.has(socket));
    });
  }

  /** A phone with no signal never answers a WebSocket's closing words. */
  async cutAfter(limitMs: number): Promise<void> {
    await this.countDown(limitMs, () => [...this.open].filter(one => this.webSockets.has(one)));
    for (const socket of this.open) socket.destroy();
  }

  private async countDown(limitMs: number, remaining: () => Socket[]): Promise<number> {
    const deadline = performance.now() + limitMs;
    do await sleep(LOOK_EVERY_MS);
    while (remaining().length > 0 && performance.now() < deadline);
    return remaining().length;
  }
}
