import { Failure } from '@stepwell/domain/core/failure';
import { assignmentSchema, type Assignment } from '@stepwell/domain/teams/assignment';
import { SIGN_OFFS } from '@stepwell/domain/teams/observation';
import { standingSchema } from '@stepwell/domain/teams/standing';
import { memberSchema, teamSchema, type Member, type Team } from '@stepwell/domain/teams/team';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { ownRef, parsed, readAll } from '../core/documents';

export function teamRefs(db: Firestore, teamId: string) {
  const team = db.collection('teams').doc(teamId);
  return {
    team,
    tallies: team.collection('tallies'),
    members: team.collection('members'),
    leavers: team.collection('leavers'),
    assignments: team.collection('assignments'),
    completions: team.collection('completions'),
    reviews: team.collection('reviews'),
    observations: team.collection('observations'),
  };
}

export type AssignmentKey = Pick<Assignment, 'teamId' | 'id'>;

export function assignmentRefs(db: Firestore, { teamId, id }: AssignmentKey) {
  const assignment = teamRefs(db, teamId).assignments.doc(id);
  return {
    assignment,
    standings: assignment.collection('standings'),
    shelved: assignment.collection('shelved'),
    tallies: assignment.collection('tallies'),
  };
}

export const codeRef = (db: Firestore, code: string) => db.collection('joinCodes').doc(code);

export const completionsOf = (db: Firestore, uid: string) =>
  db.collectionGroup('completions').where('uid', '==', uid);

export const observationsOf = (db: Firestore, uid: string) =>
  db.collectionGroup('observations').where('uid', '==', uid);

export const observationsIn = (db: Firestore, teamId: string, uid: string) =>
  teamRefs(db, teamId).observations.where('uid', '==', uid);

export const signOffsRef = (db: Firestore, teamId: string, uid: string) =>
  ownRef(db, uid, `${SIGN_OFFS}/${teamId}`);

/** One person's completions and observations in a team, oldest first. */
export async function datedRecordsOf(
  db: Firestore,
  teamId: string,
  uid: string,
): Promise<DocumentSnapshot[]> {
  const queries = [teamRefs(db, teamId).completions.where('uid', '==', uid), observationsIn(db, teamId, uid)];
  const dateOf = (record: DocumentSnapshot) => String(record.get('completedOn') ?? record.get('observedOn'));
  const found = await Promise.all(queries.map((query) => query.get()));
  return found.flatMap(({ docs }) => docs).sort((a, b) => dateOf(a).localeCompare(dateOf(b)));
}

export async function readEach<S extends z.ZodType>(schema: S, query: Query): Promise<z.output<S>[]> {
  return (await query.get()).docs.map((snapshot) => schema.parse(snapshot.data()));
}

export function membershipsOf(db: Firestore, uid: string): Promise<Member[]> {
  return readEach(memberSchema, db.collectionGroup('members').where('uid', '==', uid));
}

/** Newest first. */
export function assignmentsOf(db: Firestore, teamId: string): Promise<Assignment[]> {
  return readEach(assignmentSchema, teamRefs(db, teamId).assignments.orderBy('createdAt', 'desc'));
}

export function foundAssignment(snapshot: DocumentSnapshot | undefined): Assignment {
  const assignment = parsed(assignmentSchema, snapshot);
  if (!assignment) throw new Failure('notFound', 'That assignment is not in this team.');
  return assignment;
}

export async function findTeam(db: Firestore, teamId: string): Promise<Team | null> {
  return parsed(teamSchema, await teamRefs(db, teamId).team.get());
}

/** Each of a team's assignments, with one person's standing on it if they have one. */
export async function workOf(db: Firestore, teamId: string, uid: string) {
  const assignments = await assignmentsOf(db, teamId);
  const standings = await readAll(
    db,
    assignments.map((key) => assignmentRefs(db, key).standings.doc(uid)),
  );
  return assignments.map((assignment, index) => ({
    assignment,
    standing: parsed(standingSchema, standings[index]),
  }));
}
