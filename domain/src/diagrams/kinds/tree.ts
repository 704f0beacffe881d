import { z } from 'zod';
import { sumBy } from '../../core/numbers';
import { diagramKind, said, shortText, titled } from '../kind';

const MOST_ENDS = 9;

export interface Branch {
  label: string;
  /** Written on the line that leads to it. */
  chance?: string;
  next?: Branch[];
}

const end = z.object({ label: shortText, chance: shortText.optional() });
const fork = (branch: z.ZodType<Branch>) => z.array(branch).min(2).max(3);
const leadingTo = (branch: z.ZodType<Branch>) => end.extend({ next: fork(branch).optional() });

export const endsOf = ({ next }: Branch): number => (next ? sumBy(next, endsOf) : 1);

function forksFrom(path: string, branches: Branch[]): string[] {
  const ways = branches.map(
    ({ label, chance }) => said(label) + (chance === undefined ? '' : `, marked ${said(chance)}`),
  );
  return [
    `From ${path}, branches lead to: ${ways.join('; ')}`,
    ...branches.flatMap(({ label, next }) => (next ? forksFrom(`${path}, then ${said(label)}`, next) : [])),
  ];
}

/** A probability, frequency or factor tree. */
export const tree = diagramKind({
  schema: titled.extend({
    kind: z.literal('tree'),
    root: shortText.default(''),
    branches: fork(leadingTo(leadingTo(leadingTo(end.strict())))),
  }),
  lines: ({ root, branches }) => ['A tree diagram', ...forksFrom(said(root || 'the start'), branches)],
  faults: ({ branches }) => [sumBy(branches, endsOf) > MOST_ENDS && `A tree has room for ${MOST_ENDS} ends.`],
});
