import { centreOf, distance } from '@stepwell/domain/core/geometry';
import { sumBy } from '@stepwell/domain/core/numbers';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { partsOf, type CirclePart } from '@stepwell/domain/diagrams/kinds/circle';
import { edgesOf } from '@stepwell/domain/diagrams/kinds/compound';
import { sizeOf, textOf } from '@stepwell/domain/diagrams/measure';
import { at, headingOf, leftOf, ORIGIN, towards } from '@stepwell/domain/diagrams/plane';
import { seriesHue } from '../../../theme/colours';
import { ticksBetween } from '../geometry';
import { ALL_ROUND, arc, beside, FACE, northFrom, rectangle, type Mark } from './marks';

export function compoundFigure(diagram: DiagramOf<'compound'>): Mark[] {
  const walked = edgesOf(diagram);
  const isClockwise = sumBy(walked, ({ from, to }) => leftOf(ORIGIN, from, to)) < 0;
  const edges = isClockwise
    ? walked.map((edge) => ({ ...edge, from: edge.to, to: edge.from })).reverse()
    : walked;
  return [
    {
      path: edges.flatMap(({ from, to, round }) =>
        round ? arc(centreOf([from, to]), distance(from, to) / 2, headingOf(to, from), 180) : [from],
      ),
      fill: FACE,
    },
    ...edges.flatMap(({ from, to, text, round }): Mark[] =>
      round ? [{ path: [from, to], weight: 'dashed' }, beside(to, from, text)] : [beside(from, to, text)],
    ),
  ];
}

const rim = (heading: number) => towards(ORIGIN, heading, 1);

/** Each part has its own place on the circle, so any of them can be shown together. */
const CIRCLE_PARTS: Record<CirclePart, (text: string) => Mark[]> = {
  centre: (text) => [{ dot: ORIGIN }, { text, at: ORIGIN, away: [270, 315], gap: 7 }],
  radius: (text) => [{ path: [ORIGIN, rim(125)] }, { text, at: towards(ORIGIN, 125, 0.58), backed: true }],
  diameter: (text) => [{ path: [rim(180), rim(0)] }, { text, at: at(-0.55, 0), away: [90, 270], gap: 3 }],
  chord: (text) => [
    { path: [rim(195), rim(280)] },
    { text, at: centreOf([rim(195), rim(280)]), away: [57], gap: 3 },
  ],
  tangent: (text) => [{ path: [at(-0.9, 1), at(0.9, 1)] }, { text, at: rim(90), away: [90] }],
  arc: (text) => [
    { path: arc(ORIGIN, 1, 130, 40), weight: 'bold' },
    { text, at: rim(150), away: [150] },
  ],
  sector: (text) => [
    { path: [ORIGIN, ...arc(ORIGIN, 1, 12, 62)], fill: 0.25 },
    { text, at: towards(ORIGIN, 40, 0.62), backed: true },
  ],
  segment: (text) => [
    { path: arc(ORIGIN, 1, 285, 70), fill: 0.45 },
    { text, at: rim(315), away: [305] },
  ],
  circumference: (text) => [{ path: arc(ORIGIN, 1) }, { text, at: rim(255), away: [245] }],
};

export function circleFigure(diagram: DiagramOf<'circle'>): Mark[] {
  const { radius, diameter, angle, unit } = diagram;
  const parts = partsOf(diagram).map(({ name, text }, place) =>
    CIRCLE_PARTS[name](text).map((mark) => ({ ...mark, hue: seriesHue(place + 1) })),
  );
  const start = diameter ? rim(180) : ORIGIN;
  const length = radius ?? diameter;
  return [
    {
      path: angle ? [ORIGIN, ...arc(ORIGIN, 1, 0, sizeOf(angle))] : arc(ORIGIN, 1),
      fill: parts.length > 0 ? 0.06 : FACE,
    },
    { vertex: ORIGIN, from: 0, sweep: sizeOf(angle), text: textOf(angle, '°') },
    ...(length
      ? [{ path: [start, rim(0)] }, { ...beside(start, rim(0), textOf(length, unit)), gap: 7 }]
      : []),
    { dot: ORIGIN },
    // The whole edge comes last in the list, and must lie under the rest.
    ...parts.reverse().flat(),
  ];
}

export function mapFigure({
  across,
  up,
  scale,
  grid,
  north,
  areas,
  places,
  roads,
}: DiagramOf<'map'>): Mark[] {
  const placeOf = (name: string) => places.find(({ label }) => label === name) ?? ORIGIN;
  const span = Math.max(across, up);
  const rules = [
    ...ticksBetween(0, across, 1).map((x) => [at(x, 0), at(x, up)]),
    ...ticksBetween(0, up, 1).map((y) => [at(0, y), at(across, y)]),
  ];
  const [bar, tip] = [-span * 0.09, -span * 0.06];
  const scaleBar: Mark[] = [
    { path: [at(0, tip), at(0, bar), at(1, bar), at(1, tip)], hue: 'neutral' },
    { text: scale ?? '', at: at(1, (bar + tip) / 2), away: [0] },
  ];
  return [
    ...(grid ? rules.map((path): Mark => ({ path, weight: 'grid' })) : []),
    {
      path: rectangle(0, 0, across, up),
      fill: 0.05,
      hue: places.length > 0 ? 'good' : 'neutral',
      weight: 'grid',
    },
    ...areas.flatMap(({ label, x, y, width, height }, place): Mark[] => [
      { path: rectangle(x, y, width, height), fill: 0.22, hue: seriesHue(place) },
      { text: label, at: at(x + width / 2, y + height / 2), within: { width, height } },
    ]),
    ...roads.flatMap(({ from, to, label }): Mark[] => [
      { path: [placeOf(from), placeOf(to)], hue: 'teal' },
      { ...beside(placeOf(from), placeOf(to), label), hue: 'teal', gap: 2, backed: grid },
    ]),
    ...places.flatMap((place): Mark[] => [
      { dot: place, hue: 'pink' },
      { text: place.label, at: place, away: [90, 270, ...ALL_ROUND], gap: 7, backed: grid },
    ]),
    ...(north ? northFrom(at(across + span * 0.07, up - span * 0.28), span * 0.18) : []),
    ...(scale ? scaleBar : []),
  ];
}
