import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import { ownRef } from '@stepwell/backend/core/documents';
import { outlineRef, partRef, readParts } from '@stepwell/backend/courses/store';
import { withdraw } from '@stepwell/backend/courses/withdrawal';
import { catchUp } from '@stepwell/backend/progress/catchUp';
import { progressRefs } from '@stepwell/backend/progress/records';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { rightResponse } from '@stepwell/domain/questions/score';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { readDrawnId } from '@stepwell/domain/templates/drawnId';
import { beforeEach, expect, it } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { handIn, prepareAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { nextSegmentLog } from '../../dev/seed/study';
import { loadCourse } from '../../scripts/content/loadCourse';
import { publishContent } from '../../scripts/content/publishContent';
import { freshBackend } from '../support/backend';
import { contentCopy } from '../support/contentCopy';

const { db, now, signUp } = freshBackend();
const ports = { db, now, author: null };
await seedCatalogue(db, ['functional-maths']);

const RATIO = 'functional-maths-ratio';
const maths = loadCourse('functional-maths');
const bank = maths.parts.find(({ id, part }) => id === RATIO && part.kind === 'bank').part;
const mix = bank.templates.find(({ id }) => id === `${RATIO}-mix`);
const asked = questionFrom(mix, { pool: 'practice', key: 'offline', sector: 5 });
const quiz = assessmentsOf(maths.outline).find(
  ({ type, conceptIds }) => type === 'quiz' && conceptIds.includes(RATIO),
);

beforeEach(() => publishContent(db, [maths]).then(() => {}));

async function publishEdited(change) {
  const content = contentCopy();
  content.edit('functional-maths/concepts/ratio.yaml', change);
  await publishContent(db, [content.load('functional-maths')]);
}

async function begin() {
  const sam = await signUp();
  return { sam, begun: await startPathway(ports, sam, 'functional-maths') };
}

it('marks a late log against the template that asked it, after its numbers have been changed', async () => {
  const { sam, begun } = await begin();
  const log = await nextSegmentLog(ports, begun, '2027-01-04');
  const answers = [
    { ...log.answers[0], questionId: asked.id, conceptId: RATIO, response: rightResponse(asked) },
  ];
  await publishEdited(({ templates }) => {
    templates.find(({ id }) => id === 'mix').let = 'a = 1..2; b = 7..9; total = (a + b) * one';
  });
  await ownRef(db, sam.uid, `sessionLogs/${log.id}`).create({ ...log, answers });
  await catchUp(ports, sam.uid);

  const concept = await progressRefs(db, sam.uid).concepts.doc(RATIO).get();
  const [{ id, trace }] = concept.get('memory.practice.questions');
  expect([id, trace > 0]).toEqual([mix.id, true]);
});

it('sets a quiz of unseen questions, and marks it as it was asked after every template is corrected', async () => {
  const { sam, begun } = await begin();
  const attempt = await prepareAttempt(ports, sam, begun, quiz.id);
  const own = attempt.answers.filter(({ questionId }) => questionId.startsWith(`${RATIO}-`));
  expect(own.length).toBeGreaterThanOrEqual(3);
  expect(own.filter(({ questionId }) => !readDrawnId(questionId))).toEqual([]);
  await publishEdited(({ templates }) => templates.forEach((template) => (template.prompt += ' Take care.')));
  expect(await handIn(ports, sam, attempt)).toMatchObject({ status: 'passed', score: 100 });
});

it('sends no formula or key of a sealed template', async () => {
  const { sam, begun } = await begin();
  await publishEdited(({ templates }) =>
    templates.push({ ...templates.find(({ id }) => id === 'mix'), id: 'secret', pool: 'sealed' }),
  );
  const pathwayId = begun.pathway.id;
  const assignment = { id: 'a', teamId: 't', teamName: 'Site', dueDate: '2027-06-01' };
  await ownRef(db, sam.uid, `pathways/${pathwayId}`).update({ assignment });
  const { questions } = await makeGetQuiz(ports).run(sam, { pathwayId, assessmentId: quiz.id });
  const drawn = questions.filter(({ id }) => id.startsWith(`${RATIO}-`) && readDrawnId(id));
  expect(new Set(drawn.map(({ id }) => readDrawnId(id).id))).toEqual(new Set([`${RATIO}-secret`]));
  expect(JSON.stringify(drawn)).not.toMatch(/"(answer|working|let|hints|mistakes|explanation)"/);
});

it('withdraws a model’s template when one of its questions is reported', async () => {
  const key = { kind: 'bank', id: RATIO } as const;
  await outlineRef(db, 'written').set({ ...maths.outline, id: 'written', builtIn: false });
  await partRef(db, 'written', key).set(bank);
  await withdraw(db, { courseId: 'written', part: key, questionId: asked.id });
  const [stored] = await readParts(db, 'written', [key]);
  expect(stored.templates).toEqual(bank.templates.filter((template) => template !== mix));
});
