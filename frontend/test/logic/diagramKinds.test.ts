import { distance } from '@stepwell/domain/core/geometry';
import {
  describeDiagram,
  diagramFaults,
  diagramSchema,
  sealDiagram,
  type Diagram,
  type DiagramOf,
} from '@stepwell/domain/diagrams/diagram';
import { shapesOf } from '@stepwell/domain/diagrams/kinds/plot';
import { cornersOf } from '@stepwell/domain/diagrams/kinds/polygon';
import { sidesOf } from '@stepwell/domain/diagrams/plane';
import { placedThings, SCENE_SIZE } from '@stepwell/domain/diagrams/scene/slots';
import { thingSchema } from '@stepwell/domain/diagrams/scene/things';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { load } from 'js-yaml';
import { FIGURES, laidOut, type FigureDiagram } from '../../src/components/diagrams/figures/figures';
import { MARGIN, touches } from '../../src/components/diagrams/figures/layOut';

/** Inside a card on a 320 px phone. */
const WIDTH = 254;
const manual = readFileSync('docs/diagrams.md', 'utf8');
const examples = [...manual.matchAll(/```yaml\n(.*?)```/gs)].flatMap(([, yaml = '']) =>
  diagramSchema.array().parse(load(yaml)),
);
const diagram = <Kind extends Diagram['kind']>(kind: Kind, fields: string) =>
  diagramSchema.parse({ kind, title: 'Look', ...load(`{ ${fields} }`) }) as DiagramOf<Kind>;

/** At 100% and 200% text. */
function expectReadable(figure: FigureDiagram) {
  for (const size of [13, 18]) {
    const { labels, bounds } = laidOut(figure, { width: WIDTH, size });
    expect(
      labels.filter((a) => labels.some((b) => a !== b && touches(a, b))),
      figure.title,
    ).toEqual([]);
    expect(bounds.width + MARGIN, figure.title).toBeLessThanOrEqual(WIDTH);
  }
}

it('has a sound example of every kind in the manual, and lists every thing there', () => {
  expect(new Set(examples.map(({ kind }) => kind)).size).toBe(diagramSchema.options.length);
  expect(examples.flatMap(diagramFaults)).toEqual([]);
  expect(thingSchema.options.filter((thing) => !new RegExp(` ${thing}(,| \\|)`).test(manual))).toEqual([]);
});

it('reads each example back after it is stored or sealed, and says the same of it', () => {
  for (const example of examples) {
    expect(diagramSchema.parse(JSON.parse(JSON.stringify(example)))).toEqual(example);
    expect(describeDiagram(diagramSchema.parse(sealDiagram(example)))).toBe(describeDiagram(example));
  }
});

it('fits each figure on a small phone, with no label on another', () => {
  [...examples, ...examples.map(sealDiagram)]
    .filter((example): example is FigureDiagram => example.kind in FIGURES)
    .forEach(expectReadable);
});

it('keeps labels apart for any numbers that a template gives', () => {
  const [angle, length] = [fc.integer({ min: 30, max: 75 }), fc.integer({ min: 1, max: 20 })];
  fc.assert(
    fc.property(angle, angle, length, length, length, (a, b, p, q, r) => {
      const figures = [
        diagram('angles', `angles: [${a}, ${b}, x=${180 - a - b}]`),
        diagram('parallel', `upper: { belowLeft: ${a} }, lower: { aboveLeft: x=${180 - a} }`),
        diagram('polygon', `angles: [${a}, ${b}, x=${180 - a - b}], corners: ABC`),
        diagram('bearings', `from: Port, legs: [{ to: Buoy, bearing: ${4 * a}, distance: ${p} }]`),
        diagram(
          'compound',
          `unit: m, edges: [right ${p + q}, up ${r}, left ${p}, up ${q}, left ${q}, down ${q + r}]`,
        ),
        diagram('shape', `shape: cuboid, unit: cm, width: ${p}, height: ${q}, depth: ${r}, net: ${a > b}`),
      ];
      expect(figures.flatMap(diagramFaults)).toEqual([]);
      figures.forEach(expectReadable);
    }),
    { seed: 1 },
  );
});

