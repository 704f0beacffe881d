import { readIssuedBank } from '@stepwell/backend/assessments/quizBanks';
import { currentEditionRef } from '@stepwell/backend/catalogue/edition';
import { readGoalDetail, readSkillDetail } from '@stepwell/backend/catalogue/reader';
import { makeSearchCatalogue } from '@stepwell/backend/catalogue/search/searchCatalogue';
import { ownRef } from '@stepwell/backend/core/documents';
import { outlineRef, readOutline, readParts } from '@stepwell/backend/courses/store';
import { makeAddWhatIsNew } from '@stepwell/backend/pathways/addWhatIsNew';
import { catchUp } from '@stepwell/backend/progress/catchUp';
import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { conceptsOf, lessonsIn } from '@stepwell/domain/courses/outline';
import { beforeEach, describe, expect, it } from 'vitest';
import { prepareStarter, refreshCatalogue, seedCatalogue } from '../../dev/catalogue/seed';
import { handIn, passRequired, prepareAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { nextSegmentLog, study } from '../../dev/seed/study';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons } from '../../dev/seed/teamCalls';
import { loadCourse } from '../../scripts/content/loadCourse';
import { lostInProject, publishContent } from '../../scripts/content/publishContent';
import { freshBackend } from '../support/backend';
import { contentCopy } from '../support/contentCopy';
import { startOnEarlierVersion } from '../support/earlierVersion';

const { db, now, signUp } = freshBackend();
const ports = { db, now, author: null };
await seedCatalogue(db, ['food-safety']);

const food = loadCourse('food-safety');
const COURSE = 'food-safety/course.yaml';
const HAZARDS = 'food-safety/concepts/hazards.yaml';
const own = async ({ uid }, path) => (await ownRef(db, uid, path).get()).data();
const addWhatIsNew = (learner, { pathway }) =>
  makeAddWhatIsNew(ports).run(learner, { pathwayId: pathway.id });
const search = (query) => makeSearchCatalogue(ports).run({ uid: 'anyone' }, { query, tab: 'qualifications' });

beforeEach(() => publishContent(db, [food]).then(() => {}));

/** A course that is only the first module of food safety, under another name. */
function shortCourse() {
  const { listing, outline } = food;
  const id = 'kitchen-start-0123456789';
  return {
    ...food,
    slug: 'kitchen-start',
    listing: {
      ...listing,
      slug: 'kitchen-start',
      title: 'Kitchen Start',
      names: ['pot washing'],
      serves: [],
    },
    outline: { ...outline, id, modules: outline.modules.slice(0, 1) },
  };
}

describe('a pathway begun under 1.0.0', () => {
  const courseId = 'food-safety-0b65aaa0e3';
  const bank = { kind: 'bank', id: 'food-safety-hazards' } as const;
  const rightText = ({ questions }) =>
    questions.find(({ options }) => options).options.find(({ right }) => right).text;

  /** That release kept an outline, its parts and its quizzes under an id that hashed the titles. */
  async function begin() {
    await outlineRef(db, courseId).set({ ...food.outline, id: courseId });
    const { part } = food.parts.find(({ id, part: { kind } }) => id === bank.id && kind === 'bank');
    await outlineRef(db, courseId)
      .collection('parts')
      .doc(`bank_${bank.id}`)
      .set({ ...part, questions: [] });
    const sam = await signUp();
    return { sam, begun: await startPathway(ports, sam, 'food-safety', { courseId }) };
  }

  it('gets corrected titles and keys, and only what changed is written', async () => {
    await begin();
    const content = contentCopy();
    content.edit(HAZARDS, (concept) => {
      concept.label = concept.lessons[0].title = 'Corrected';
      concept.questions.find(({ options }) => options).options.find(({ right }) => right).text =
        'The true key';
    });
    const corrected = content.load('food-safety');
    expect(await publishContent(db, [corrected])).toBeLessThanOrEqual(3);
    expect(await publishContent(db, [corrected])).toBe(0);

    const outline = await readOutline(db, courseId);
    expect([conceptsOf(outline)[0].label, lessonsIn(outline)[0].title]).toEqual(['Corrected', 'Corrected']);
    expect((await readParts(db, courseId, [bank])).map(rightText)).toEqual(['The true key']);
    expect(await readParts(db, courseId, [{ kind: 'placement', id: courseId }])).not.toContain(null);
  });

  it('keeps all progress when the course grows and is rearranged, work still on a phone included', async () => {
    const { sam, begun } = await begin();
    const quizId = begun.pathway.requiredAssessmentIds[0];
    await study(ports, sam, begun, ['2027-01-10']);
    const unsentLog = await nextSegmentLog(ports, begun, '2027-01-11');
    const unsentQuiz = await prepareAttempt(ports, sam, begun, quizId);
    const issued = await outlineRef(db, 'food-safety')
      .collection('quizBanks')
      .doc(unsentQuiz.bankVersion)
      .get();
    await outlineRef(db, courseId).collection('quizBanks').doc(issued.id).set(issued.data());
    await issued.ref.delete();
    const before = await own(sam, `pathwayProgress/${begun.pathway.id}`);

    const content = contentCopy();
    content.edit(COURSE, ({ modules }) =>
      modules.push({
        id: 'more',
        title: 'More',
        concepts: [modules[0].concepts.shift(), 'team-leading/feedback'],
        assessments: [],
      }),
    );
    const grown = content.load('food-safety');
    await publishContent(db, [grown]);
    expect(await readOutline(db, courseId)).toMatchObject({
      newestId: grown.outline.id,
      modules: food.outline.modules,
    });
    expect(await readIssuedBank(db, courseId, issued.id)).not.toBeNull();

    const moved = await addWhatIsNew(sam, begun);
    expect(moved).toMatchObject({
      courseId: grown.outline.id,
      moduleIds: [...begun.pathway.moduleIds, 'more'],
    });
    expect(await addWhatIsNew(sam, begun)).toEqual(moved);
    expect(await own(sam, `concepts/${bank.id}`)).toMatchObject({
      courseId: moved.courseId,
      moduleId: 'more',
    });

    await ownRef(db, sam.uid, `sessionLogs/${unsentLog.id}`).create(unsentLog);
    await catchUp(ports, sam.uid);
    expect(await handIn(ports, sam, unsentQuiz)).toMatchObject({ status: 'passed', score: 100 });
    expect((await own(sam, `pathwayProgress/${moved.id}`)).lessonsDone).toEqual([
      ...before.lessonsDone,
      ...unsentLog.lessonIds,
    ]);
    expect(JSON.stringify(await lostInProject(db, [food]))).toContain('team-leading-feedback is published');
  });
});

