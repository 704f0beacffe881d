import fc from 'fast-check';
import { expect, it } from 'vitest';
import { axisFor, inLanes, thinned, ticksBetween } from '../../src/components/diagrams/geometry';

it('keeps labels inside the drawing and clear of each other', () => {
  const label = fc.record({ text: fc.string({ maxLength: 16 }), at: fc.integer({ min: 0, max: 250 }) });
  fc.assert(
    fc.property(fc.array(label, { maxLength: 9 }), (labels) => {
      const boxes = inLanes(labels, 250, 13).map(({ centre, width, lane }) => ({
        lane,
        left: centre - width / 2,
        right: centre + width / 2,
      }));
      const faulty = boxes.filter(
        (box) =>
          box.left < -0.01 ||
          box.right > 250.01 ||
          boxes.some(
            (other) =>
              other !== box &&
              other.lane === box.lane &&
              Math.min(other.right, box.right) - Math.max(other.left, box.left) > 0.01,
          ),
      );
      expect(faulty).toEqual([]);
    }),
  );
});

it('draws decimal ticks exactly, and never too many', () => {
  expect(ticksBetween(4.9, 5.1, 0.05)).toEqual([4.9, 4.95, 5, 5.05, 5.1]);
  expect(ticksBetween(0, 1_000_000, 0.001).length).toBeLessThanOrEqual(51);
});

it('covers the values with round ticks, even when they are all the same', () => {
  expect(axisFor([0, 14], 4).ticks).toEqual([0, 5, 10, 15]);
  expect(axisFor([0, 0], 4).ticks).toEqual([0, 1]);
});

it('keeps zero when it drops crowded numbers', () => {
  expect(thinned([-3, -2, -1, 0, 1, 2, 3], 120, 35)).toEqual([-2, 0, 2]);
});
