import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { ServerEvent } from '@outdoor/contract/endpoint';
import { SECOND } from '@outdoor/contract/time';
import { POCKETED } from '@outdoor/contract/tracking';

import type { Actor, Authenticate } from './actor';
import { HttpError } from './errors';

/**
 * Sockets belong to no course. Each event is addressed to the users who may see
 * it at the moment it is sent.
 */
export class Realtime {
  private readonly io: Server;

  constructor(httpServer: HttpServer, authenticate: Authenticate) {
    this.io = new Server(httpServer, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 4096,
      // Either side notices a silently dead link within the sum of these two.
      pingInterval: 20 * SECOND,
      pingTimeout: 10 * SECOND,
    });
    this.io.use((socket, next) => {
      authenticate(socket.handshake.auth.token).then(
        actor => {
          socket.data = actor;
          next();
        },
        (error: unknown) => {
          const data =
            error instanceof HttpError ? { code: error.code, message: error.message } : undefined;
          next(Object.assign(new Error(data?.code ?? 'unavailable'), { data }));
        }
      );
    });
    this.io.on('connection', socket => {
      const { userId, sessionId } = socket.data as Actor;
      void socket.join([userId, sessionId]);
      socket.on(POCKETED, (on: unknown) =>
        on === true ? socket.join(POCKETED) : socket.leave(POCKETED)
      );
    });
  }

  publish<Payload>(event: ServerEvent<Payload>, userIds: string[], payload: Payload): void {
    // To socket.io, no rooms means everyone.
    if (userIds.length > 0) this.io.to(userIds).emit(event.name, payload);
  }

  /** For what only a screen needs, which a phone in a pocket should not spend data on. */
  publishToScreens<Payload>(
    event: ServerEvent<Payload>,
    userIds: string[],
    payload: Payload
  ): void {
    if (userIds.length > 0) this.io.to(userIds).except(POCKETED).emit(event.name, payload);
  }

  /** For a record that reads differently to each viewer. */
  publishEach<Payload, Viewer extends { userId: string }>(
    event: ServerEvent<Payload>,
    viewers: Iterable<Viewer>,
    payloadFor: (viewer: Viewer) => Payload
  ): void {
    for (const viewer of viewers) this.publish(event, [viewer.userId], payloadFor(viewer));
  }

  disconnectSession(sessionId: string): void {
    this.io.in(sessionId).disconnectSockets(true);
  }

  /** Drops the links without a goodbye, so that every client reconnects by itself. */
  close(): void {
    this.io.engine.close();
  }
}
