import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** What an iPhone adds to a request, in place of Node's own. Android's OkHttp adds less. */
const PHONE_HEADERS = [
  'Host: outdoor.riverside-primary.example',
  'User-Agent: OutdoorLearning/1 CFNetwork/3826.500.131 Darwin/24.5.0',
  'Accept-Language: zh-TW,zh-Hant;q=0.9',
  'Accept-Encoding: gzip, deflate, br',
  'Connection: keep-alive',
].join('\r\n');
const NODE_HEADER = /^(host|user-agent|accept-encoding|connection): .*\r\n/gim;

export interface Message {
  kind: 'check-in' | 'other request' | 'socket';
  bytes: number;
}

/** Stands between a phone and the test's server, and notes each message in either direction. */
export const openDataMeter = async (serverUrl: string) => {
  const sockets = new Set<Socket>();
  const meter = {
    url: '',
    messages: [] as Message[],
    requestLines: [] as string[],
    /** As the server announced it to the socket. */
    pingIntervalMs: 0,
    close: () => {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };

  const relay = createServer({ noDelay: true }, phone => {
    const port = Number(new URL(serverUrl).port);
    const server = connect({ port, host: '127.0.0.1', noDelay: true });
    let kind: Message['kind'];
    phone.on('data', chunk => {
      let text = chunk.toString('latin1');
      const line = /^[A-Z]+ \/\S*/.exec(text)?.[0];
      if (line) {
        meter.requestLines.push(line);
        const request = line.endsWith('/fixes') ? 'check-in' : 'other request';
        kind = line.includes('/socket.io/') ? 'socket' : request;
        text = `${text.replace(NODE_HEADER, '')}${PHONE_HEADERS}\r\n`;
      }
      meter.messages.push({ kind, bytes: text.length });
    });
    server.on('data', chunk => {
      meter.pingIntervalMs ||= Number(/"pingInterval":(\d+)/.exec(String(chunk))?.[1] ?? 0);
      meter.messages.push({ kind, bytes: chunk.length });
    });
    for (const socket of [phone, server]) sockets.add(socket.on('error', () => undefined));
    phone.pipe(server).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  meter.url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return meter;
};
