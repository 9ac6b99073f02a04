import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { beginRequest, serve } from './serve';
import { connectDatabase } from '../../src/infra/database/open';

test('a help press in flight is stored, answered and delivered before the server stops', async () => {
  const school = await serve();
  const { teacher, pupil, course } = await school.outing();
  const { socket, heard } = await teacher.listen();
  const dropped = new Promise(resolve => socket.on('disconnect', resolve));
  const id = randomUUID();
  const press = await beginRequest(`${school.url}/courses/${course.id}/help-requests`, pupil);

  const exitCode = school.stop();
  await expect.poll(() => fetch(`${school.url}/health`).catch(() => 'refused')).toBe('refused');
  press.body.end(JSON.stringify({ id }));

  expect(await press.outcome).toBe(200);
  // After any reason but a goodbye from the server, a client reconnects by itself.
  expect(await dropped).toBe('transport close');
  expect(heard).toContainEqual({ name: 'help.new', payload: expect.objectContaining({ id }) });
  expect(await exitCode).toBe(0);
  expect(school.log().filter(line => line.level !== 'info')).toEqual([]);
  const db = await connectDatabase(school.database);
  expect(await db.selectFrom('helpRequests').select('id').execute()).toEqual([{ id }]);
  await db.destroy();
});

test('a stalled upload and a phone with no signal do not keep the server from stopping', async () => {
  const school = await serve();
  const pupil = await school.signUp('pupil');
  const type = 'multipart/form-data; boundary=edge';
  const upload = await beginRequest(`${school.url}/media`, pupil, type);
  upload.body.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n..'
  );
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const opening = request(`${school.url}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  const [, silentPhone] = await once(opening, 'upgrade');

  expect(await school.stop()).toBe(0);
  silentPhone.destroy();
  expect(await upload.outcome).toBe('cut');
  expect(school.log().slice(-2)).toMatchObject([{ level: 'warn', cut: 1 }, { msg: 'Stopped' }]);
});
