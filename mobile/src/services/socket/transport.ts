import { io, type Socket } from 'socket.io-client';

export type SocketTransport = Pick<Socket, 'on' | 'onAny' | 'emit' | 'disconnect'>;

/** Reconnecting is left to the caller: socket.io gives up for good when a token is refused. */
export const openSocket = (serverUrl: string, token: string): SocketTransport =>
  io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
    timeout: 8000,
  });
