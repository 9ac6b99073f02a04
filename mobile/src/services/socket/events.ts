import { logger } from '@/utils/logger';
import type { ServerEvent } from '@outdoor/contract/endpoint';

type Listener = (payload: unknown) => void;

const CONNECTED = Symbol('connected');
const listeners = new Map<string | symbol, Set<Listener>>();

const listen = (name: string | symbol, listener: Listener): (() => void) => {
  const named = listeners.get(name) ?? new Set();
  listeners.set(name, named.add(listener));
  return () => void named.delete(listener);
};

export const dispatchEvent = (name: string | symbol, payload?: unknown): void => {
  for (const listener of listeners.get(name) ?? []) {
    try {
      listener(payload);
    } catch (error) {
      logger.warn(`A listener of ${String(name)} failed`, error);
    }
  }
};

export const dispatchConnected = (): void => dispatchEvent(CONNECTED);

/** Listeners outlive sockets and sessions. Returns a function that stops listening. */
export const onServerEvent = <Payload>(
  event: ServerEvent<Payload>,
  handler: (payload: Payload) => void
): (() => void) => listen(event.name, payload => handler(event.payload.parse(payload)));

/** Fires on every connection, the first too: the moment to fetch what was missed. */
export const onSocketConnected = (handler: () => void): (() => void) => listen(CONNECTED, handler);
