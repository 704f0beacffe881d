import { weightsPath, weightsSchema } from '@stepwell/domain/adaptation/predictor';
import { rightResponse } from '@stepwell/domain/questions/score';
import { expect, it } from 'vitest';
import { refitPredictor, refitOnNext } from '../../backend/src/adaptation/refitPredictor';
import { publishCourse } from '../../backend/src/courses/store';
import { bankOf, OUTLINE } from '../../scripts/bench/adaptation/simulator/course';
import { freshBackend } from '../support/backend';

const { db, signUp } = freshBackend();
const BANK = bankOf('m0c0');
const [MISSED_BY_ALL, GOT_BY_ALL] = ['m0c0q0', 'm0c0q2'];

const refit = () => refitPredictor({ db });
const published = async () => (await db.doc(weightsPath(OUTLINE.id)).get()).data();

async function learnerWith(answers: unknown[]) {
  const { uid } = await signUp();
  await db
    .doc(`users/${uid}/sessionLogs/log1`)
    .set({ kind: 'lesson', courseId: OUTLINE.id, endedAt: 1, answers });
}

it("publishes each question's difficulty once five learners have answered, and adds each later answer once", async () => {
  await refit();
  const bank = { v: 1, kind: 'bank', author: OUTLINE.author, questions: BANK } as const;
  await publishCourse(db, { outline: OUTLINE, parts: [{ id: 'm0c0', part: bank }] });
  const answers = BANK.map((question) => ({
    questionId: question.id,
    conceptId: question.conceptId,
    response: question.id === MISSED_BY_ALL ? ['wrong'] : rightResponse(question),
    seconds: 20,
    hints: 0,
    afterExample: false,
    atMinute: 1,
  }));
  await Promise.all([answers, answers, answers, answers, [{ right: true }]].map(learnerWith));
  await refit();
  expect(await published()).toBeUndefined();

  await learnerWith(answers);
  await refit();
  const { questions } = weightsSchema.parse(await published());
  expect(questions[MISSED_BY_ALL]).toBeLessThan(-0.3);
  expect(questions[GOT_BY_ALL]).toBeGreaterThan(0.1);

  // Seven accounts take two runs of four.
  await learnerWith(answers);
  const lap = async () => {
    await refitOnNext(db, 4);
    await refitOnNext(db, 4);
    return weightsSchema.parse(await published());
  };
  const later = await lap();
  expect(later.questions[MISSED_BY_ALL]).toBeLessThan(questions[MISSED_BY_ALL] ?? NaN);
  expect(await lap()).toEqual(later);
});
