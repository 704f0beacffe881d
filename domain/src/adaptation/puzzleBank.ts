import { sum } from '../core/numbers';
import type { Strength } from './answerTraits';
import { describeFigure, TOKENS, type Figure, type Puzzle, type PuzzlePicture, type Token } from './puzzle';

type Draft = Omit<Puzzle, 'id' | 'strength'>;

function recall(tokens: Token[], order: 'forwards' | 'backwards' = 'forwards'): Draft {
  const wanted = order === 'forwards' ? tokens : [...tokens].reverse();
  return {
    prompt:
      order === 'forwards' ? 'Can you remember these in order?' : 'Can you remember these, last one first?',
    picture: { kind: 'tokens', tokens },
    options: TOKENS.map((token) => ({ label: token, token })),
    key: wanted.map((token) => TOKENS.indexOf(token)).join(''),
  };
}

function choice<T extends string | number>(
  prompt: string,
  picture: PuzzlePicture,
  options: T[],
  right: T,
): Draft {
  return {
    prompt,
    picture,
    options: options.map((option) => ({ label: String(option) })),
    key: String(options.indexOf(right)),
  };
}

function gap(sentence: string, options: string[], right: string): Draft {
  const words = sentence.split(' ').map((word) => (word === '_' ? null : word));
  return choice('Which word fits the gap?', { kind: 'words', words }, options, right);
}

const scales = (left: number[], right: number[], options: number[]) =>
  choice(
    'Which weight balances the scales?',
    { kind: 'scales', left, right },
    options,
    sum(left) - sum(right),
  );

const plates = (count: number, each: number, options: number[]) =>
  choice('How many biscuits are there?', { kind: 'plates', plates: count, each }, options, count * each);

function line([from, to]: [number, number], [flagAt, steps]: [number, number], options: number[]): Draft {
  const right = from + ((to - from) * flagAt) / steps;
  return choice('Which number is the flag on?', { kind: 'line', from, to, steps, flagAt }, options, right);
}

/** The last figure of `run` is the answer. It joins the wrong options at `place`. */
function series(run: Figure[], wrong: Figure[], place: number): Draft {
  const options = [...wrong.slice(0, place), ...run.slice(-1), ...wrong.slice(place)];
  return {
    prompt: 'What comes next?',
    picture: { kind: 'figures', figures: run.slice(0, -1) },
    options: options.map((figure) => ({ label: describeFigure(figure), figure })),
    key: String(place),
  };
}

const circle = (count = 1): Figure => ({ shape: 'circle', count, hollow: false });
const square = (count = 1): Figure => ({ shape: 'square', count, hollow: false });
const triangle = (count = 1): Figure => ({ shape: 'triangle', count, hollow: false });
const arrow = (pointing: Figure['pointing'], count = 1): Figure => ({
  shape: 'arrow',
  count,
  hollow: false,
  pointing,
});
const hollow = (figure: Figure): Figure => ({ ...figure, hollow: true });

const numbered = (strength: Strength, drafts: Draft[]): Puzzle[] =>
  drafts.map((draft, index) => ({ id: `${strength}-${index + 1}`, strength, ...draft }));

/** Stored answers point at places in these lists, so add to the end of a list and reorder nothing. */
export const PUZZLES: Record<Strength, Puzzle[]> = {
  patterns: numbered('patterns', [
    series([circle(1), square(2), circle(3), square(4)], [circle(4), square(3), triangle(4)], 2),
    series(
      [arrow('up'), hollow(arrow('right')), arrow('down'), hollow(arrow('left'))],
      [arrow('left'), hollow(arrow('up')), hollow(arrow('right'))],
      1,
    ),
    series([triangle(4), triangle(3), triangle(2), triangle(1)], [triangle(3), circle(1), triangle(2)], 0),
    series(
      [circle(), hollow(circle()), square(), hollow(square())],
      [triangle(), square(), hollow(circle())],
      3,
    ),
    series(
      [arrow('left', 1), arrow('down', 2), arrow('right', 3), arrow('up', 4)],
      [arrow('left', 4), arrow('up', 3), arrow('down', 4)],
      1,
    ),
    series(
      [square(1), triangle(2), circle(1), square(2), triangle(1)],
      [triangle(2), circle(1), square(1)],
      3,
    ),
    series(
      [hollow(square(4)), circle(3), hollow(square(2)), circle(1)],
      [hollow(circle(1)), square(1), circle(2)],
      0,
    ),
    series(
      [circle(), hollow(triangle()), square(), hollow(circle()), triangle()],
      [hollow(triangle()), square(), hollow(square())],
      2,
    ),
  ]),
  words: numbered('words', [
    gap('Bird is to nest as bee is to _', ['honey', 'hive', 'flower', 'wing'], 'hive'),
    gap('The shop was busy _ it was raining hard', ['unless', 'despite', 'although', 'whether'], 'although'),
    gap('The opposite of expand is _', ['shrink', 'explain', 'stretch', 'spend'], 'shrink'),
    gap('A reliable person is someone you can _', ['avoid', 'teach', 'forgive', 'trust'], 'trust'),
    gap('Chapter is to book as scene is to _', ['actor', 'play', 'view', 'ticket'], 'play'),
    gap(
      'A rule that you must follow is _',
      ['optional', 'temporary', 'compulsory', 'generous'],
      'compulsory',
    ),
    gap('The opposite of scarce is _', ['plentiful', 'brave', 'rare', 'costly'], 'plentiful'),
    gap(
      'A message with two possible meanings is _',
      ['anonymous', 'ambitious', 'accurate', 'ambiguous'],
      'ambiguous',
    ),
  ]),
  numbers: numbered('numbers', [
    scales([7, 5], [4], [6, 12, 8, 16]),
    line([0, 100], [3, 5], [30, 60, 50, 75]),
    plates(3, 6, [18, 9, 15, 21]),
    line([20, 60], [3, 4], [23, 35, 45, 50]),
    scales([25, 18], [30], [7, 13, 23, 43]),
    plates(4, 7, [11, 24, 28, 32]),
    line([0, 2], [3, 8], [0.75, 0.3, 0.6, 1.5]),
    scales([64, 38], [45], [47, 67, 53, 57]),
  ]),
  memory: numbered('memory', [
    recall(['Star', 'Key', 'Sun', 'Leaf']),
    recall(['Heart', 'Sun', 'Key', 'Moon'], 'backwards'),
    recall(['Moon', 'Leaf', 'Heart', 'Star']),
    recall(['Leaf', 'Star', 'Moon'], 'backwards'),
    recall(['Key', 'Moon', 'Leaf', 'Sun', 'Heart']),
    recall(['Sun', 'Heart', 'Star', 'Key'], 'backwards'),
    recall(['Heart', 'Star', 'Leaf', 'Moon', 'Key', 'Sun']),
    recall(['Moon', 'Key', 'Star', 'Sun', 'Leaf'], 'backwards'),
  ]),
};
