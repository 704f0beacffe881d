import { z } from 'zod';
import { sumBy } from '../../core/numbers';
import { isMap } from '../../core/upgrades';
import { describeDiagram, diagramFaults } from '../../diagrams/diagram';
import { markBy, showBy, spokenBy } from '../applyRules';
import { shownAs, written, type Response } from '../fields';
import { questionKind, type Marking } from '../kind';
import { letterOf } from '../letters';
import { calculate } from '../maths/evaluate';
import { asFraction, readAmount } from '../number';
import { rulesForSingle as rulesFor, shownSingleSchema, singleSchema } from '../singles';

const partSchema = z.preprocess(
  (part) => (isMap(part) ? { type: 'number', ...part } : part),
  singleSchema.and(
    z.object({
      /** This part's answer from the earlier ones, such as "a * 12". With it, an earlier slip costs only once. */
      carry: z.string().max(200).optional(),
      /** Working. It may be left blank, and then earns its marks if the part that it leads to is right. */
      method: z.boolean().optional(),
    }),
  ),
);

/** A long text, as markdown, that every part is about. */
const text = z.string().min(1).max(5000).optional();
const schema = written('parts', { text, parts: z.array(partSchema).min(2).max(6) });
const shownSchema = shownAs('parts', {
  text,
  parts: z.array(shownSingleSchema.and(z.object({ method: z.boolean() }))),
});
type Part = z.infer<typeof partSchema>;
type Shown = z.infer<typeof shownSchema>;

export const partName = (place: number) => letterOf(place).toLowerCase();

/** The response is every part's own, with the part's letter before each entry. */
const joinParts = (responses: Response[]): Response =>
  responses.flatMap((response, place) => response.map((entry) => `${partName(place)}:${entry}`));

export const partOf = (response: Response, place: number): Response =>
  response.filter((entry) => entry.startsWith(`${partName(place)}:`)).map((entry) => entry.slice(2));

export const withPart = ({ parts }: Shown, response: Response, changed: number, own: Response) =>
  joinParts(parts.map((_, place) => (place === changed ? own : partOf(response, place))));

/** What `carry` gives from the learner's own earlier answers. Working that was left blank counts as right. */
function carriedTo(place: number, parts: Part[], response: Response) {
  const earlier = parts.slice(0, place).flatMap((part, before) => {
    const amount = readAmount(partOf(response, before)[0] ?? rulesFor(part).rightResponse(part)[0] ?? '');
    return amount ? [[partName(before), asFraction(amount.value)] as const] : [];
  });
  return calculate(parts[place]?.carry ?? '', Object.fromEntries(earlier));
}

function markParts(parts: Part[], response: Response): Marking[] {
  const mark = (part: Part, place: number) => markBy(rulesFor(part), part, partOf(response, place));
  return parts.map((part, place) => {
    const own = mark(part, place);
    if (own.right) return own;
    if (part.method && partOf(response, place).length === 0) {
      const result = parts.find((later, at) => at > place && !later.method);
      return result && mark(result, parts.indexOf(result)).right
        ? { ...own, right: true, marks: own.outOf }
        : own;
    }
    const carried = carriedTo(place, parts, response);
    const followed = carried && rulesFor(part).withKey?.(part, carried);
    if (!followed || !mark(followed, place).right) return own;
    return {
      ...mark(followed, place),
      notes: ['Your method is right, so the earlier slip costs nothing here.'],
    };
  });
}

const problemWith = ({ parts }: Shown, response: Response) =>
  parts.map((part, place) => rulesFor(part).missing(part, partOf(response, place)));

/** The first part that is still to be answered aloud, or the one before it while that takes more. */
function openPart(shown: Shown, soFar: Response, takesMore = false) {
  const place = [...problemWith(shown, soFar), true].findIndex(Boolean) - Number(takesMore);
  return { place, part: shown.parts[place], own: partOf(soFar, place) };
}

