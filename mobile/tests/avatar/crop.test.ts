import fc from 'fast-check';

import { moved, squareOf, WHOLE_PHOTO, zoomed } from '@/services/avatar/crop';

const photo = { width: 1200, height: 800 };

test('the mask starts over the largest square in the middle', () => {
  expect(squareOf(WHOLE_PHOTO, photo)).toEqual({
    originX: 200,
    originY: 0,
    width: 800,
    height: 800,
  });
});

test.each([
  [0, { originX: 300, originY: 200 }],
  [1, { originX: 400, originY: 300 }],
  [2, { originX: 500, originY: 200 }],
  [3, { originX: 400, originY: 100 }],
])('a drag to the right follows the finger after %i quarter turns', (turns, origin) => {
  const crop = moved({ ...WHOLE_PHOTO, zoom: 2, turns }, photo, { x: 0.25, y: 0 });
  expect(squareOf(crop, photo)).toEqual({ ...origin, width: 400, height: 400 });
});

test('a pinch keeps what is between the fingers in place', () => {
  const topLeft = { x: -0.5, y: -0.5 };
  expect(squareOf(zoomed(WHOLE_PHOTO, photo, 4, topLeft), photo)).toEqual({
    originX: 200,
    originY: 0,
    width: 200,
    height: 200,
  });
});

test('no run of gestures takes the square off the photo', () => {
  const edge = fc.integer({ min: 1, max: 2560 });
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const offset = fc.record({ x: number(-3, 3), y: number(-3, 3) });
  const gesture = fc.record({ by: offset, zoom: number(0, 9), focus: offset, turns: fc.nat(7) });
  fc.assert(
    fc.property(fc.record({ width: edge, height: edge }), fc.array(gesture), (size, gestures) => {
      const crop = gestures.reduce(
        (now, { by, zoom, focus, turns }) =>
          zoomed(moved({ ...now, turns }, size, by), size, zoom, focus),
        WHOLE_PHOTO
      );
      const { originX, originY, width, height } = squareOf(crop, size);
      expect(Math.min(originX, originY, width - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
    }),
    { seed: 5 }
  );
});
