import { ownRef } from '@stepwell/backend/core/documents';
import { requestParts } from '@stepwell/backend/courses/requestParts';
import { makePrepareCourse } from '@stepwell/backend/courses/prepareCourse';
import { outlineRef } from '@stepwell/backend/courses/store';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import { makeRemovePathway } from '@stepwell/backend/pathways/removePathway';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { assessmentsOf, conceptsOf, lessonsIn } from '@stepwell/domain/courses/outline';
import { studyLogOf } from '@stepwell/domain/selfStudy/studyLog';
import { expect, it } from 'vitest';
import { startPathway } from '../../dev/seed/pathways';
import { courseBackend } from '../support/courseBackend';
import { aLog, anOutline, aPathwayCourse } from '../support/livePathways';
import { DESCRIBED_SKILL } from '../support/skillNotes';
import { aStudyCard } from '../support/studyCards';

const { db, now, ports, server, signUp, addGoal } = await courseBackend();
const noModel = { ...ports, author: null };
const read = async ({ uid }, path) => (await ownRef(db, uid, path).get()).data();
async function send(caller, log) {
  await ownRef(db, caller.uid, `sessionLogs/${log.id}`).set(log);
  await makeSyncProgress(noModel).run(caller, { sinceRevision: 0 });
}

it('with no model, lists every skill as a topic, and counts study without finishing the pathway', async () => {
  const sam = await signUp();
  const { pathway, outline } = await startPathway(noModel, sam, await addGoal());
  expect(conceptsOf(outline).map(({ keyPoints }) => keyPoints.length > 0)).toEqual([true, true, false]);
  expect([...lessonsIn(outline), ...assessmentsOf(outline)]).toEqual([]);

  await send(
    sam,
    studyLogOf('one', pathway, {
      kind: 'selfStudy',
      topicIds: ['discounts', 'percentages', 'made-up'],
      minutes: 60,
      endedAt: now(),
    }),
  );
  expect(await read(sam, 'progress/summary')).toMatchObject({
    streak: { current: 1 },
    totals: { concepts: 2, links: 1, lessons: 0, minutes: 60 },
  });
  expect(await read(sam, `pathways/${pathway.id}`)).toEqual(pathway);
});

it('refuses a goal with no topics', async () => {
  await expect(
    startPathway(noModel, await signUp(), await addGoal({ basis: 'none', skills: [] })),
  ).rejects.toThrow('no lessons or topics');
});

it('keeps self-study and its cards when lessons arrive', async () => {
  const [sam, goal] = [await signUp(), await addGoal()];
  const { pathway } = await startPathway(noModel, sam, goal);
  await ownRef(db, sam.uid, 'studyCards/a').set(aStudyCard('a', { pathwayId: pathway.id }));
  expect(await makeCreatePathway(noModel).run(sam, goal)).toEqual(pathway);

  const taught = await startPathway(ports, sam, goal);
  expect(lessonsIn(taught.outline)).toHaveLength(8);
  expect(await makeCreatePathway(ports).run(sam, goal)).toEqual(taught.pathway);
  await expect(makeRemovePathway(ports).run(sam, { pathwayId: pathway.id })).rejects.toMatchObject({
    kind: 'conflict',
  });
  expect(await read(sam, `pathways/${pathway.id}`)).toEqual(pathway);
});

it('keeps a study guide’s pathway, counts its unsent lesson, and lets no model add to it', async () => {
  const [sam, goal] = [await signUp(), await addGoal()];
  const outline = { ...anOutline(), builtIn: false, author: { id: 'study-guide', notice: 'No AI model.' } };
  const { pathway } = aPathwayCourse({ ...goal, userId: sam.uid }, outline);
  await outlineRef(db, outline.id).set(outline);
  await ownRef(db, sam.uid, 'pathways/p').set(pathway);

  await send(sam, aLog('late', '2027-01-11', ['m0c0l0'], { userId: sam.uid }));
  await send(
    sam,
    studyLogOf('new', pathway, { kind: 'selfStudy', topicIds: ['m1c0'], minutes: 20, endedAt: now() }),
  );
  expect(await read(sam, 'pathwayProgress/p')).toMatchObject({ lessonsDone: ['m0c0l0'], minutesLogged: 20 });
  expect((await makeCreatePathway(noModel).run(sam, goal)).id).toBe('p');
  expect((await makeCreatePathway(ports).run(sam, goal)).id).not.toBe('p');
  await expect(
    requestParts(ports, sam.uid, { courseId: outline.id, keys: [{ kind: 'lesson', id: 'm0c0l1' }] }),
  ).rejects.toMatchObject({ kind: 'conflict' });
});

it('goes on counting a tick after a model drafts the goal’s list', async () => {
  const [sam, goal] = [await signUp(), await addGoal({ basis: 'matched' })];
  await ownRef(db, sam.uid, 'profile/skills').set({ v: 1, held: { [DESCRIBED_SKILL.id]: true } });
  const skills = ['Greet', 'Advise', 'Reduce prices', 'Wrap'].map((name, place) => ({
    name,
    group: 'Selling',
    description: `${name}.`,
    guess: place === 2 ? DESCRIBED_SKILL.name : null,
  }));
  server.willReply({ json: { skills } });
  expect((await makePrepareCourse(ports).run(sam, { ...goal, draftSkills: true })).drafted).toBe(true);

  const { pathway, outline } = await startPathway(ports, sam, goal);
  expect(conceptsOf(outline).map(({ label }) => label)).toEqual([
    'Greet',
    'Advise',
    DESCRIBED_SKILL.name,
    'Wrap',
  ]);
  expect(pathway.heldConceptIds).toEqual([DESCRIBED_SKILL.id]);
});
