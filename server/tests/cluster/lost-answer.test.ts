import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';

import { refusal } from '../support/fixtures';
import { markersFor } from '../support/moves';
import { databaseForTest } from '../support/postgres';
import { openSchool } from '../support/school';

/** Leads to PostgreSQL, and breaks just as the first statement like this one has been committed. */
const linkThatBreaksAfter = async (statement: RegExp, url: string): Promise<string> => {
  const { hostname, port } = new URL(url);
  let hasBroken = false;
  const link = createServer(node => {
    const postgres = connect(Number(port), hostname);
    node.on('data', bytes => {
      if (hasBroken || !statement.test(bytes.toString())) return;
      hasBroken = true;
      postgres
        .unpipe(node)
        .on('data', () => node.destroy())
        .resume();
    });
    node.pipe(postgres).pipe(node);
    node.on('error', () => undefined).on('close', () => postgres.end());
    postgres.on('error', () => node.destroy());
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void link.close());
  return Object.assign(new URL(url), { port: (link.address() as AddressInfo).port }).href;
};

test('a sign-out that PostgreSQL stored, but could not answer, still ends the session', async () => {
  const { url, drop } = await databaseForTest();
  onTestFinished(async () => void (await drop()));
  const link = await linkThatBreaksAfter(/delete from "sessions" where "refreshTokenHash"/, url);
  const school = await openSchool({ env: { DATABASE_URL: link } });
  onTestFinished(school.close);
  const { teacher, params } = await school.outing();
  const { socket } = await teacher.listen();
  const { refreshToken } = teacher.session;
  const signOut = () => teacher.call(accountsApi.signOut, { body: { refreshToken } });

  await expect(signOut()).rejects.toMatchObject(refusal(503));
  await signOut();
  await expect(markersFor(teacher, params)).rejects.toMatchObject(refusal(401));
  await expect.poll(() => socket.connected).toBe(false);
});
