import { numbered } from '../../core/wording';
import { rulesFor } from '../../questions/kinds';
import type { Situation } from '../moment';
import { after, saying, type Move } from '../move';
import type { Reading } from '../reading/readMessage';
import { numbersIn } from '../statedNumbers';
import { workSum } from '../sums/workSum';
import { smallerStep } from './lessonHelp';

const valuesIn = (text: string) => [...new Set(numbersIn(text).map(({ value }) => Math.abs(value)))];

/** A typed sum, step by step. While it is the open question, the learner gets a first step instead. */
export function aboutSum({ mended, subject }: Reading, situation: Situation): Move[] {
  const working = workSum(
    mended,
    subject.every((word) => /^(?:calculate|equals?|solve|sum)$/.test(word)),
  );
  if (!working) return [];
  const worked = saying(
    'Here it is, step by step.',
    numbered(working.steps),
    `That gives **${working.result}**.`,
  );
  if (!situation.asked?.open) return [worked];

  const { question } = situation.asked;
  const [given, typed] = [valuesIn(question.prompt), valuesIn(mended)];
  const usesItsNumbers = given.length > 1 && given.every((value) => typed.includes(value));
  if (!usesItsNumbers && !rulesFor(question).leaks(question, worked.says)) return [worked];
  return smallerStep(situation).map((step) =>
    after('That sum would do the open question for you, so I will leave it for you to find.', step),
  );
}
