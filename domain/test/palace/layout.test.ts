import { boundsOf, distance, type Positions } from '@stepwell/domain/core/geometry';
import { palaceOn, partIdsOf } from '@stepwell/domain/palace/graph';
import { readVisit, writeVisit } from '@stepwell/domain/palace/lastVisit';
import { LEAST_GAP } from '@stepwell/domain/palace/layout/bodies';
import { layOut } from '@stepwell/domain/palace/layout/layOut';
import { runInSlices } from '@stepwell/domain/palace/layout/slices';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyPalace, day, pairsOf, palaceWith, placesOf } from './palaces';

const closest = (places: Positions) =>
  Math.min(...pairsOf([...places.values()]).map(([a, b]) => distance(a, b)));

describe('the layout', () => {
  it('keeps saved concepts where they were, and overlaps nothing', () => {
    fc.assert(
      fc.property(anyPalace, (palace) => {
        const earlier = palaceOn(palace, day(4));
        const saved = readVisit(writeVisit(earlier, placesOf(earlier))).positions;
        const places = placesOf(palace, saved);
        expect([saved.size, places.size]).toEqual([earlier.concepts.length, palace.concepts.length]);
        expect(Object.fromEntries(places)).toMatchObject(Object.fromEntries(saved));
        expect(closest(places)).toBeGreaterThanOrEqual(LEAST_GAP);
      }),
      { numRuns: 25 },
    );
  });

  it('stays compact when every concept links to every other', () => {
    const ids = Array.from({ length: 40 }, (_, index) => `c${index}`);
    const link = { strength: 1, madeOn: day(0) };
    const places = placesOf(
      palaceWith(
        ids.map((_, index) => ({ links: Object.fromEntries(ids.slice(0, index).map((id) => [id, link])) })),
      ),
    );
    const { width, height } = boundsOf([...places.values()]);
    expect(Math.max(width, height)).toBeLessThan(1000);
    expect(closest(places)).toBeGreaterThanOrEqual(LEAST_GAP);
  });

  it('rests every few milliseconds, and ends with the same places', async () => {
    const palace = palaceWith(Array(60).fill({}));
    let clock = 0;
    const rests: number[] = [];
    const places = await runInSlices(layOut(palace, new Map()), {
      now: () => (clock += 1),
      rest: async () => void rests.push(clock),
    });
    expect(places).toEqual(placesOf(palace));
    expect(rests.length).toBeGreaterThan(20);
    expect(clock / rests.length).toBeLessThan(8);
  });
});

describe('the last visit', () => {
  it('remembers which parts were shown', () => {
    const palace = palaceWith([{ links: { c1: { strength: 0.1, madeOn: day(0) } } }, {}]);
    expect(readVisit(writeVisit(palace, placesOf(palace))).seenIds).toEqual(partIdsOf(palace));
  });

  it('reads the first stored format', () => {
    const { positions } = readVisit('{"v":1,"places":[["c0",4,-9]],"seenIds":["c0"]}');
    expect(positions.get('c0')).toEqual({ x: 4, y: -9 });
  });

  it.each([
    null,
    '{"v":1,"pla',
    '{"v":2,"places":[["c0",1,1]],"seenIds":[]}',
    '{"v":1,"places":[["c0",null,1]],"seenIds":[]}',
  ])('starts afresh from %s', (text) =>
    expect(readVisit(text)).toEqual({ positions: new Map(), seenIds: [] }),
  );
});
