import type { Server as HttpServer } from 'node:http';

import { Server, type Socket } from 'socket.io';

import type { ServerEvent } from '@outdoor/contract/endpoint';
import { SECOND } from '@outdoor/contract/time';
import { POCKETED } from '@outdoor/contract/tracking';

import type { Actor, Authenticate } from './actor';
import type { Cluster, Topic } from './cluster/cluster';
import { HttpError } from './errors';

interface Delivery {
  name: string;
  userIds: string[];
  payload: unknown;
  screensOnly?: boolean;
}

/**
 * Sockets belong to no course. Each event is addressed to the users who may see
 * it at the moment it is sent.
 */
export class Realtime {
  private readonly io: Server;
  private readonly otherNodes: Topic<Delivery>;
  /** By user, the ids of the sockets that are not in a pocket. */
  private readonly screens = new Map<string, string[]>();

  constructor(httpServer: HttpServer, authenticate: Authenticate, cluster: Cluster) {
    this.otherNodes = cluster.topic('event', delivery => this.deliver(delivery));
    // A client signs in again and reads everything afresh whenever it reconnects.
    cluster.missed.add(() => this.io.sockets.sockets.forEach(socket => socket.conn.close()));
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
      this.setScreen(socket, true);
      socket.on(POCKETED, (on: unknown) => this.setScreen(socket, on !== true));
      socket.on('disconnect', () => this.setScreen(socket, false));
    });
    // Events that are waiting together go out in one write.
    this.io.engine.on('flush', (link: Socket['conn']) => link.request.socket.cork());
    this.io.engine.on('drain', (link: Socket['conn']) => link.request.socket.uncork());
  }

  publish<Payload>(event: ServerEvent<Payload>, userIds: string[], payload: Payload): void {
    this.send({ name: event.name, userIds, payload });
  }

  /** To the sockets on this node that are not in a pocket. */
  showOnScreens<Payload>(event: ServerEvent<Payload>, userIds: string[], payload: Payload): void {
    this.deliver({ name: event.name, userIds, payload, screensOnly: true });
  }

  /** For a record that reads differently to each viewer. */
  publishEach<Payload, Viewer extends { userId: string }>(
    event: ServerEvent<Payload>,
    viewers: Iterable<Viewer>,
    payloadFor: (viewer: Viewer) => Payload
  ): void {
    for (const viewer of viewers) this.publish(event, [viewer.userId], payloadFor(viewer));
  }

  /** The same, for what a phone in a pocket should not spend data on. */
  publishEachToScreens<Payload, Viewer extends { userId: string }>(
    { name }: ServerEvent<Payload>,
    viewers: Iterable<Viewer>,
    payloadFor: (viewer: Viewer) => Payload
  ): void {
    for (const viewer of viewers) {
      this.send({ name, userIds: [viewer.userId], payload: payloadFor(viewer), screensOnly: true });
    }
  }

  /** On this node: each one is told of a sign-out. */
  disconnectSession(sessionId: string): void {
    this.io.in(sessionId).disconnectSockets(true);
  }

  /** Drops the links without a goodbye, so that every client reconnects by itself. */
  close(): void {
    this.io.engine.close();
  }

  /** A room of pocketed sockets would do, but socket.io copies all of it for each event it excepts. */
  private setScreen(socket: Socket, isOn: boolean): void {
    const { userId } = socket.data as Actor;
    const ids = (this.screens.get(userId) ?? []).filter(id => id !== socket.id);
    if (isOn) ids.push(socket.id);
    if (ids.length > 0) this.screens.set(userId, ids);
    else this.screens.delete(userId);
  }

  private send(delivery: Delivery): void {
    if (delivery.userIds.length === 0) return;
    this.deliver(delivery);
    this.otherNodes.tell(delivery);
  }

  private deliver({ name, userIds, payload, screensOnly }: Delivery): void {
    const rooms = screensOnly ? this.screensOf(userIds) : userIds;
    // To socket.io, no rooms means everyone.
    if (rooms.length > 0) this.io.to(rooms).emit(name, payload);
  }

  private screensOf(userIds: string[]): string[] {
    const socketIds: string[] = [];
    for (const userId of userIds) socketIds.push(...(this.screens.get(userId) ?? []));
    return socketIds;
  }
}
