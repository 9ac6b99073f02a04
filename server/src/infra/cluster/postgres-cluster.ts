import { randomBytes } from 'node:crypto';

import type { FastifyBaseLogger } from 'fastify';

import { SECOND } from '@outdoor/contract/time';

import { Hook } from '../hook';
import type { Cluster, Topic } from './cluster';
import { openWire, type Meeting, type Wire } from './wire';

const BEAT_MS = SECOND;
/** A node trusts its caches for this long after it last knew that it had heard everything. */
const TRUST_MS = 4 * SECOND;
/** A node that has been silent for this long has stopped trusting its caches, if it runs at all. */
const GONE_MS = TRUST_MS + BEAT_MS;
/** By now a node that missed a message has noticed, by a gap, by our silence or by its own. */
const ASK_MS = 2 * GONE_MS;
const JOIN_MS = 30 * SECOND;
/** In Base64, this fits one notification. The adapter would park more in a table, out of order. */
const PIECE_BYTES = 5400;

type Letter =
  | { kind: 'beat' | 'goodbye' }
  | { kind: 'message'; topic: string; message: unknown; askId?: number }
  | { kind: 'done'; asker: string; askId: number };

interface Piece {
  from: string;
  number: number;
  data: string;
  isLast: boolean;
}

interface Peer {
  heardAt: number;
  nextNumber?: number;
  pieces: Buffer[];
}

interface Ask {
  letter: Letter;
  answered: Set<string>;
  until: number;
  resolve: () => void;
}

class PostgresCluster implements Cluster {
  readonly missed = new Hook<[]>();

  private readonly id = randomBytes(8).toString('hex');
  private readonly actions = new Map<string, (message: never) => unknown>();
  private readonly peers = new Map<string, Peer>();
  private readonly asks = new Map<number, Ask>();
  private readonly wire: Wire<Piece>;
  private readonly timer = setInterval(() => this.beat(), BEAT_MS);
  private sentCount = 0;
  private caughtUpAt = -Infinity;
  private wasDeaf = false;
  private afreshAt = 0;
  private saysGoodbye = true;

  constructor(
    meeting: Meeting,
    private readonly log: FastifyBaseLogger,
    private readonly onCaughtUp: () => void
  ) {
    this.wire = openWire(meeting, this.id, {
      listening: nodeIds => {
        for (const id of [...nodeIds, ...this.peers.keys()]) {
          this.peers.set(id, { heardAt: performance.now(), pieces: [] });
        }
        this.send({ kind: 'beat' });
      },
      deaf: () => {
        log.warn('Lost touch with PostgreSQL and the other nodes');
        this.wasDeaf = true;
      },
      packet: piece => this.receive(piece),
      caughtUp: time => this.catchUp(time),
    });
  }

  get inTouch(): boolean {
    return !this.wasDeaf && performance.now() < this.caughtUpAt + TRUST_MS;
  }

  get hasPeers(): boolean {
    return this.peers.size > 0 || !this.inTouch;
  }

  topic<Message>(topic: string, act: (message: Message) => unknown): Topic<Message> {
    if (this.actions.has(topic)) throw new Error(`There are two topics named ${topic}`);
    this.actions.set(topic, act);
    return {
      tell: message => {
        if (this.hasPeers) this.send({ kind: 'message', topic, message });
      },
      ask: async message => {
        if (this.hasPeers) await this.ask(topic, message);
      },
    };
  }

  skipGoodbye(): void {
    this.saysGoodbye = false;
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    if (this.saysGoodbye) this.send({ kind: 'goodbye' });
    await this.wire.close();
  }

  private ask(topic: string, message: unknown): Promise<void> {
    const askId = this.sentCount;
    const letter = { kind: 'message', topic, message, askId } as const;
    return new Promise(resolve => {
      const until = performance.now() + ASK_MS;
      this.asks.set(askId, { letter, answered: new Set(), until, resolve });
      this.send(letter);
    });
  }

