import { accountSchema } from '@stepwell/domain/account/account';
import { listed, type Person } from '@stepwell/domain/teams/person';
import type { Firestore } from 'firebase-admin/firestore';
import { parsedById, readAll, userRef } from '../core/documents';
import { joinedTeams, passesIn } from './members';
import { assignmentRefs, teamRefs, workOf } from './store';

/** The names that these accounts have now. One that is being deleted has none. */
export async function namesOf(db: Firestore, uids: string[]): Promise<Map<string, string>> {
  const accounts = parsedById(
    accountSchema,
    await readAll(
      db,
      [...new Set(uids)].map((uid) => userRef(db, uid)),
    ),
  );
  return new Map(Object.entries(accounts).map(([uid, { displayName }]) => [uid, displayName]));
}

export async function nameOf(db: Firestore, uid: string): Promise<string> {
  return (await namesOf(db, [uid])).get(uid) ?? '';
}

/** Copies someone's new name to every open team that they are in, so that search and sorting find it. */
export async function refreshName(db: Firestore, uid: string): Promise<void> {
  const [name, teams] = await Promise.all([nameOf(db, uid), joinedTeams(db, uid)]);
  for (const { team, member } of teams.filter(({ member }) => name && member.name !== name)) {
    const [work, passes] = await Promise.all([workOf(db, team.id, uid), passesIn(db, team.id, uid)]);
    const { members, completions } = teamRefs(db, team.id);
    const copies = [
      members.doc(uid),
      ...work.flatMap(({ assignment, standing }) =>
        standing ? assignmentRefs(db, assignment).standings.doc(uid) : [],
      ),
      ...passes.map(({ id }) => completions.doc(id)),
    ];
    const batch = db.batch();
    for (const copy of copies) batch.update(copy, listed({ ...member, name }));
    await batch.commit();
  }
}

/** Learners change their names without the server's help, so a list of members is checked as it is read. */
export async function withCurrentNames<Row extends Person>(db: Firestore, rows: Row[]): Promise<Row[]> {
  const names = await namesOf(
    db,
    rows.map(({ uid }) => uid),
  );
  const current = rows.map((row) => ({ ...row, name: names.get(row.uid) ?? row.name }));
  const renamed = current.filter(({ name }, index) => name !== rows[index]?.name);
  await Promise.all(renamed.map(({ uid }) => refreshName(db, uid)));
  return current;
}
