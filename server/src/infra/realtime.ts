import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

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
  except: string[];
}

/**
 * Sockets belong to no course. Each event is addressed to the users who may see
 * it at the moment it is sent.
 */
export class Realtime {
  private readonly io: Server;
  private readonly otherNodes: Topic<Delivery>;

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
      socket.on(POCKETED, (on: unknown) =>
        on === true ? socket.join(POCKETED) : socket.leave(POCKETED)
      );
    });
  }

  publish<Payload>(event: ServerEvent<Payload>, userIds: string[], payload: Payload): void {
    this.send({ name: event.name, userIds, payload, except: [] });
  }

  /** For what only a screen needs, which a phone in a pocket should not spend data on. */
  publishToScreens<Payload>(
    event: ServerEvent<Payload>,
    userIds: string[],
    payload: Payload
  ): void {
    this.send({ name: event.name, userIds, payload, except: [POCKETED] });
  }

  /** For a record that reads differently to each viewer. */
  publishEach<Payload, Viewer extends { userId: string }>(
    event: ServerEvent<Payload>,
    viewers: Iterable<Viewer>,
    payloadFor: (viewer: Viewer) => Payload
  ): void {
    for (const viewer of viewers) this.publish(event, [viewer.userId], payloadFor(viewer));
  }

  /** On this node: each one is told of a sign-out. */
  disconnectSession(sessionId: string): void {
    this.io.in(sessionId).disconnectSockets(true);
  }

  /** Drops the links without a goodbye, so that every client reconnects by itself. */
  close(): void {
    this.io.engine.close();
  }

  private send(delivery: Delivery): void {
    // To socket.io, no rooms means everyone.
    if (delivery.userIds.length === 0) return;
    this.deliver(delivery);
    this.otherNodes.tell(delivery);
  }

  private deliver({ name, userIds, payload, except }: Delivery): void {
    this.io.to(userIds).except(except).emit(name, payload);
  }
}
