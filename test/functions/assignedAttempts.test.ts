import { readAttempt } from '@stepwell/backend/assessments/attempts';
import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import {
  decideAttempt,
  forgetReviewer,
  readEvidenceForReview,
  readWorkForReview,
} from '@stepwell/backend/assessments/review';
import { readParts } from '@stepwell/backend/courses/store';
import type { Attempt } from '@stepwell/domain/assessments/attempt';
import { basisOf } from '@stepwell/domain/assessments/basis';
import { describe, expect, it } from 'vitest';
import { disputeAttempt, handIn, selfMarkAttempt } from '../../dev/seed/attempts';
import { withAssessments } from '../support/assessmentBackend';
import { freshBackend } from '../support/backend';

const { ports, outline, taking } = await withAssessments(freshBackend());
const { db } = ports;
const ASSIGNED = {
  assignment: { id: 'hygiene', teamId: 'kitchen', teamName: 'Kitchen', dueDate: '2027-06-30' },
};

async function decide({ userId: uid, id: attemptId }: Attempt, approved: boolean, reviewerId = 'manager') {
  await db.runTransaction((transaction) =>
    decideAttempt(ports, transaction, { uid, attemptId, approved, comment: 'Seen.', reviewerId }),
  );
  return readAttempt(db, uid, attemptId);
}

describe('an assigned quiz', () => {
  it('has its own questions, which reach the phone with no key, hint or explanation', async () => {
    const [assigned, personal] = await Promise.all([taking('quiz', ASSIGNED), taking('quiz')]);
    const sealed = await makeGetQuiz(ports).run(assigned.caller, assigned.ids);
    const open = await makeGetQuiz(ports).run(personal.caller, personal.ids);
    const keys = assigned.assessment.conceptIds.map((id) => ({ kind: 'sealed', id }));
    const stored = (await readParts(db, outline.id, keys)).flatMap(({ questions }) => questions);
    expect(sealed.questions).toHaveLength(12);
    expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(sealed.questions.map(({ id }) => id)));
    expect(JSON.stringify(sealed)).not.toMatch(
      /"(right|answer|sum|hints|explanation|feedback|pairs|mistakes)":/,
    );
    expect(sealed.questions.filter(({ id }) => open.questions.some((other) => other.id === id))).toEqual([]);
  });

  it('asks an app that lacks one of its types to update, where a personal quiz leaves that type out', async () => {
    const [assigned, personal] = await Promise.all([taking('quiz', ASSIGNED), taking('quiz')]);
    const get = ({ caller, ids }, types) => makeGetQuiz(ports).run(caller, { ...ids, types });
    await expect(get(assigned, ['order'])).rejects.toThrow(/Update the app/);
    const { questions } = await get(personal, ['chooseOne']);
    expect(new Set(questions.map(({ type }) => type))).toEqual(new Set(['chooseOne']));
  });

  it('cannot be passed with the open questions', async () => {
    const { caller, prepare, pathwayRef } = await taking('quiz');
    const fromOpenBank = await prepare();
    await pathwayRef.update(ASSIGNED);
    expect(await handIn(ports, caller, fromOpenBank)).toMatchObject({ status: 'notCounted' });
  });

  it('gets no mark on a pathway that no team assigned', async () => {
    const { caller, prepare, pathwayRef } = await taking('quiz', ASSIGNED);
    const fromSealedBank = await prepare();
    await pathwayRef.update({ assignment: null });
    expect(await handIn(ports, caller, fromSealedBank)).toMatchObject({ status: 'notCounted', score: null });
  });

  it('is still marked, and still sealed, if it syncs after the learner has left the team', async () => {
    const { caller, prepare, pathwayRef } = await taking('quiz', ASSIGNED);
    const offline = await prepare();
    await pathwayRef.update({ assignment: null, wasAssigned: true });
    expect(await handIn(ports, caller, offline)).toMatchObject({
      status: 'passed',
      mark: { questions: null },
    });
  });
});

describe('a manager’s review', () => {
  it('decides an assigned practical, with no marker, and only once', async () => {
    const { caller, prepare, submit, result } = await taking('practical', ASSIGNED);
    const first = await handIn({ ...ports, marker: null }, caller, await prepare());
    expect(first).toMatchObject({ status: 'needsReview', reviewReason: 'signOff' });
    await expect(decide(first, true, caller.uid)).rejects.toMatchObject({ kind: 'forbidden' });
    expect(await decide(first, false)).toMatchObject({ status: 'failed', decision: { comment: 'Seen.' } });
    await expect(decide(first, true)).rejects.toMatchObject({ kind: 'conflict' });
    await decide(await submit(), true);
    expect(await result()).toEqual({ attempts: 2, bestScore: null, passedOn: '2027-01-11' });
  });

  it('can overrule a disputed fail, but never takes away a pass', async () => {
    const { caller, submit } = await taking('scenario', ASSIGNED);
    const failed = await disputeAttempt(ports, caller, await submit({ shareRight: 0 }), 'I did say it.');
    expect(await decide(failed, true)).toMatchObject({ status: 'passed', score: null });
    const other = await taking('scenario', ASSIGNED);
    const passed = await disputeAttempt(ports, other.caller, await other.submit(), '');
    const replied = await decide(passed, false);
    expect(replied).toMatchObject({ status: 'passed', score: 100 });
    expect(basisOf(replied)).toBe('automatic');
    expect((await other.concept()).proof.basis).toBe('automatic');
  });

  it('gets an assigned scenario when there is no model, whatever its owner ticks', async () => {
    const { caller, prepare } = await taking('scenario', ASSIGNED);
    const unmarked = await handIn({ ...ports, marker: null }, caller, await prepare());
    expect(await selfMarkAttempt(ports, caller, unmarked)).toMatchObject({
      status: 'needsReview',
      mark: null,
    });
    expect(await decide(unmarked, true)).toMatchObject({ status: 'passed' });
  });

  it('shows only waiting, assigned work and its own files', async () => {
    const { caller, submit, pathwayRef } = await taking('portfolio', ASSIGNED);
    const { id, texts } = await submit();
    const work = await readWorkForReview(ports, caller.uid, id);
    expect(work.texts).toEqual(texts);
    expect(work.brief.rubric.flatMap(({ keyPoints }) => keyPoints)).toHaveLength(8);
    await expect(readEvidenceForReview(ports, caller.uid, id, 'other')).rejects.toMatchObject({
      kind: 'notFound',
    });

    await pathwayRef.update({ assignment: null });
    await expect(readWorkForReview(ports, caller.uid, id)).rejects.toMatchObject({ kind: 'conflict' });
    expect(await submit()).toMatchObject({ status: 'passed', decision: null });
  });

  it('loses its words, and keeps its result, when the manager’s account goes', async () => {
    const { caller, submit } = await taking('portfolio', ASSIGNED);
    const { id } = await decide(await submit(), true, 'leaver');
    await forgetReviewer(db, 'leaver');
    expect(await readAttempt(db, caller.uid, id)).toMatchObject({
      status: 'passed',
      decision: { comment: '', reviewerId: null },
    });
  });
});
