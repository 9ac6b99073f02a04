import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { accountsApi, type Role, type Session } from '@outdoor/contract/accounts';
import { coursesApi, GROUP_COLORS, type NewCourse } from '@outdoor/contract/courses';
import type { ErrorReply, ServerEvent } from '@outdoor/contract/endpoint';
import { membersApi } from '@outdoor/contract/members';
import { parentsApi } from '@outdoor/contract/parents';

import { callServer, Refusal, signedInClient } from '../../src/cli/client';

export const STAFF_CODE = 'STAFFROOM7';
export const PASSWORD = 'a walk by the river';

const PUPIL_NAMES = [
  'Mei Chen',
  'Omar Haddad',
  'Ines Costa',
  'Tom Reid',
  'Yuki Sato',
  'Ada Okafor',
];

export type Person = ReturnType<typeof personOf>;
export type Listener = Awaited<ReturnType<typeof listen>>;

/** A real socket that records what it is sent. */
export const listen = async (url: string, token: string) => {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const heard: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => heard.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(undefined)).on('connect_error', reject);
  });

  /** Resolves once all that the server has sent so far has arrived, so that silence can be asserted. */
  const settle = async () => {
    if (!socket.connected) return;
    // The server refuses an unknown namespace, in order, on this same connection.
    const probe = socket.io.socket(`/${randomUUID()}`);
    await new Promise(resolve => {
      probe.once('connect_error', resolve);
      socket.once('disconnect', resolve);
    });
    socket.off('disconnect');
    probe.disconnect();
  };
  const all = async <Payload>(event: ServerEvent<Payload>) => {
    await settle();
    return heard.filter(({ name }) => name === event.name).map(({ payload }) => payload as Payload);
  };
  return { socket, heard, settle, all };
};

/** Someone signed in, who refreshes by themselves when the clock has passed their token. */
export const personOf = (url: string, session: Session, password = PASSWORD) => {
  // `call` rejects with a `Refusal`: `{ status, body: { code, message, field } }`.
  const client = signedInClient(url, session);
  return Object.assign(client, {
    id: session.user.id,
    name: session.user.displayName,
    login: (session.user.email ?? session.user.username)!,
    password,
    /** For uploads and media: a plain request to a path, with the bearer header. */
    fetch: (path: string, init: RequestInit = {}): Promise<Response> =>
      client.withToken(async token => {
        const headers = { ...init.headers, authorization: `Bearer ${token}` };
        const response = await fetch(url + path, { ...init, headers });
        if (response.status === 401) throw new Refusal(401, (await response.json()) as ErrorReply);
        return response;
      }),
    listen: async (): Promise<Listener> => {
      await client.call(accountsApi.me, {});
      return listen(url, client.session.accessToken);
    },
  });
};

/** Sets up people and courses through the public API of the server at `url`. */
export const officeOf = (url: string) => {
  const signUp = async (role: Role, displayName = `A ${role}`) => {
    const email = `${role}-${randomUUID().slice(0, 8)}@school.example`;
    const body = { email, password: PASSWORD, role, displayName, staffCode: STAFF_CODE };
    return personOf(url, await callServer(url, accountsApi.signUp, { body }));
  };

  const signIn = async (login: string, password = PASSWORD) =>
    personOf(
      url,
      await callServer(url, accountsApi.signIn, { body: { login, password } }),
      password
    );

  /** A parent of `child`, confirmed when a teacher is given. */
  const parentOf = async (child: Person, teacher?: Person, name = `Parent of ${child.name}`) => {
    const parent = await signUp('parent', name);
    const body = { childCode: child.session.user.linkCode! };
    const link = await parent.call(parentsApi.request, { body });
    await teacher?.call(parentsApi.confirm, { params: { id: link.id } });
    return Object.assign(parent, { linkId: link.id });
  };

  /** A running "River walk" with Group A and Group B, and every pupil in Group A. */
  const outing = async ({
    pupils: count = 1,
    start = true,
    details = {} as Partial<NewCourse>,
  } = {}) => {
    const teacher = await signUp('teacher', 'Ms Lin');
    const groups = ['Group A', 'Group B'].map((name, index) => ({
      name,
      color: GROUP_COLORS[index]!,
    }));
    let course = await teacher.call(coursesApi.create, {
      body: { title: 'River walk', groups, ...details },
    });
    const params = { id: course.id };

    const pupils = await Promise.all(
      Array.from({ length: count }, (_, index) =>
        signUp('pupil', PUPIL_NAMES[index] ?? `Pupil ${index + 1}`)
      )
    );
    for (const pupil of pupils) {
      await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });
      const body = { groupId: course.groups[0]?.id ?? null };
      await teacher.call(membersApi.update, { params: { ...params, userId: pupil.id }, body });
    }
    if (start) course = await teacher.call(coursesApi.start, { params });
    return { teacher, pupils, pupil: pupils[0]!, course, params };
  };

  return { url, staffCode: STAFF_CODE, signUp, signIn, parentOf, outing };
};
