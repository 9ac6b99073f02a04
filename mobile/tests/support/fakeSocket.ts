import { EventEmitter } from 'node:events';

/** Stands in for `@/services/socket/transport`: a socket that says only what the test scripts. */
export const fakeSocket = () => {
  let line = new EventEmitter();
  return {
    openSocket: () => {
      const own = (line = new EventEmitter());
      return {
        on: (name: string, listener: () => void) => own.on(name, listener),
        onAny: (listener: () => void) => own.on('any', listener),
        emit: () => undefined,
        disconnect: () => own.removeAllListeners(),
      };
    },
    connect: () => line.emit('connect'),
    drop: () => line.emit('disconnect'),
    emit: (event: { name: string }, payload: unknown) => line.emit('any', event.name, payload),
  };
};
