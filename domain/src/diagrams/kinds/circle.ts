import { z } from 'zod';
import { diagramKind, said, shortText, titled, unit } from '../kind';
import { asShare, measure, saidSize, sizeOf, textOf } from '../measure';

const part = z.enum([
  'centre',
  'radius',
  'diameter',
  'chord',
  'tangent',
  'arc',
  'sector',
  'segment',
  'circumference',
]);
export type CirclePart = z.infer<typeof part>;

/** By its look, because its name is often the answer. */
const LOOKS: Record<CirclePart, string> = {
  centre: 'the point in the middle',
  radius: 'a line from the middle to the edge',
  diameter: 'a line from edge to edge, through the middle',
  chord: 'a line from edge to edge that misses the middle',
  tangent: 'a line outside that touches the edge once',
  arc: 'a part of the edge',
  sector: 'a slice between two lines from the middle',
  segment: 'an area cut off by one straight line',
  circumference: 'the whole edge',
};

const schema = titled.extend({
  kind: z.literal('circle'),
  unit,
  radius: measure.optional(),
  diameter: measure.optional(),
  /** Draws only a sector. */
  angle: measure.optional(),
  /** Parts to draw, each with its label. */
  parts: z.partialRecord(part, shortText).default({}),
});

export const partsOf = ({ parts }: z.infer<typeof schema>) =>
  part.options.flatMap((name) => (parts[name] === undefined ? [] : { name, text: parts[name] }));

export const circle = diagramKind({
  schema,
  lines: (diagram) => [
    diagram.angle
      ? ({ 90: 'A quarter of a circle', 180: 'Half a circle' }[sizeOf(diagram.angle)] ??
        'A slice of a circle')
      : 'A circle',
    textOf(diagram.angle, '°') && `The angle at the centre is ${saidSize(diagram.angle, '°')}`,
    !!diagram.radius && `From the centre to the edge is ${saidSize(diagram.radius, diagram.unit)}`,
    !!diagram.diameter &&
      `From edge to edge, through the centre, is ${saidSize(diagram.diameter, diagram.unit)}`,
    ...partsOf(diagram).map(({ name, text }) => `${said(text)}: ${LOOKS[name]}`),
  ],
  faults(diagram) {
    const { radius, diameter, angle } = diagram;
    return [
      !!radius && !!diameter && 'Give a radius or a diameter, not both.',
      (sizeOf(angle) < 15 || sizeOf(angle) > 345) && 'A sector is drawn from 15° to 345°.',
      !!diameter && !!angle && sizeOf(angle) !== 180 && 'Give this sector a radius.',
      partsOf(diagram).length > 0 &&
        !!(radius ?? diameter ?? angle) &&
        'Give named parts or sizes, not both.',
      partsOf(diagram).length > 5 && 'A circle has room for 5 named parts.',
    ];
  },
  sealed: ({ radius, diameter, angle, ...rest }) => ({
    ...rest,
    ...(radius && { radius: asShare(radius, rest.unit, sizeOf(radius)) }),
    ...(diameter && { diameter: asShare(diameter, rest.unit, sizeOf(diameter)) }),
    ...(angle && {
      angle: sizeOf(angle) % 90 ? `${textOf(angle, '°')}=${10 * Math.floor(sizeOf(angle) / 10) + 5}` : angle,
    }),
  }),
});
