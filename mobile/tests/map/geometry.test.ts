import fc from 'fast-check';

import { parseCoordinates } from '@/components/map/coordinates';
import { huddle } from '@/components/map/huddles';
import { gridLines, gridSquare } from '@/components/map/shapes';
import { fitPoints, isInView, project } from '@/components/map/viewport';
import { distanceM, offsetBy, type Point } from '@outdoor/contract/geo';

const SEEDED = { seed: 2027, numRuns: 200 };
const SIZE = { width: 390, height: 600 };
const insetsOf = (margin: number) => ({
  top: margin + 50,
  right: margin,
  bottom: margin + 200,
  left: margin,
});

const origin = fc.record({
  lat: fc.integer({ min: -70, max: 70 }),
  lng: fc.constantFrom(-180, -0.001, 121.5, 179.999),
});
const metres = fc.integer({ min: -800, max: 800 });
const crowd = fc
  .tuple(origin, fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 60 }))
  .map(([from, steps]) => steps.map(([east, north]) => offsetBy(from, east, north)));

test('a fit shows every point clear of the panels, also across the date line', () => {
  fc.assert(
    fc.property(crowd, points => {
      const view = fitPoints(points, SIZE, insetsOf(40), 17)!;
      expect(view.zoom).toBeGreaterThan(11);
      expect(points.filter(point => !isInView(point, view, SIZE, insetsOf(39)))).toEqual([]);
    }),
    SEEDED
  );
});

test('everyone is in exactly one marker, and no two markers overlap', () => {
  fc.assert(
    fc.property(crowd, fc.integer({ min: 10, max: 20 }), (points, zoom) => {
      const markers = huddle(points, point => point, zoom);
      const gathered = markers.flatMap(({ items }) => items);
      expect([gathered.length, new Set(gathered).size]).toEqual([points.length, points.length]);

      const pixels = markers.map(({ centre }) => project(centre, { centre: points[0], zoom }));
      const overlapping = pixels.filter((a, index) =>
        pixels.slice(0, index).some(b => Math.abs(a.x - b.x) < 70 && Math.abs(a.y - b.y) < 70)
      );
      expect(overlapping).toEqual([]);
    }),
    SEEDED
  );
});

test('two people 30 m apart share a marker from afar and have one each up close', () => {
  const pair = [{ lat: 25, lng: 121.5 }, offsetBy({ lat: 25, lng: 121.5 }, 30, 0)];
  expect(huddle(pair, point => point, 15)).toHaveLength(1);
  expect(huddle(pair, point => point, 19).map(({ centre }) => centre)).toEqual(pair);
});

test('a square of the grid is as long on the ground as the scale bar says', () => {
  fc.assert(
    fc.property(origin, fc.integer({ min: 12, max: 20 }), (centre, zoom) => {
      const view = { centre: { ...centre, lat: centre.lat + 0.2 }, zoom };
      const [first, second] = gridLines(view, SIZE).map(({ geometry }): Point => ({
        lat: view.centre.lat,
        lng: (geometry.coordinates as number[][])[0][0],
      }));
      expect(Math.abs(distanceM(first, second) / gridSquare(view).metres - 1)).toBeLessThan(0.015);
    }),
    SEEDED
  );
});

test.each([
  '51.5075, -0.1275',
  ' 51.5075 -0.1275\n',
  '(51.5075,-0.1275)',
  '51,5075; -0,1275',
  '５１．５０７５，－０．１２７５',
  '51.5075, −0.1275',
  '51.5075° N, 0.1275° W',
  '0.1275°W 51.5075°N',
  `51°30'27"N 0°07'39"W`,
  '51°30′27″N, 0°7′39″W',
  'geo:51.5075,-0.1275?z=16',
  'https://www.google.com/maps/@51.5075,-0.1275,17z',
  'https://www.google.com/maps/place/Gate/@51.4,-0.2,12z/data=!3d51.5075!4d-0.1275',
  'https://maps.apple.com/?ll=51.5075,-0.1275&q=Gate',
  'https://www.openstreetmap.org/?mlat=51.5075&mlon=-0.1275#map=12/51.4/-0.2',
  'https://www.openstreetmap.org/#map=17/51.5075/-0.1275',
])('reads the coordinates in %j', typed => {
  expect(parseCoordinates(typed)).toEqual({ lat: 51.5075, lng: -0.1275 });
});

test.each([
  '',
  'the gate',
  '51.5075',
  '51,5075',
  '121.5, 25.03',
  '1, 2, 3',
  'https://maps.app.goo.gl/abc',
])('finds no place in %j', typed => expect(parseCoordinates(typed)).toBeNull());
