import { expect } from 'vitest';

import { distanceM } from '@outdoor/contract/geo';
import { helpApi } from '@outdoor/contract/help';
import { signalState } from '@outdoor/contract/signal';
import { MINUTE } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { test } from './support/fixtures';
import { PASSWORD } from './support/people';
import { enrolClass } from '../src/demo/class';
import { readGpx } from '../src/demo/route';
import { walk } from '../src/demo/walk';

const gpx = (times: string[]) => {
  const points = times.map(
    (time, index) =>
      `<trkpt lat="${46 + index / 2000}" lon="14">${time && `<time>${time}</time>`}</trkpt>`
  );
  return `<?xml version="1.0"?><gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
};

test('a route keeps its recorded gaps, and walks where it has no usable time', () => {
  const route = readGpx(
    gpx(['2020-01-01T10:00:00Z', '2020-01-01T10:11:00Z', '', '1901-12-13T20:45:52Z'])
  );
  expect(route.map(point => Math.round(point.elapsedMs / 1000))).toEqual([
    0, 660, 681, 703, 724, 746,
  ]);
});

test.for([
  ['<gpx><trk>', /not a readable GPX/],
  ['<gpx><trk><trkseg><trkpt lat="46,5" lon="14"/></trkseg></trk></gpx>', /no valid lat and lon/],
  ['<gpx><wpt lat="46" lon="14"/></gpx>', /no track or route points/],
] as const)('%s is refused with its cause', ([xml, message]) => {
  expect(() => readGpx(xml)).toThrow(message);
});

test('the demo class walks a route with a stopped clock, and one pupil calls for help', async ({
  school,
}) => {
  const route = readGpx(gpx(Array(4).fill('1901-12-13T20:45:52Z')));
  const demo = await enrolClass(school.url, school.staffCode, PASSWORD, route[0]);
  await walk(demo, route, school.clock, school.advanceClock);

  const params = { id: demo.course.id };
  const { items } = await demo.teacher.call(trackingApi.positions, { params });
  const states = (now: number) => items.map(position => signalState({ position }, now));
  expect(states(school.clock.now())).toEqual(Array(30).fill('live'));
  expect(states(school.clock.now() + 3 * MINUTE)).toEqual(Array(30).fill('stale'));
  const [child] = (await demo.parent.call(trackingApi.positions, { params })).items;
  expect(distanceM(child, route.at(-1)!)).toBeLessThan(1);
  expect((await demo.teacher.call(helpApi.unresolved, {})).items).toHaveLength(1);
});
