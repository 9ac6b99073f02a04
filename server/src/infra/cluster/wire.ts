import { createHmac } from 'node:crypto';

import { createAdapter } from '@socket.io/postgres-adapter';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { Server } from 'socket.io';

import { SECOND } from '@outdoor/contract/time';

import { batched } from '../batcher';
import { createPool, timeLimits } from '../database/postgres';
import type { Db } from '../database/tables';

const LISTENER = 'outdoor-learning node ';
const NOTIFY_ALL = `select pg_notify(channel, payload)
  from unnest($1::text[], $2::text[]) as sent(channel, payload)`;
const PACKETS_PER_STATEMENT = 1000;
/** Short, since a node uses both connections every second and must soon replace a dead one. */
const LIMITS = timeLimits(3 * SECOND);

export interface Meeting {
  url: string;
  /** Known only to those who may read the database's tables. */
  secret: string;
  /** Where the node stores its changes. */
  db: Db;
}

interface Events<Packet> {
  /** This node hears from now on, after a time in which it did not. These nodes listen too. */
  listening(nodeIds: string[]): void;
  deaf(): void;
  packet(packet: Packet): void;
  /** All that any node had sent before this `performance.now()` has been handed over. */
  caughtUp(time: number): void;
}

export interface Wire<Packet> {
  /** Takes up to 7,500 bytes of JSON. When a link to PostgreSQL breaks, one may be lost or doubled. */
  send(packet: Packet): void;
  close(): Promise<void>;
}

/**
 * socket.io's PostgreSQL adapter, on connections of its own. Given a plain pool it would send side
 * by side, out of order, and would not say when it had stopped listening.
 */
export const openWire = <Packet>(
  { url, secret, db }: Meeting,
  nodeId: string,
  events: Events<Packet>
): Wire<Packet> => {
  // Any PostgreSQL user who can connect may listen on any channel, if they know its name.
  const channelPrefix = createHmac('sha256', 'channels').update(secret).digest('base64url');
  const sharedChannel = `${channelPrefix}#/`;
  const ownChannel = channelPrefix + nodeId;
  const listener = createPool(url, 1, LIMITS);
  const sender = createPool(url, 1, LIMITS);
  let lastSent: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  // Notifications arrive in the order of their commits, so our own marks how far we have heard.
  const notify = batched(
    async (payloads: string[]) => {
      const values = [
        [...payloads.map(() => sharedChannel), ownChannel],
        [...payloads, String(performance.now())],
      ];
      await sender.query(NOTIFY_ALL, values).catch((error: unknown) => {
        if (isClosed) throw error;
        // A node that could store a removal, but not tell of it, would leave the others' caches wrong.
        return db.executeQuery(CompiledQuery.raw(NOTIFY_ALL, values));
      });
      return payloads;
    },
    { maxItems: PACKETS_PER_STATEMENT }
  );

  const listen = async (client: pg.PoolClient): Promise<string[]> => {
    await client.query(`listen "${sharedChannel}"; listen "${ownChannel}"`);
    await client.query(`set application_name = '${LISTENER}${nodeId}'`);
    const { rows } = await client.query<{ name: string }>(
      `select application_name as name from pg_stat_activity
       where datname = current_database() and starts_with(application_name, $1)`,
      [LISTENER]
    );
    return rows.map(({ name }) => name.slice(LISTENER.length)).filter(id => id !== nodeId);
  };

  const connect = async (): Promise<pg.PoolClient> => {
    const client = await listener.connect();
    const nodeIds = await listen(client).catch((error: unknown) => {
      client.release(true);
      throw error;
    });
    if (isClosed) {
      client.release(true);
      throw new Error('The node has stopped');
    }
    client.on('notification', ({ channel, payload }) => {
      if (channel === ownChannel) events.caughtUp(Number(payload));
    });
    client.once('end', () => {
      if (isClosed) return;
      client.release(true);
      events.deaf();
    });
    events.listening(nodeIds);
    return client;
  };

  const pool = {
    // The adapter tries again after any failure, even once it is closed.
    connect: () =>
      connect().catch(error => (isClosed ? new Promise(() => {}) : Promise.reject(error))),
    // Its only other query clears its table of large packets, and ours are all small.
    query: async (_text: string, [, payload]: string[] = []) => {
      if (payload) await (lastSent = notify(payload));
    },
  };
  const io = new Server({
    adapter: createAdapter(pool as unknown as pg.Pool, { channelPrefix }),
  });
  io.on('packet', events.packet);

  return {
    send: packet => void io.serverSideEmit('packet', packet),
    close: async () => {
      isClosed = true;
      await io.of('/').adapter.close();
      await Promise.allSettled([lastSent]);
      await Promise.all([sender.end(), listener.end()]);
    },
  };
};
