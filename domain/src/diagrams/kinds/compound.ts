import { z } from 'zod';
import { distance, type Point } from '../../core/geometry';
import { diagramKind, said, titled, unit } from '../kind';
import { sizeOf, textOf } from '../measure';
import { at, leftOf, ORIGIN } from '../plane';

const EDGE = /^(right|left|up|down) (?:([^=]*)=)?([\d.,]+)(?: (up|down) ([\d.,]+))?( round)?$/;

const schema = titled.extend({
  kind: z.literal('compound'),
  unit,
  /** A walk round the outline: "right 8", "up x=3", a slope "left 4 up 3", or a half circle "up 6 round". */
  edges: z
    .array(z.string().max(60).regex(EDGE, 'Write an edge such as "right 8", "up x=3" or "left 4 up 3".'))
    .min(2)
    .max(12),
});

interface Edge {
  from: Point;
  to: Point;
  text: string;
  round: boolean;
}

export function edgesOf({ edges, unit }: z.infer<typeof schema>): Edge[] {
  let to = ORIGIN;
  return edges.map((edge) => {
    const [, way = '', label, size, slopeWay, rise = '0', round] = EDGE.exec(edge) ?? [];
    const length = sizeOf(`=${size}`);
    const along = (plus: string, minus: string) => ({ [plus]: length, [minus]: -length })[way] ?? 0;
    const from = to;
    to = at(
      from.x + along('right', 'left'),
      from.y + along('up', 'down') + sizeOf(`=${rise}`) * (slopeWay === 'down' ? -1 : 1),
    );
    return { from, to, text: label ?? (slopeWay ? '' : textOf(length, unit)), round: !!round };
  });
}

/** The one or two moves that make an edge. */
function movesOf({ from, to }: Edge) {
  return [
    { way: to.x > from.x ? 'right' : 'left', size: Math.abs(to.x - from.x) },
    { way: to.y > from.y ? 'up' : 'down', size: Math.abs(to.y - from.y) },
  ].filter(({ size }) => size > 0);
}

const lengthOf = ({ from, to }: Edge) => distance(from, to);
const straddles = (edge: Edge, { from, to }: Edge) =>
  leftOf(edge.from, edge.to, from) * leftOf(edge.from, edge.to, to) < -1e-9;

export const compound = diagramKind({
  schema,
  lines: (diagram) => [
    'A shape. Its edges, in order, go like this',
    ...edgesOf(diagram).map((edge) => {
      const way = movesOf(edge)
        .map((move) => move.way)
        .join(' and ');
      return `${edge.round ? `A half circle, whose diameter goes` : 'Straight'} ${way}: ${said(edge.text || 'not labelled')}`;
    }),
  ],
  faults(diagram) {
    const edges = edgesOf(diagram);
    return [
      !edges.every((edge) => lengthOf(edge) > 0) && 'An edge has no length.',
      distance(edges.at(-1)?.to ?? ORIGIN, ORIGIN) > 1e-6 && 'The edges do not end where they began.',
      edges.some((edge) => edges.some((other) => straddles(edge, other) && straddles(other, edge))) &&
        'Two edges cross.',
    ];
  },
  sealed(diagram) {
    const largest = Math.max(...edgesOf(diagram).map(lengthOf));
    const edges = edgesOf(diagram).map((edge) => {
      const moves = movesOf(edge).map(
        ({ way, size }, place) => `${way} ${place ? '' : `${edge.text}=`}${(size / largest).toFixed(3)}`,
      );
      return [...moves, ...(edge.round ? ['round'] : [])].join(' ');
    });
    return { ...diagram, edges };
  },
});