it('leaves a finished pathway as it was earned', async () => {
  const sam = await signUp();
  const finished = await startOnEarlierVersion(ports, sam, 1);
  await takeLessons(ports, sam, finished);
  await passRequired(ports, sam, finished);
  await expect(addWhatIsNew(sam, finished)).rejects.toMatchObject({ kind: 'conflict' });
  await expect(addWhatIsNew(await signUp(), finished)).rejects.toMatchObject({ kind: 'notFound' });
  expect(await own(sam, `pathways/${finished.pathway.id}`)).toEqual({
    ...finished.pathway,
    status: 'completed',
  });
});

it.each(['before', 'after'])(
  'counts lessons finished in another course %s the quiz is passed',
  async (when) => {
    await publishContent(db, [shortCourse()]);
    const sam = await signUp();
    const short = await startPathway(ports, sam, courseGoal('kitchen-start'), { status: 'paused' });
    const other = await startOnEarlierVersion(ports, sam, 1);
    const steps = [() => takeLessons(ports, sam, other), () => passRequired(ports, sam, short)];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      expect(await own(sam, `pathways/${short.pathway.id}`)).toMatchObject({ status: 'paused' });
      await step();
    }
    expect(await own(sam, `pathways/${short.pathway.id}`)).toMatchObject({ status: 'completed' });
    expect((await own(sam, 'progress/summary')).totals).toMatchObject({
      lessons: lessonsIn(short.outline).length,
      pathwaysCompleted: 1,
      passes: { quiz: 1 },
    });
  },
);

describe('a course published after the catalogue was imported', () => {
  it('is found first by its everyday name, and can be assigned', async () => {
    await publishContent(db, [shortCourse()]);
    const goal = courseGoal('kitchen-start');
    expect((await search('pot washing')).results[0]).toMatchObject({ id: goal.goalRef, courseReady: true });

    const member = await signUp();
    const team = await createTeam(ports, await signUp(), 'Harbour Kitchen', [member]);
    const key = await assignGoal(ports, team, { ...goal, dueDate: '2027-06-30' });
    const assigned = await assignedPathwayCourse(ports, member, key);
    expect(assigned.pathway.title).toBe('Kitchen Start');
    await expect(addWhatIsNew(member, assigned)).rejects.toMatchObject({ kind: 'forbidden' });
  });

  it('claims only part of a long diploma, which keeps its own skills and needs a workplace', async () => {
    const find = async () => (await search('level 2 diploma in care')).results[0];
    const key = { goalType: 'qualification', goalRef: (await find()).id } as const;
    const { skills } = await readGoalDetail(db, key);
    const care = loadCourse('adult-care');
    await publishContent(db, [care]);

    expect(await find()).toMatchObject({ kind: 'Diploma', coversPart: true });
    expect(await readGoalDetail(db, key)).toMatchObject({
      skills,
      course: { covers: 'part', needs: expect.arrayContaining(['workplace']), skills: care.about.skills },
    });
    expect((await readSkillDetail(db, 'adult-care-infection')).qualifications).toMatchObject([
      courseGoal('adult-care'),
    ]);
  });
});

it('renews the starter catalogue only when it has changed, and never replaces an imported one', async () => {
  const editionAfter = async (starter) => {
    await refreshCatalogue(db, starter);
    return (await currentEditionRef(db).get()).get('editionId');
  };
  const seeded = (await currentEditionRef(db).get()).get('editionId');
  const starter = prepareStarter([food]);
  const renewed = await editionAfter(starter);
  expect(renewed).not.toBe(seeded);
  expect(await editionAfter(prepareStarter([food]))).toBe(renewed);
  await currentEditionRef(db).update({ 'overview.sources': [] });
  expect(await editionAfter({ ...starter, stamp: 'changed' })).toBe(renewed);
});
