import { z } from 'zod';
import { goodAnswerOf, passageSchema, type WrittenBrief } from './brief';
import { plainWordsOf } from './quotes';
import { rubricSchema } from './rubric';

/** Two people do not write this many words in a row alike by chance. */
const RUN_OF_WORDS = 8;

export const COPIED =
  'Much of this is the good answer that we showed you, so it has not been marked. Say it in your own words, then submit it again.';

/** What a learner is given once their work is handed in: the whole rubric, and a good answer. */
export const guideSchema = z.object({
  rubric: rubricSchema,
  goodAnswer: z.array(passageSchema),
  /** By key point, a sentence of the answer that may make it. It earns nothing. */
  guesses: z.record(z.string(), z.string()),
});
export type Guide = z.infer<typeof guideSchema>;

export function guideTo(brief: WrittenBrief, guesses: Guide['guesses'] = {}): Guide {
  return { rubric: brief.rubric, goodAnswer: goodAnswerOf(brief), guesses };
}

function runsIn(texts: readonly string[]): string[] {
  const words = plainWordsOf(texts.join(' '));
  return words.slice(RUN_OF_WORDS - 1).map((_, start) => words.slice(start, start + RUN_OF_WORDS).join(' '));
}

/** True when over half of the good answer has been handed back. */
export function copiesGoodAnswer(brief: WrittenBrief, texts: readonly string[]): boolean {
  const written = new Set(runsIn(texts));
  const shown = runsIn(goodAnswerOf(brief).map(({ text }) => text));
  return shown.filter((run) => written.has(run)).length > shown.length / 2;
}
