import type { CoursePorts } from '@stepwell/backend/courses/author';
import { ensureCourse } from '@stepwell/backend/courses/ensureCourse';
import { makePrepareCourse } from '@stepwell/backend/courses/prepareCourse';
import { publishCourse, readOutline } from '@stepwell/backend/courses/store';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { assessmentsOf, conceptsOf } from '@stepwell/domain/courses/outline';
import type { CoursePart } from '@stepwell/domain/courses/part';
import { describe, expect, it } from 'vitest';
import { courseBackend } from '../support/courseBackend';

const { db, ports, server, signUp, addGoal, jobsAsked, written } = await courseBackend({
  retail: 'retail-1',
});
const sam = await signUp();
const noModel = { ...ports, author: null };

const prepare = (goalKey: GoalKey, using: CoursePorts = ports, draftSkills = true) =>
  makePrepareCourse(using).run(sam, { ...goalKey, draftSkills });

describe('a goal’s course', () => {
  it('is stored at once, with all four kinds of assessment and no model call', async () => {
    const goalKey = await addGoal();
    const [{ outline }, again] = await Promise.all([
      ensureCourse(ports, goalKey),
      ensureCourse(ports, goalKey),
    ]);
    expect(again.outline).toEqual(outline);
    expect(await readOutline(db, outline.id)).toEqual(outline);
    expect(conceptsOf(outline).map(({ lessons }) => lessons.length)).toEqual([2, 3, 3]);
    expect(assessmentsOf(outline).map(({ type }) => type)).toEqual([
      'quiz',
      'scenario',
      'portfolio',
      'practical',
    ]);
    expect(jobsAsked()).toEqual([]);
  });

  it('is shared by goals with the same content, and leaves out optional skills', async () => {
    const skills = ['discounts', 'tills'].map((id) => ({
      id,
      name: id,
      group: 'Selling',
      essential: id === 'tills',
    }));
    const first = await ensureCourse(ports, await addGoal({ title: 'Tills', skills }));
    const second = await ensureCourse(ports, await addGoal({ title: 'Tills', skills }));
    expect(second.outline.id).toBe(first.outline.id);
    expect(conceptsOf(first.outline).map(({ id }) => id)).toEqual(['tills']);
  });
});

describe('with no model', () => {
  it('still serves a built-in course', async () => {
    const builtIn = {
      ...(await ensureCourse(ports, await addGoal())).outline,
      id: 'retail-1',
      builtIn: true,
    };
    const part: CoursePart = { v: 1, author: builtIn.author, kind: 'bank', questions: [] };
    await publishCourse(db, { outline: builtIn, parts: [{ id: 'tills', part }] });

    const { outline } = await ensureCourse(noModel, await addGoal({ builtInCourse: 'retail' }));
    expect(outline).toEqual(builtIn);
    expect(await written(sam.uid, outline.id, [{ kind: 'bank', id: 'tills' }], noModel)).toEqual([part]);
  });

  it('says clearly that any other goal has no course', async () => {
    const goalKey = await addGoal();
    expect(await prepare(goalKey, noModel)).toEqual({ outline: null, drafted: false });
    await expect(ensureCourse(noModel, goalKey)).rejects.toThrow('Choose a goal marked “Course ready”');
  });
});

describe('drafting skills', () => {
  it('happens once, only when asked, and turns a goal with none into a course', async () => {
    const goalKey = await addGoal({ basis: 'none', skills: [] });
    expect(await prepare(goalKey, ports, false)).toEqual({ outline: null, drafted: false });

    const replies = await Promise.all([prepare(goalKey), prepare(goalKey), prepare(goalKey)]);
    const { goal, outline } = await ensureCourse(ports, goalKey);
    expect(replies.map((reply) => reply.outline)).toEqual([outline, outline, outline]);
    expect(replies.some(({ drafted }) => drafted)).toBe(true);
    expect(goal.basis).toBe('drafted');
    expect(conceptsOf(outline).map(({ id }) => id)).toEqual(goal.skills.map(({ id }) => id));
    expect((await prepare(goalKey)).drafted).toBe(false);
    expect(jobsAsked()).toEqual(['skills']);
  });

  it('never replaces a published list', async () => {
    expect((await prepare(await addGoal())).drafted).toBe(false);
    expect(jobsAsked()).toEqual([]);
  });

  it('keeps matched skills, and does not ask again, when the model cannot tell the subject', async () => {
    const goalKey = await addGoal({ basis: 'matched' });
    server.willReply({ json: { skills: [] } });
    await prepare(goalKey);
    expect(await prepare(goalKey)).toMatchObject({ drafted: false, outline: { builtIn: false } });
    expect(jobsAsked()).toEqual(['skills']);
  });
});
