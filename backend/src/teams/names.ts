import { accountSchema } from '@stepwell/domain/account/account';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { listed, personSchema, type Person } from '@stepwell/domain/teams/person';
import { recordRenamed, renamingOf } from '@stepwell/domain/teams/renaming';
import { staffOf, type Staff } from '@stepwell/domain/teams/roles';
import type { Firestore } from 'firebase-admin/firestore';
import { opened, parsedById, readAll, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { joinedTeams } from './members';
import { assignmentRefs, datedRecordsOf, teamRefs, workOf } from './store';

async function accountsOf(db: Firestore, uids: string[]) {
  const refs = [...new Set(uids)].map((uid) => userRef(db, uid));
  return parsedById(accountSchema, await readAll(db, refs));
}

/** The names that these accounts have now. One that is being deleted has none. */
async function namesOf(db: Firestore, uids: string[]): Promise<Map<string, string>> {
  return new Map(
    Object.entries(await accountsOf(db, uids)).map(([uid, { displayName }]) => [uid, displayName]),
  );
}

export async function nameOf(db: Firestore, uid: string): Promise<string> {
  return (await namesOf(db, [uid])).get(uid) ?? '';
}

export async function namedStaff(db: Firestore, team: Staff) {
  const staff = staffOf(team);
  const accounts = await accountsOf(
    db,
    staff.map(({ uid }) => uid),
  );
  return staff.flatMap((person) => {
    const account = accounts[person.uid];
    return account ? { ...person, name: account.displayName, email: account.email } : [];
  });
}

/** Tells someone's open teams their new name or email. Dated records keep the old name, and note the change. */
export async function refreshName({ db, now }: CorePorts, uid: string, newEmail?: string): Promise<void> {
  const [name, teams] = await Promise.all([nameOf(db, uid), joinedTeams(db, uid)]);
  for (const { team, member } of name ? teams : []) {
    const email = newEmail ?? member.email;
    const records = (await datedRecordsOf(db, team.id, uid)).map((snapshot) => ({
      ...opened(personSchema, snapshot),
      ref: snapshot.ref,
    }));
    const renamed = renamingOf([...records, member], name, ukDateOf(now()));
    if (!renamed && email === member.email) continue;

    const standings = (await workOf(db, team.id, uid)).flatMap(({ assignment, standing }) =>
      standing && !assignment.withdrawnOn ? assignmentRefs(db, assignment).standings.doc(uid) : [],
    );
    const batch = db.batch();
    for (const copy of [teamRefs(db, team.id).members.doc(uid), ...standings])
      batch.update(copy, listed({ ...member, name, email, renamed }));
    for (const record of records) {
      const person = { ...record, email };
      const keys = renamed ? recordRenamed(person, renamed) : { prefixes: listed(person).prefixes };
      batch.update(record.ref, { email, ...keys });
    }
    await batch.commit();
  }
}

/** Learners change their names without the server's help, so a list of members is checked as it is read. */
export async function withCurrentNames<Row extends Person>(ports: CorePorts, rows: Row[]): Promise<Row[]> {
  const names = await namesOf(
    ports.db,
    rows.map(({ uid }) => uid),
  );
  return Promise.all(
    rows.map(async (row) => {
      const name = names.get(row.uid) ?? row.name;
      if (name === row.name) return row;
      await refreshName(ports, row.uid);
      return { ...row, name, renamed: renamingOf([row], name, ukDateOf(ports.now())) };
    }),
  );
}
