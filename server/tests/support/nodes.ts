import { io } from 'socket.io-client';

import { helpApi, helpEvents, type HelpRequest } from '@outdoor/contract/help';
import { noticeEvents, noticesApi, type Notice } from '@outdoor/contract/notices';

import { personOf, type Person } from './people';

/** The same sign-in, sent to this node. */
export const through = (node: { url: string }, person: Person) =>
  personOf(node.url, person.session);

/**
 * Does what the app does for help: it reconnects by itself, to the next of these nodes as a load
 * balancer would choose, then reads what it missed. It shows each notice once.
 */
export const phoneOf = async (person: Person, nodes: { url: string }[]) => {
  const requests = new Map<string, HelpRequest>();
  const notices = new Map<string, Notice>();
  const keepRequest = (request: HelpRequest) => requests.set(request.id, request);
  const keepNotice = (notice: Notice) => notices.set(notice.id, notice);
  let hangUp = () => {};
  let connections = 0;

  const connect = (attempt: number) =>
    new Promise<void>(resolve => {
      const node = nodes[attempt % nodes.length]!;
      const socket = io(node.url, {
        transports: ['websocket'],
        auth: { token: person.session.accessToken },
        reconnection: false,
        forceNew: true,
      });
      const retry = () => {
        socket.off().close();
        const timer = setTimeout(() => resolve(connect(attempt + 1)), 100);
        hangUp = () => clearTimeout(timer);
      };
      const catchUp = async () => {
        const { call } = through(node, person);
        (await call(helpApi.unresolved, {})).items.forEach(keepRequest);
        (await call(noticesApi.register, { body: { token: 'phone' } })).items.forEach(keepNotice);
        connections++;
        resolve();
      };
      hangUp = () => socket.off().close();
      socket.on('connect_error', retry).on('disconnect', retry);
      socket.on('connect', () => catchUp().catch(() => socket.close()));
      socket.on(helpEvents.new.name, keepRequest).on(noticeEvents.push.name, keepNotice);
    });
  await connect(0);

  return {
    requestIds: () => [...requests.keys()],
    alerts: () => [...notices.values()].filter(({ kind }) => kind === 'help'),
    connections: () => connections,
    close: () => void hangUp(),
  };
};
