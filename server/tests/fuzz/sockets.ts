import { once } from 'node:events';

import { WebSocket } from 'ws';

/** Speaks to the socket server below socket.io's client, which would refuse to send most of this. */
export const sendFrames = async (url: string, hello: string, frames: (string | Uint8Array)[]) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`);
  const closed = new Promise(resolve => socket.on('close', resolve).on('error', resolve));
  await once(socket, 'message');
  socket.send(hello);
  // A hello that is neither answered nor cut off is a hang, and fails by the test's time limit.
  await Promise.race([once(socket, 'message'), closed]);
  for (const frame of frames) socket.send(frame);
  socket.close();
  await closed;
};
