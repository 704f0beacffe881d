import { makeOpenAccount } from '@stepwell/backend/account/openAccount';
import { readOutline } from '@stepwell/backend/courses/store';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import { makeRemovePathway } from '@stepwell/backend/pathways/removePathway';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { MAX_OPEN_PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { builtInGoal } from '../../dev/seed/pathways';
import { freshBackend } from '../support/backend';

const backend = freshBackend();
const { db, auth } = backend;
const own = ({ uid }, path) => db.doc(`users/${uid}/${path}`);
const create = async (caller) =>
  makeCreatePathway({ ...backend, author: null }).run(caller, await builtInGoal(backend, 'food-safety'));
const remove = (caller, pathwayId) => makeRemovePathway(backend).run(caller, { pathwayId });

beforeAll(() => seedCatalogue(db, ['food-safety']).then(() => {}));

describe('openAccount', () => {
  const open = (uid, input = {}) =>
    makeOpenAccount(backend).run(
      { uid, email: 'a@example.test' },
      { displayName: 'Ada', ageConfirmed17: true, ...input },
    );

  it('makes a learner and a profile, once', async () => {
    const { uid } = await auth.createUser({});
    await open(uid);
    expect(await open(uid, { displayName: 'Changed' })).toMatchObject({
      displayName: 'Ada',
      role: 'learner',
    });
    expect((await own({ uid }, 'profile/main').get()).data()).toMatchObject({
      ageConfirmed17: true,
      discoverFinished: false,
    });
  });

  it('refuses someone under 17', () =>
    expect(open('young', { ageConfirmed17: false })).rejects.toThrow('aged 17 or over'));
  it('refuses a chosen role', () =>
    expect(open('boss', { role: 'manager' })).rejects.toMatchObject({ kind: 'invalid' }));
  it('refuses the token of a deleted account', () =>
    expect(open('gone')).rejects.toMatchObject({ kind: 'signedOut' }));
});

describe('createPathway', () => {
  it('leaves out ticked and shown skills, and keeps one draft for a goal', async () => {
    const sam = await backend.signUp();
    const first = await create(sam);
    const [ticked, unticked, shown] = conceptsOf(await readOutline(db, first.courseId)).map(({ id }) => id);
    await own(sam, 'profile/skills').set({ v: 1, held: { [ticked]: true, [unticked]: false } });
    await own(sam, `concepts/${shown}`).set({ shownOn: '2027-01-01' });
    expect(await create(sam)).toMatchObject({
      id: first.id,
      status: 'draft',
      heldConceptIds: [ticked, shown],
    });
  });

  it('returns an active pathway unchanged', async () => {
    const sam = await backend.signUp();
    await own(sam, `pathways/${(await create(sam)).id}`).update({ status: 'active', pace: 'light' });
    expect(await create(sam)).toMatchObject({ status: 'active', pace: 'light' });
  });

  it('keeps the tutor that was chosen for a draft', async () => {
    const sam = await backend.signUp();
    await own(sam, `pathways/${(await create(sam)).id}`).update({ characterId: 'gardener' });
    expect(await create(sam)).toMatchObject({ status: 'draft', characterId: 'gardener' });
  });

  it('does not move a draft that has work on it to a newer course', async () => {
    const sam = await backend.signUp();
    const { id, courseId } = await create(sam);
    await db.doc('courses/older').set({ ...(await db.doc(`courses/${courseId}`).get()).data(), id: 'older' });
    await own(sam, `pathways/${id}`).update({ courseId: 'older' });
    await own(sam, 'attempts/a').set({ pathwayId: id, status: 'marking' });
    expect(await create(sam)).toMatchObject({ id, courseId: 'older' });
  });

  it('refuses one more than the limit', async () => {
    const model = await create(await backend.signUp());
    const sam = await backend.signUp();
    await Promise.all(
      Array.from({ length: MAX_OPEN_PATHWAYS }, (_, index) =>
        own(sam, `pathways/p${index}`).set({ ...model, goalRef: `goal${index}` }),
      ),
    );
    await expect(create(sam)).rejects.toMatchObject({ kind: 'limit' });
  });
});

it('removes a pathway only if it is the learner’s own choice and has no work on it', async () => {
  const sam = await backend.signUp();
  await Promise.all(['fresh', 'begun'].map((id) => own(sam, `pathways/${id}`).set({ assignment: null })));
  await own(sam, 'pathwayProgress/begun').set({});
  await own(sam, 'pathways/assigned').set({ assignment: { id: 'a' } });

  await remove(sam, 'fresh');
  expect((await own(sam, 'pathways/fresh').get()).exists).toBe(false);
  await expect(remove(sam, 'begun')).rejects.toThrow('Pause it instead');
  await expect(remove(sam, 'assigned')).rejects.toThrow('Only your manager');
});

it('keeps a pathway whose only work is still waiting for its mark', async () => {
  const sam = await backend.signUp();
  await own(sam, 'pathways/p').set({ assignment: null });
  await own(sam, 'attempts/a').set({ pathwayId: 'p', status: 'marking' });
  await expect(remove(sam, 'p')).rejects.toThrow('Pause it instead');
});