  private settleAsks(): void {
    for (const [askId, { answered, until, resolve }] of this.asks) {
      const isDone = this.inTouch && [...this.peers.keys()].every(id => answered.has(id));
      if (!isDone && performance.now() < until) continue;
      this.asks.delete(askId);
      resolve();
    }
  }

  private beat(): void {
    // The others stop telling a node that they do not hear from. While we cannot hear or cannot
    // send, our clients learn of help and of sign-outs by reconnecting.
    const isOverdue = performance.now() > Math.max(this.caughtUpAt, this.afreshAt) + GONE_MS;
    if (isOverdue && (this.wasDeaf || this.peers.size > 0)) this.startAfresh('still out of touch');
    this.settleAsks();
    for (const { letter } of this.asks.values()) this.send(letter);
    this.send({ kind: 'beat' });
  }

  private send(letter: Letter): void {
    const bytes = Buffer.from(JSON.stringify(letter));
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      const end = start + PIECE_BYTES;
      const data = bytes.toString('base64', start, end);
      this.wire.send({
        from: this.id,
        number: this.sentCount++,
        data,
        isLast: end >= bytes.length,
      });
    }
  }

  private receive({ from, number, data, isLast }: Piece): void {
    const peer = this.peers.get(from) ?? { heardAt: 0, nextNumber: 0, pieces: [] };
    this.peers.set(from, peer);
    if (number !== (peer.nextNumber ?? number)) {
      peer.pieces = [];
      this.startAfresh('some messages of another node were lost');
    }
    peer.heardAt = performance.now();
    peer.nextNumber = number + 1;
    peer.pieces.push(Buffer.from(data, 'base64'));
    if (!isLast) return;
    this.read(from, Buffer.concat(peer.pieces.splice(0))).catch((error: unknown) =>
      this.log.error({ err: error }, 'Could not act on a message from another node')
    );
  }

  private async read(from: string, bytes: Buffer): Promise<void> {
    const letter = JSON.parse(bytes.toString()) as Letter;
    if (letter.kind === 'message') {
      await this.actions.get(letter.topic)?.(letter.message as never);
      if (letter.askId !== undefined) this.send({ kind: 'done', asker: from, askId: letter.askId });
      return;
    }
    if (letter.kind === 'goodbye') this.peers.delete(from);
    if (letter.kind === 'done' && letter.asker === this.id) {
      this.asks.get(letter.askId)?.answered.add(from);
    }
    this.settleAsks();
  }

  private catchUp(time: number): void {
    // The others may have taken us for gone, and stopped telling us things.
    const wasAway = this.peers.size > 0 && time > this.caughtUpAt + TRUST_MS;
    if (this.wasDeaf || (wasAway && this.caughtUpAt > 0)) this.startAfresh('back in touch');
    this.wasDeaf = false;
    this.caughtUpAt = time;

    for (const [id, { heardAt }] of this.peers) {
      if (time < heardAt + GONE_MS) continue;
      this.peers.delete(id);
      // It may have died between storing a change and telling us of it.
      this.startAfresh('another node is gone');
    }
    this.settleAsks();
    this.onCaughtUp();
  }

  private startAfresh(reason: string): void {
    this.afreshAt = performance.now();
    this.log.warn(`Reading everything afresh: ${reason}`);
    this.missed
      .run()
      .catch((error: unknown) => this.log.error({ err: error }, 'Could not start afresh'));
  }
}

/** Resolves once this node hears the others, and they know of it. */
export const joinCluster = async (meeting: Meeting, log: FastifyBaseLogger): Promise<Cluster> => {
  let settle: (isListening: boolean) => void;
  const listening = new Promise<boolean>(resolve => (settle = resolve));
  const cluster = new PostgresCluster(meeting, log, () => settle(true));
  const giveUp = setTimeout(() => settle(false), JOIN_MS);
  if (!(await listening.finally(() => clearTimeout(giveUp)))) {
    await cluster.close();
    throw new Error(
      'PostgreSQL delivers no notifications. DATABASE_URL must name the primary itself, not a pooler.'
    );
  }
  await cluster.topic<null>('hello', () => undefined).ask(null);
  return cluster;
};
