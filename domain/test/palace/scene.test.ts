import { fitted, onScreen, panned, zoomed } from '@stepwell/domain/palace/camera';
import { boxesMeet, distance, distanceToBox, middleOf, padded } from '@stepwell/domain/core/geometry';
import type { Palace } from '@stepwell/domain/palace/graph';
import { labelsOf } from '@stepwell/domain/palace/labels';
import { orbAt } from '@stepwell/domain/palace/scene';
import { wrapped } from '@stepwell/domain/core/wrapping';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyPalace, fontOf, pairsOf, palaceWith, sceneIn } from './palaces';

const view = { x: 0, y: 0, width: 370, height: 520 };
const frame = padded(view, -40);

const look = (palace: Palace, zoom = 1) => sceneIn(view, palace, { zoom });

describe('the scene', () => {
  it('draws a better mastered concept bigger', () => {
    const radii = look(palaceWith([0, 0.05, 0.5, 1].map((mastery) => ({ mastery })))).orbs.map(
      ({ radius }) => radius,
    );
    expect(new Set(radii).size).toBe(4);
    expect(radii).toEqual(radii.toSorted((a, b) => a - b));
  });

  it('shows a large palace as modules, and opens them on zoom', () => {
    const palace = palaceWith(Array.from({ length: 100 }, (_, index) => ({ moduleId: `m${index % 20}` })));
    expect(look(palace)).toMatchObject({ shows: 'modules', orbs: { length: 20 }, specks: { length: 100 } });
    expect(look(palace, 3).shows).toBe('concepts');
  });

  it('gives a tap to the nearest orb within a finger of it', () => {
    const orbs = [0, 30].map((x) => ({
      id: `at${x}`,
      moduleKey: '',
      label: '',
      due: false,
      x,
      y: 0,
      radius: 5,
    }));
    expect([-25, -23, 14, 16].map((x) => orbAt(orbs, { x, y: 0 })?.id)).toEqual([
      undefined,
      'at0',
      'at0',
      'at30',
    ]);
  });
});

describe('labels', () => {
  it('never cover each other or an orb, or leave the view, at any zoom or text size', () => {
    fc.assert(
      fc.property(anyPalace, fc.constantFrom(0.7, 1, 2.5), fc.constantFrom(12, 24), (palace, zoom, size) => {
        const scene = look(palace, zoom);
        const labels = labelsOf(scene, view, fontOf(size));
        expect(pairsOf(labels).filter(([a, b]) => boxesMeet(a, b))).toEqual([]);
        expect(
          labels.filter((label) => scene.orbs.some((orb) => distanceToBox(orb, label) < orb.radius)),
        ).toEqual([]);
        const corners = labels.flatMap(({ x, y, width, height }) => [
          { x, y },
          { x: x + width, y: y + height },
        ]);
        expect(corners.filter((corner) => distanceToBox(corner, view) > 0.01)).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  it('name every concept of a small palace', () => {
    expect(labelsOf(look(palaceWith(Array(12).fill({}))), view, fontOf(12))).toHaveLength(12);
  });

  it('name modules in a crowded palace, and the concept that was asked for', () => {
    const scene = look(
      palaceWith(Array.from({ length: 45 }, (_, index) => ({ label: 'Pi', moduleId: `m${index % 9}` }))),
    );
    const [first, ...rest] = labelsOf(scene, view, fontOf(12), 'c7');
    expect(first?.id).toBe('c7');
    expect(new Set(rest.map(({ kind }) => kind))).toEqual(new Set(['group']));
  });

  it('cut a long sentence after three lines', () => {
    const { lines } = wrapped(
      'Keep food safe in line with the law and with workplace policy',
      100,
      fontOf(12),
    );
    expect(lines).toEqual(['Keep food', 'safe in line', 'with the law…']);
  });
});

describe('the camera', () => {
  const outlook = { frame, bounds: { x: -300, y: -400, width: 600, height: 800 } };
  const home = fitted(outlook);

  it('keeps the point under the fingers still while it zooms', () => {
    const point = { x: 120, y: -90 };
    const focus = onScreen(point, home);
    expect(distance(onScreen(point, zoomed(home, 2.5, focus, outlook)), focus)).toBeCloseTo(0);
  });

  it('cannot lose the palace', () => {
    const far = panned(home, { x: 1e6, y: 1e6 }, outlook);
    expect(distanceToBox(onScreen(outlook.bounds, far), frame)).toBeCloseTo(0);
    expect(zoomed(home, 1e-6, middleOf(frame), outlook).scale).toBeGreaterThan(home.scale / 2);
  });
});
