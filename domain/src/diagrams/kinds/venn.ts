import { z } from 'zod';
import { listOf } from '../../core/wording';
import { diagramKind, label, said, shortText, titled } from '../kind';

const region = z.enum(['a', 'b', 'c', 'ab', 'ac', 'bc', 'abc', 'none']);
export type VennRegion = z.infer<typeof region>;

const schema = titled.extend({
  kind: z.literal('venn'),
  sets: z.array(label).min(2).max(3),
  /** `a` is in the first set only, and `ab` is in the first two only. */
  regions: z.partialRecord(region, shortText),
});

export const regionsOf = ({ regions }: z.infer<typeof schema>) =>
  region.options.flatMap((name) => (regions[name] ? { name, text: regions[name] } : []));

export const venn = diagramKind({
  schema,
  lines: (diagram) => [
    `A Venn diagram, with overlapping circles for ${listOf(diagram.sets)}`,
    ...regionsOf(diagram).map(({ name, text }) => {
      const within = diagram.sets.filter((_, place) => name.includes('abc'.charAt(place)));
      const where =
        name === 'none'
          ? 'Outside the circles'
          : `In ${listOf(within)}${within.length < diagram.sets.length ? ' only' : ''}`;
      return `${where}: ${said(text)}`;
    }),
  ],
  faults: (diagram) => [
    diagram.sets.length === 2 &&
      regionsOf(diagram).some(({ name }) => name.includes('c')) &&
      'A region needs a third set.',
  ],
});
