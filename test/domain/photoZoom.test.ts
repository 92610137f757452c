import * as fc from 'fast-check';

import { clampZoom, getSwipeIndex, NO_ZOOM, scaleZoom } from '~/domain/photoZoom';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('stops a drag at the edge of the zoomed image', () => {
  const zoom = clampZoom({ scale: 3, x: 900, y: 900 }, { width: 2048, height: 1536 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 3, x: 400, y: 150 });
});

test.each([
  [0.1, 1],
  [100, 8],
])('limits a zoom factor of %f to the scale %i', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('keeps the image point under the focus in position', () => {
  const coordinate = fc.integer({ min: 0, max: 400 });
  const scale = fc.double({ min: 1, max: 8, noNaN: true });
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ scale, x: coordinate, y: coordinate }),
      factor,
      fc.record({ x: coordinate, y: coordinate }),
      (zoom, zoomFactor, focus) => {
        const next = scaleZoom(zoom, zoomFactor, focus, VIEWPORT);

        for (const axis of ['x', 'y'] as const) {
          const offset = focus[axis] - CENTER[axis];
          expect((offset - next[axis]) / next.scale).toBeCloseTo(
            (offset - zoom[axis]) / zoom.scale
          );
        }
      }
    )
  );
});

test.each([
  { index: 1, offset: 0.1, expectedIndex: 1 },
  { index: 1, offset: -0.4, expectedIndex: 0 },
  { index: 0, offset: 5, expectedIndex: 1 },
  { index: 0, offset: -1, expectedIndex: 0 },
  { index: 2, offset: 1, expectedIndex: 2 },
])(
  'a swipe of $offset pages from $index ends on $expectedIndex',
  ({ index, offset, expectedIndex }) => {
    expect(getSwipeIndex(index, offset, 3)).toBe(expectedIndex);
  }
);
