import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

type State = 'open' | 'refusing' | 'hanging' | 'failing' | 'full';

/** Stands before a real S3 server, to make it seem down at once and bring it back as fast. */
export const openGate = async (storeUrl: string) => {
  const server = createServer((incoming, reply) => {
    const state = gate.next.shift() ?? gate.state;
    const { method, headers } = incoming;
    gate.requests.push(method!);
    const refuse = (status: number, code: string) =>
      incoming
        .resume()
        .on('end', () => reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`));

    if (state === 'hanging') return;
    if (state === 'refusing') return incoming.socket.resetAndDestroy();
    if (state === 'failing') return refuse(503, 'SlowDown');
    if (state === 'full' && method === 'PUT') return refuse(507, 'InsufficientStorage');
    const passed = request(storeUrl + incoming.url, { method, headers }, answer =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers))
    );
    incoming.pipe(passed.on('error', () => reply.destroy()));
    incoming.on('error', () => passed.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gate = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state: 'open' as State,
    /** For one request each, before `state` applies again. */
    next: [] as State[],
    /** The method of each request so far. */
    requests: [] as string[],
    close: () => server.close().closeAllConnections(),
  };
  return gate;
};