export const parts = questionKind(schema, shownSchema, {
  strength: 'words',
  isAboutNumbers: (shown) => shown.parts.some((part) => rulesFor(part).strength === 'numbers'),
  show: (question, mix) => ({
    ...(question.text && { text: question.text }),
    parts: question.parts.map((part) => ({ ...showBy(rulesFor(part), part, mix), method: !!part.method })),
  }),
  direction: (shown) =>
    shown.parts.some(({ method }) => method) ? 'Parts labelled Working earn marks too.' : 'Answer each part.',
  missing(shown, response) {
    const problems = problemWith(shown, response).map((problem, place) => {
      const isSkipped = shown.parts[place]?.method && partOf(response, place).length === 0;
      return problem && !isSkipped && `Part ${partName(place)}: ${problem}`;
    });
    return problems.find(Boolean) || null;
  },
  worth: (question) => sumBy(question.parts, ({ marks = 1 }) => marks),
  judge(question, response) {
    const marked = markParts(question.parts, response);
    return {
      share: sumBy(marked, ({ marks }) => marks) / sumBy(marked, ({ outOf }) => outOf),
      notes: marked.flatMap(({ right, notes }, place) => {
        const isMissed = !right && partOf(response, place).length > 0;
        return notes.length > 0 || isMissed
          ? `**Part ${partName(place)}:** ${notes.join(' ') || 'This is not right.'}`
          : [];
      }),
      misconception: marked.find(({ misconception }) => misconception)?.misconception,
      parts: marked,
    };
  },
  answer: (question) =>
    question.parts
      .map((part, place) => {
        const answer = rulesFor(part).answer(part);
        return `**Part ${partName(place)}:**${answer.includes('\n') ? '\n\n' : ' '}${answer}`;
      })
      .join('\n\n'),
  spoken: (shown) => [
    ...(shown.text ? [shown.text] : []),
    ...shown.parts.flatMap((part, place) => [
      `Part ${letterOf(place)}:`,
      part.prompt,
      ...(part.diagram ? [describeDiagram(part.diagram)] : []),
      ...spokenBy(rulesFor(part), part),
    ]),
  ],
  askAloud(shown, soFar) {
    const { place, part, own } = openPart(shown, soFar);
    if (!part) return '';
    const asked =
      own.length > 0 ? [] : [`Part ${letterOf(place)}:`, part.prompt, ...spokenBy(rulesFor(part), part)];
    return [...asked, rulesFor(part).askAloud(part, own)].join('\n');
  },
  hear(shown, said, soFar, takesMore) {
    const { place, part, own } = openPart(shown, soFar, takesMore);
    const heard = part && rulesFor(part).hear(part, said, own);
    if (!heard) return null;
    return {
      ...heard,
      response: withPart(shown, soFar, place, heard.response),
      done: heard.done && place === shown.parts.length - 1,
    };
  },
  leaks: (question, reply) =>
    question.parts.some((part) =>
      rulesFor(part).leaks({ ...part, prompt: `${question.prompt} ${part.prompt}` }, reply),
    ),
  faults: (question) => [
    question.marks !== undefined && 'Marks go on the parts.',
    !!question.parts.at(-1)?.method && 'The last part cannot be working.',
    ...question.parts.flatMap((part, place) => {
      const rules = rulesFor(part);
      const carried = carriedTo(place, question.parts, []);
      const isSound = carried && rules.withKey && rules.keyIs?.(part, carried.valueOf());
      return [
        ...rules.faults(part),
        ...diagramFaults(part.diagram),
        !!part.carry &&
          !isSound &&
          `"${part.carry}" does not give its number or fraction from the earlier parts.`,
      ].map((fault) => !!fault && `Part ${partName(place)}: ${fault}`);
    }),
  ],
  keyIs: (question, value) => question.parts.slice(-1).some((part) => rulesFor(part).keyIs?.(part, value)),
  luck: (question) => question.parts.reduce((luck, part) => luck * rulesFor(part).luck(part), 1),
  rightResponse: (question) => joinParts(question.parts.map((part) => rulesFor(part).rightResponse(part))),
  wrongResponse: (question) => joinParts(question.parts.map((part) => rulesFor(part).wrongResponse(part))),
});
