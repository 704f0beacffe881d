import { assignmentRefs, teamRefs } from '@stepwell/backend/teams/store';
import { statusSchema } from '@stepwell/domain/teams/standing';
import { membersView, sortSchema } from '@stepwell/domain/teams/views';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { teamBackend } from '../support/teamBackend';

const { db, read, newTeam } = await teamBackend();
const namesIn = ({ rows }) => rows.map(({ name }) => name);

it.each(['now', 'by 1.0.0'])('finds and sorts Łukasz and O’Brien, as stored %s', async (stored) => {
  const inOrder = ['Kim Lee', 'Łukasz Wójcik', 'Mo Ali', "Pat O'Brien"];
  const { members, manager, teamId, ...team } = await newTeam(...inOrder);
  const assigned = await team.assign();
  await assigned.finish(members[1]);
  if (stored === 'by 1.0.0') {
    const refs = {
      ...teamRefs(db, teamId),
      ...assignmentRefs(db, { teamId, id: assigned.key.assignmentId }),
    };
    for (const list of [refs.members, refs.completions, refs.standings]) {
      for (const row of (await list.get()).docs)
        await row.ref.update({ sortName: row.get('name').toLowerCase(), prefixes: [] });
    }
    for (const owner of [refs.team, refs.assignment]) await owner.update({ nameKeys: FieldValue.delete() });
  }

  await team.overview();
  const people = ({ search }) => read(manager, membersView, { view: 'members', teamId, search });
  for (const list of [assigned.table, people]) {
    expect(namesIn(await list({ search: '' }))).toEqual(inOrder);
    for (const search of ['lukasz', 'Łukasz wojcik'])
      expect(namesIn(await list({ search }))).toEqual(['Łukasz Wójcik']);
    for (const search of ['brien', 'obrien', 'O’Brien'])
      expect(namesIn(await list({ search }))).toEqual(["Pat O'Brien"]);
  }
  expect(await team.records('lukasz')).toHaveLength(1);
});

it('gives everyone once and in order, page after page, under each filter', async () => {
  const { members, teamId, assign } = await newTeam('Ann');
  const assigned = await assign({ renewMonths: 12 });
  const { standings } = assignmentRefs(db, { teamId, id: assigned.key.assignmentId });
  const model = await standings.doc(members[0].uid).get();
  const kinds = [
    ['passed', '2027-12-01'],
    ['passed', '2027-01-20'],
    ['inProgress', '2027-02-01'],
    ['notStarted', '2027-02-01'],
    ['inProgress', '2027-01-01'],
  ];
  const batch = db.batch().delete(model.ref);
  for (let place = 0; place < 150; place += 1) {
    const [stage, dueOn] = kinds[place % kinds.length];
    const row = { uid: `u${place}`, stage, dueOn, score: place % 7 || null, attempts: place % 3 };
    batch.set(standings.doc(row.uid), { ...model.data(), ...row });
  }
  await batch.commit();

  for (const [place, status] of statusSchema.options.entries()) {
    for (const sort of [sortSchema.options[place + 1], 'score']) {
      const asked = { status, sort, descending: place % 2 === 0 };
      const first = await assigned.table(asked);
      const second = await assigned.table({ ...asked, after: first.next });
      const rows = [...first.rows, ...second.rows];
      expect([first.rows.length, second.next]).toEqual([25, null]);
      expect(rows).toMatchObject(Array(30).fill({ status }));
      expect(new Set(rows.map(({ uid }) => uid)).size).toBe(30);
      const values = rows.map((row) => row[sort] ?? 0);
      expect(asked.descending ? values.toReversed() : values).toEqual(values.toSorted());
    }
  }
  await expect(assigned.table({ after: { values: [], id: 'u1' } })).rejects.toMatchObject({
    kind: 'invalid',
  });
});
