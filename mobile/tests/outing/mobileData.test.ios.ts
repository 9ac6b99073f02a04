import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { announcementsApi } from '@outdoor/contract/announcements';
import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { distanceM } from '@outdoor/contract/geo';
import { HOUR, toIso } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { postPhoto } from '../../../server/tests/support/posts';
import { openDataMeter } from '../support/dataMeter';
import { eventually, withPocket } from '../support/pocket';
import { system } from '../support/system';

const WALKING_M_PER_S = 1.4;
/** A WebSocket frame of one character from the server, and the masked one that answers it. */
const PING_AND_PONG_BYTES = [3, 7];

const pocket = withPocket();

/** Each minute all classmates report. Each hour brings 30 photos, 300 likes and 60 comments. */
const classMinute = async ({ teacher, pupils: [, ...others], params }, minute: number) => {
  const at = toIso(pocket.serverNow());
  const body = { sentAt: at, fixes: [{ ...pocket.at, accuracyM: 8, battery: 0.8, at }] };
  await Promise.all(others.map(other => other.call(trackingApi.checkIn, { params, body })));
  if (minute % 15 === 0) {
    const text = 'We meet at the footbridge in ten minutes. Bring your worksheets.';
    await teacher.call(announcementsApi.create, { params, body: { text, urgent: false } });
  }
  if (minute % 2 === 1) return;
  const caption = 'A grey heron fishing below the weir';
  const { id } = await postPhoto(others[minute % others.length], params.id, { caption });
  for (const fan of others.slice(0, 10)) await fan.call(postsApi.like, { params: { id } });
  for (const fan of others.slice(0, 2)) {
    const comment = { id: randomUUID(), text: 'We saw it too!' };
    await fan.call(commentsApi.create, { params: { id }, body: comment });
  }
};

test('an hour of walking in a busy class follows every 25 m and takes under 300 KB', async () => {
  const outing = await pocket.school.outing({ pupils: 30 });
  const meter = await openDataMeter(pocket.school.url);
  pocket.network.close();
  Object.assign(pocket, { network: meter });
  await pocket.open(outing.pupil, { realSocket: true });
  await eventually(() => expect(system.locationTask).not.toBeNull());
  await eventually(() => expect(meter.requestLines.join()).toContain('/me/push-token'));
  pocket.setAppState('background');
  // The token then runs out within the hour.
  await pocket.walk(60, { every: 10 });
  meter.messages.length = meter.requestLines.length = 0;

  for (let minute = 0; minute < 60; minute++) {
    await classMinute(outing, minute);
    await pocket.walk(60, { speed: WALKING_M_PER_S, every: 2 });
  }

  // The hour passes in seconds, but the server pings by the real clock.
  const pings = Array.from({ length: HOUR / meter.pingIntervalMs }, () => PING_AND_PONG_BYTES)
    .flat()
    .map(bytes => ({ kind: 'ping', bytes }));
  const messages = [...meter.messages, ...pings];
  const requestsTo = (path: string) => meter.requestLines.filter(line => line.endsWith(path));
  const checkIns = requestsTo('/fixes').length;
  const report = process.env.MOBILE_DATA_REPORT;
  if (report) writeFileSync(report, JSON.stringify({ messages, checkIns }));

  const { items } = await outing.teacher.call(trackingApi.positions, { params: outing.params });
  const marker = items.find(({ userId }) => userId === outing.pupil.id);
  expect(distanceM(marker, pocket.at)).toBeLessThan(28);
  expect(checkIns).toBeGreaterThan(190);
  expect(requestsTo('/auth/refresh')).toHaveLength(1);
  expect(meter.requestLines.join()).not.toContain('socket.io');
  expect(system.shown).toHaveLength(4);
  expect(messages.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(300_000);
}, 300_000);
