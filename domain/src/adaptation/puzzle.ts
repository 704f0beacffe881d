import { countOf } from '../core/wording';
import type { Strength } from './answerTraits';

export const TOKENS = ['Sun', 'Moon', 'Star', 'Heart', 'Leaf', 'Key'] as const;
export type Token = (typeof TOKENS)[number];

export interface Figure {
  shape: 'circle' | 'square' | 'triangle' | 'arrow';
  count: number;
  hollow: boolean;
  pointing?: 'up' | 'right' | 'down' | 'left';
}

export type PuzzlePicture =
  /** Shown until the learner hides them, then tapped from memory. */
  | { kind: 'tokens'; tokens: Token[] }
  /** Null is the gap to fill. */
  | { kind: 'words'; words: (string | null)[] }
  | { kind: 'figures'; figures: Figure[] }
  | { kind: 'scales'; left: number[]; right: number[] }
  | { kind: 'line'; from: number; to: number; steps: number; flagAt: number }
  | { kind: 'plates'; plates: number; each: number };

/** A short, untimed task that says a little about one strength. */
export interface Puzzle {
  id: string;
  strength: Strength;
  prompt: string;
  picture: PuzzlePicture;
  options: { label: string; figure?: Figure; token?: Token }[];
  /** The places of the right options, as digits, in order. */
  key: string;
}

export function describeFigure({ shape, count, hollow, pointing }: Figure): string {
  const shapes = countOf(count, `${hollow ? 'hollow' : 'solid'} ${shape}`);
  return pointing ? `${shapes} pointing ${pointing}` : shapes;
}

/** All that a learner needs from a picture, for a screen reader or for reading aloud. */
export function describePicture(picture: PuzzlePicture): string {
  switch (picture.kind) {
    case 'tokens':
      return `${picture.tokens.join(', ')}.`;
    case 'words':
      return `${picture.words.map((word) => word ?? 'blank').join(' ')}.`;
    case 'figures':
      return `${picture.figures.map(describeFigure).join(', then ')}, then a gap.`;
    case 'scales':
      return `Scales. The left side holds ${picture.left.join(' and ')}. The right side holds ${picture.right.join(' and ')} and a missing weight.`;
    case 'line':
      return `A line from ${picture.from} to ${picture.to} in ${picture.steps} equal steps. A flag stands ${countOf(picture.flagAt, 'step')} from the start.`;
    case 'plates':
      return `${picture.plates} plates, with ${picture.each} biscuits on each.`;
  }
}
