import { seededRandom, shuffled } from '../core/random';
import type { Difficulty, Question } from '../questions/question';

const DIFFICULTIES: Difficulty[] = [1, 2, 3];
/** A quiz on fewer concepts than this asks twice as much about each, so that one slip cannot fail it. */
const FEW_CONCEPTS = 3;

type Drawable = Pick<Question, 'id' | 'conceptId' | 'difficulty'>;

const eachDifficulty = (concepts: number) => (concepts < FEW_CONCEPTS ? 2 : 1);

/** How many questions a quiz has when its bank is full. */
export function quizLength(concepts: number): number {
  return concepts * DIFFICULTIES.length * eachDifficulty(concepts);
}

/** The next `count` of a ring, so nothing comes round again until all of it has been asked. */
function turnOf<Q>(ring: readonly Q[], count: number, attemptNumber: number): Q[] {
  const start = ((attemptNumber - 1) * count) % Math.max(1, ring.length);
  return [...ring.slice(start), ...ring.slice(0, start)].slice(0, count);
}

/**
 * The same number of questions on each concept and at each difficulty, easiest first. It depends only on the
 * bank, the learner and the attempt's number, so the phone and the server agree and nobody chooses.
 */
export function drawQuiz<Q extends Drawable>(bank: readonly Q[], uid: string, attemptNumber: number): Q[] {
  const conceptIds = [...new Set(bank.map(({ conceptId }) => conceptId))];
  const count = eachDifficulty(conceptIds.length);
  const ownOrder = shuffled(bank, seededRandom(uid));

  const drawn = conceptIds.flatMap((id) => {
    const questions = ownOrder.filter(({ conceptId }) => conceptId === id);
    const even = DIFFICULTIES.flatMap((level) =>
      turnOf(
        questions.filter(({ difficulty }) => difficulty === level),
        count,
        attemptNumber,
      ),
    );
    const spare = questions.filter((question) => !even.includes(question));
    return [...even, ...turnOf(spare, DIFFICULTIES.length * count - even.length, attemptNumber)];
  });

  const mixed = shuffled(drawn, seededRandom(`${uid}/${attemptNumber}`));
  return DIFFICULTIES.flatMap((level) => mixed.filter(({ difficulty }) => difficulty === level));
}
