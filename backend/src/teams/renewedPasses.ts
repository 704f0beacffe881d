import type { Assignment } from '@stepwell/domain/teams/assignment';
import { isRenewing, type StandingRow } from '@stepwell/domain/teams/rows';
import type { Completion } from '@stepwell/domain/teams/standing';
import type { Firestore } from 'firebase-admin/firestore';
import { passesIn } from './readPeople';

/** By person, the pass that they are renewing. Their standing holds only the new round's marks. */
export async function renewedPasses(
  db: Firestore,
  { teamId, id, title }: Assignment,
  rows: StandingRow[],
): Promise<Map<string, Completion>> {
  const passedOn = new Map(rows.filter(isRenewing).map(({ uid, completedOn }) => [uid, completedOn]));
  const found = await passesIn(db, teamId, ...passedOn.keys());
  const passes = found.filter(({ uid, completedOn }) => completedOn === passedOn.get(uid));
  // A pass from an earlier assignment of the course counts, unless this one has its own.
  const ofCourse = [
    ...passes.filter((pass) => pass.title === title),
    ...passes.filter((pass) => pass.assignmentId === id),
  ];
  return new Map(ofCourse.map((pass) => [pass.uid, pass]));
}
