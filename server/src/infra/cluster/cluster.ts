import { Hook } from '../hook';

/** Messages are JSON. Each node hears another's in the order they were sent, and never its own. */
export interface Topic<Message> {
  tell(message: Message): void;
  /**
   * Resolves once every other node has acted on the message, is gone, or has stopped trusting its
   * caches. It is repeated until then, so acting twice must do no harm.
   */
  ask(message: Message): Promise<void>;
}

/** The bus between the nodes that share a database. */
export interface Cluster {
  /** When false, nothing is sent, so a message need not be put together. */
  readonly hasPeers: boolean;
  /** When false, another node may have changed something unheard: do not read from a cache. */
  readonly inTouch: boolean;
  /** Messages may have been lost for good. Forget what is cached, and make clients read again. */
  readonly missed: Hook<[]>;
  /** `act` runs on this node for each message from another. */
  topic<Message>(name: string, act: (message: Message) => unknown): Topic<Message>;
  /** Work may outlive `close` and change something untold: let the others take it for a crash. */
  skipGoodbye(): void;
  close(): Promise<void>;
}

export const singleNode = (): Cluster => ({
  hasPeers: false,
  inTouch: true,
  missed: new Hook(),
  topic: () => ({ tell: () => undefined, ask: async () => undefined }),
  skipGoodbye: () => undefined,
  close: async () => undefined,
});
