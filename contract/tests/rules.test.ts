import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pathTo } from '../src/endpoint';
import { bearing, compassPoint, distanceM, offsetBy } from '../src/geo';
import { signalState } from '../src/signal';
import { MINUTE, toIso } from '../src/time';

const NOW = Date.parse('2030-05-14T10:00:00Z');
const ago = (minutes: number) => toIso(NOW - minutes * MINUTE);

test.for([
  [2.99, 2.99, 'on', 'live'],
  [3, 3, 'on', 'stale'],
  [9.99, 9.99, 'on', 'stale'],
  [10, 10, 'on', 'no_signal'],
  [20, 1, 'on', 'position_old'],
  [1, 1, 'approximate', 'approximate'],
  [1, 1, 'off', 'location_off'],
  [-5, 0, 'on', 'live'],
] as const)(
  'a fix %f min old, contact %f min ago, location %s: %s',
  ([fix, heard, locationState, state]) => {
    const facts = {
      position: { at: ago(fix) },
      contact: { lastContactAt: ago(heard), locationState },
    };
    expect(signalState(facts, NOW)).toBe(state);
  }
);

test('no fix yet and not attending are states of their own', () => {
  expect(signalState({}, NOW)).toBe('not_sharing');
  expect(signalState({ attendance: 'not_attending', position: { at: ago(0) } }, NOW)).toBe(
    'not_attending'
  );
});

test('London is 344 km from Paris, to the north-west', () => {
  const [paris, london] = [
    { lat: 48.8566, lng: 2.3522 },
    { lat: 51.5074, lng: -0.1278 },
  ];
  expect(Math.round(distanceM(paris, london) / 1000)).toBe(344);
  expect(compassPoint(bearing(paris, london))).toBe('north-west');
});

test('a step of 500 m measures 500 m anywhere, across the date line too', () => {
  const place = fc.record({
    lat: fc.integer({ min: -75, max: 75 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(place, from => {
      expect(distanceM(from, offsetBy(from, 300, -400))).toBeCloseTo(500, 0);
    }),
    { seed: 1, examples: [[{ lat: 0, lng: 180 }]] }
  );
});

test('a value in a path stays one segment', () => {
  expect(pathTo({ path: '/courses/:id/end' }, { id: '../me?' })).toBe('/courses/..%2Fme%3F/end');
});
