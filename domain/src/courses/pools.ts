import { groupBy } from '../core/lists';
import type { Question } from '../questions/question';
import { drawQuestions, poolsOf, type Occasion } from '../templates/draw';
import type { Askable, Pool } from '../templates/template';
import type { PartOf } from './part';

/** With one of each difficulty in a quiz, this many attempts pass before a question comes again. */
const DRAWN_AT_EACH_DIFFICULTY = 6;

export type Questions = Pick<PartOf<'bank'>, 'questions' | 'templates' | 'quiz' | 'mock'>;

/** Everything that an answer can name. A question may have moved to another pool since it was answered. */
export function sourcesIn({ questions, templates = [], quiz = [], mock = [] }: Questions): Askable[] {
  return [...questions, ...quiz, ...mock, ...templates];
}

export const templatesIn = ({ templates = [] }: Questions, pool: Pool) =>
  templates.filter((template) => poolsOf(template).includes(pool));

export const practiceIn = (bank: Questions): Askable[] => [
  ...bank.questions,
  ...templatesIn(bank, 'practice'),
];

/** One pool's fixed questions, and fresh ones from its templates. No two pools share a question. */
export function questionsIn(part: Questions, occasion: Occasion): Question[] {
  const { pool } = occasion;
  const drawn = [...groupBy(templatesIn(part, pool), ({ difficulty }) => difficulty).values()].flatMap(
    (peers) =>
      peers.flatMap((template) =>
        drawQuestions(template, occasion, Math.ceil(DRAWN_AT_EACH_DIFFICULTY / peers.length)),
      ),
  );
  return [...(pool === 'quiz' || pool === 'mock' ? (part[pool] ?? []) : part.questions), ...drawn];
}

/** What a quiz on one concept is drawn from. Practice lends its questions at any difficulty where there is nothing else. */
export function quizQuestionsIn(
  part: PartOf<'bank' | 'sealed'>,
  occasion: Omit<Occasion, 'pool'>,
): Question[] {
  const unseen = questionsIn(part, { ...occasion, pool: part.kind === 'sealed' ? 'sealed' : 'quiz' });
  const covered = new Set(unseen.map(({ difficulty }) => difficulty));
  return [...unseen, ...part.questions.filter(({ difficulty }) => !covered.has(difficulty))];
}
