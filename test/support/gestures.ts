import { withPowersSaid } from '@stepwell/domain/core/notation';
import { placedThings } from '@stepwell/domain/diagrams/scene/slots';
import { placeOf } from '@stepwell/domain/questions/maths/graduation';
import { parseNumber } from '@stepwell/domain/questions/number';
import type { QuestionType, Response } from '@stepwell/domain/questions/question';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { sayable } from '@stepwell/domain/questions/types/bracketed';
import { readFace } from '@stepwell/domain/questions/types/clock';
import { partName, partOf } from '@stepwell/domain/questions/types/parts';
import { pointsIn } from '@stepwell/domain/questions/types/plot';
import type { ShownScale } from '@stepwell/domain/questions/types/scales';
import { cellsOf } from '@stepwell/domain/questions/types/shade';

/** One use of a labelled control, as a keyboard or a screen reader makes it. */
interface Gesture {
  role: 'button' | 'radio' | 'checkbox' | 'textbox';
  name: string | RegExp;
  text?: string;
  /** Which of several controls with this name. */
  turn?: number;
  /** The label of the group that holds it. */
  within?: string;
}

const each = (role: Gesture['role']) => (_: unknown, response: Response) =>
  response.map((name) => ({ role, name: withPowersSaid(name) }));
const times = (count: number, name: string): Gesture[] => Array(count).fill({ role: 'button', name });
const radio = (name: string): Gesture => ({ role: 'radio', name: withPowersSaid(name) });
const typed = (_: unknown, [text]: Response): Gesture[] => [{ role: 'textbox', name: /^Your answer/, text }];

function onScale({ pointer, scale }: ShownScale, response: Response): Gesture[] {
  if (pointer !== null) return typed(null, response);
  const place = placeOf(scale, parseNumber(response[0] ?? '')) ?? 0;
  return [
    ...times(1, 'Down one mark'),
    ...times(Math.floor(place / scale.every), 'Up to a numbered mark'),
    ...times(place % scale.every, 'Up one mark'),
  ];
}

const GESTURES: { [Type in QuestionType]: (shown: ShownOf<Type>, response: Response) => Gesture[] } = {
  chooseOne: each('radio'),
  chooseSeveral: each('checkbox'),
  order: each('button'),
  match: each('radio'),
  number: typed,
  fraction: typed,
  ratio: typed,
  time: typed,
  expression: typed,
  correct: typed,
  numberLine: onScale,
  scale: onScale,
  protractor: onScale,
  sort: (_, response) =>
    response
      .map((entry) => entry.split('\n'))
      .flatMap(([item = '', group = '']) => [radio(item), ...times(1, group)]),
  hazards: (shown, response) =>
    placedThings(shown)
      .filter(({ thing }) => response.includes(thing))
      .map(({ words, where }) => ({ role: 'checkbox', name: `${words}. ${where}` })),
  clock({ hands }, response) {
    if (hands !== null) return typed(null, response);
    const minutes = readFace(response[0]) ?? 0;
    const forward = (count: number) => times(count, 'Turn the hand forward');
    return [...forward(Math.floor(minutes / 60) || 12), radio('Long hand'), ...forward((minutes % 60) / 5)];
  },
  shade: ({ parts }, response) => [
    ...times(parts ? 0 : cellsOf(response).length - 1, 'Split into more parts'),
    ...times(cellsOf(response).filter(Boolean).length, 'Shade one part more'),
  ],
  plot: ({ x, y, count }, response) =>
    pointsIn(response.join()).flatMap((point, place) => [
      ...(count > 1 ? [radio(`Point ${place + 1}`)] : []),
      ...times(placeOf(x, 0) || 1, 'Move left'),
      ...times(placeOf(y, 0) ?? 0, 'Move down'),
      ...times(placeOf(x, point.x) ?? 0, 'Move right'),
      ...times(placeOf(y, point.y) ?? 0, 'Move up'),
    ]),
  barChart: ({ scale }, response) =>
    response.flatMap((height) => [
      ...times(placeOf(scale, Number(height)) ?? 0, 'Raise the bar'),
      ...times(1, 'Next bar'),
    ]),
  gaps: ({ gaps }, response) =>
    response.flatMap((text, place) => [
      ...times(1, `Gap ${place + 1}`),
      ...(gaps[place]?.choices.length ? [radio(sayable(text))] : typed(null, [text])),
    ]),
  tap: ({ pieces, count }, response) =>
    response.map(Number).map((place) => ({
      role: count > 1 ? 'checkbox' : 'radio',
      name: withPowersSaid(pieces[place] ?? ''),
      turn: pieces.slice(0, place).filter((piece) => piece === pieces[place]).length,
    })),
  parts: ({ parts }, response) =>
    parts.flatMap((part, place) =>
      gesturesFor(part, partOf(response, place)).map((gesture) => ({
        ...gesture,
        within: `Part ${partName(place)}`,
      })),
    ),
};

/** How to give a response to a question that has none yet. */
export function gesturesFor<Type extends QuestionType>(
  shown: ShownOf<Type> & { type: Type },
  response: Response,
): Gesture[] {
  return GESTURES[shown.type as Type](shown, response);
}
