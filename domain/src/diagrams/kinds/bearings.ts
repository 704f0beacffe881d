import { z } from 'zod';
import { diagramKind, label, said, titled, unit } from '../kind';
import { asShare, measure, roughAngles, saidSize, sizeOf, textOf, type Measure } from '../measure';

export const bearingText = (bearing: Measure) =>
  textOf(bearing, '°').replace(/^\d+(?=°)/, (digits) => digits.padStart(3, '0'));

/** A journey, with a north line where each leg starts. */
export const bearings = diagramKind({
  schema: titled.extend({
    kind: z.literal('bearings'),
    from: label,
    unit,
    legs: z
      .array(z.object({ to: label, bearing: measure, distance: measure.optional() }))
      .min(1)
      .max(3),
  }),
  lines: ({ from, unit, legs }) =>
    legs.flatMap(({ to, bearing, distance }, place) => [
      `A line runs from ${legs[place - 1]?.to ?? from} to ${to}`,
      `Its angle, clockwise from north, is ${said(bearingText(bearing) || 'not labelled')}`,
      textOf(distance, unit) && `Its length is ${saidSize(distance, unit)}`,
    ]),
  faults: ({ legs }) => [
    legs.some(({ bearing }) => sizeOf(bearing) < 10 || sizeOf(bearing) > 350) &&
      'A bearing is drawn from 010° to 350°.',
    new Set(legs.map(({ distance }) => !distance)).size > 1 && 'Give every leg a distance, or none.',
  ],
  sealed(diagram) {
    const largest = Math.max(...diagram.legs.map(({ distance }) => sizeOf(distance)));
    const legs = diagram.legs.map(({ to, bearing, distance }) => ({
      to,
      bearing: roughAngles([bearing])[0] ?? bearing,
      ...(distance && { distance: asShare(distance, diagram.unit, largest) }),
    }));
    return { ...diagram, legs };
  },
});
