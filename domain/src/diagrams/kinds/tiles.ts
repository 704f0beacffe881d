import { z } from 'zod';
import { countOf, listOf } from '../../core/wording';
import { diagramKind, titled } from '../kind';

const count = (most: number) => z.number().int().min(-most).max(most).default(0);
const side = z.object({ squares: count(3), x: count(8), ones: count(999) });

/** More ones than this become one weight with its number on it. */
const MOST_ONES = 12;

export function tilesOf({ squares, x, ones }: z.infer<typeof side>, letter: string) {
  const isWeight = Math.abs(ones) > MOST_ONES;
  const heaps: { tile: 'square' | 'letter' | 'one' | 'weight'; amount: number; text: string }[] = [
    { tile: 'square', amount: squares, text: `${letter}²` },
    { tile: 'letter', amount: x, text: letter },
    isWeight
      ? { tile: 'weight', amount: Math.sign(ones), text: `${Math.abs(ones)}` }
      : { tile: 'one', amount: ones, text: '1' },
  ];
  return heaps
    .filter(({ amount }) => amount !== 0)
    .map(({ tile, amount, text }) => ({
      tile,
      count: Math.abs(amount),
      negative: amount < 0,
      text: amount < 0 ? `−${text}` : text,
    }));
}

/** Algebra tiles. With a right side, they sit on a level balance. */
export const tiles = diagramKind({
  schema: titled.extend({
    kind: z.literal('tiles'),
    left: side,
    right: side.optional(),
    letter: z.string().length(1).default('x'),
  }),
  lines({ left, right, letter }) {
    const held = (some: typeof left) =>
      listOf(tilesOf(some, letter).map(({ count, text }) => `${countOf(count, 'tile')} marked ${text}`)) ||
      'nothing';
    return right
      ? ['A level balance', `On the left: ${held(left)}`, `On the right: ${held(right)}`]
      : [held(left)];
  },
  faults: ({ left, letter }) => [tilesOf(left, letter).length === 0 && 'There are no tiles on the left.'],
});