it.each([
  ['angles', 'angles: [63, x=117]'],
  ['parallel', 'upper: { belowLeft: 63, belowRight: x=117 }'],
  ['polygon', 'angles: [31, 32, x=117]'],
  ['polygon', 'sides: [45, 108, x=117]'],
  ['compound', 'edges: [right 200, up 50, left x=117, left 83 down 50]'],
  ['circle', 'radius: r=117, angle: x=117'],
  ['shape', 'shape: rectangle, width: x=117, height: 50'],
  ['bearings', 'from: A, legs: [{ to: B, bearing: x=117, distance: d=117 }]'],
] as const)('neither says nor sends the hidden size of %s { %s }', (kind, fields) => {
  expect(describeDiagram(diagram(kind, fields))).not.toContain('117');
  expect(JSON.stringify(sealDiagram(diagram(kind, fields)))).not.toContain('117');
});

it.each([
  ['angles', 'angles: [200, 170]', 'more than 360'],
  ['parallel', 'upper: { belowLeft: 60 }, lower: { aboveRight: 70 }', 'cannot all lie'],
  ['polygon', 'angles: [60, 60, 70]', 'add up to 180'],
  ['polygon', 'sides: [1, 2, 5]', 'can make a triangle'],
  ['polygon', "sides: [3, 4, 6], angles: ['', 90]", 'No polygon'],
  ['compound', 'edges: [right 4, up 2, left 3, down 2]', 'where they began'],
  ['table', 'rows: [A | B, 1 | 2 | 3]', 'different numbers'],
  ['plot', 'curves: [{ terms: [1, 0] }]', 'x range'],
  ['cubes', 'stacks: [1 1, 2 1]', 'hides'],
  ['map', 'across: 4, up: 4, places: [{ label: A, x: 5, y: 1 }]', 'off the map'],
  ['scene', 'backdrop: shop, things: [{ thing: spill, at: wall-1 }]', 'No free slot'],
] as const)('refuses %s { %s }', (kind, fields, fault) => {
  expect(diagramFaults(diagram(kind, fields)).join()).toContain(fault);
});

it('draws a polygon in the proportions of its sides', () => {
  const shares = (fields: string) => {
    const lengths = sidesOf(cornersOf(diagram('polygon', fields))).map((ends) => distance(...ends));
    return lengths.map((length) => Number((length / Math.max(...lengths)).toFixed(6)));
  };
  expect(shares('sides: [3, 4, 5]')).toEqual([0.6, 0.8, 1]);
  expect(shares('angles: [60, 120, 60, 120], sides: [8, 2]')).toEqual([1, 0.25, 1, 0.25]);
});

it.each([
  ['reflect: x=1', -1, 1],
  ['reflect: y=-x', -1, -3],
  ['rotate: 90', 1, -3],
  ['rotate: 180, about: [1, 2]', -1, 3],
  ['enlarge: 2, about: [1, 0]', 5, 2],
  ['move: [-5, 2]', -2, 3],
])('takes (3, 1) by { %s } to (%d, %d)', (image, x, y) => {
  const [, moved] = shapesOf(diagram('plot', `shapes: [{ corners: '(3,1) (4,4)', image: { ${image} } }]`));
  expect(moved?.corners[0]).toEqual({ x, y });
});

it('gives each thing in a scene a box of its own that a thumb can hit, or reports it', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(thingSchema.options, { minLength: 1, maxLength: 12 }), (things) => {
      const scene = diagram('scene', `backdrop: office, things: [${things.join(', ')}]`);
      const boxes = placedThings(scene).map(({ box }) => {
        const high = (WIDTH * SCENE_SIZE.height) / SCENE_SIZE.width;
        return {
          x: (box.left + box.width / 2) * WIDTH,
          y: (box.top + box.height / 2) * high,
          width: box.width * WIDTH,
          height: box.height * high,
        };
      });
      expect(boxes.length + diagramFaults(scene).length).toBe(things.length);
      expect(
        boxes.filter((a) => Math.min(a.width, a.height) < 48 || boxes.some((b) => a !== b && touches(a, b))),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});
