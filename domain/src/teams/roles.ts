import { z } from 'zod';
import type { Team } from './team';

/** Managers and assessors together, in one team. */
export const MAX_STAFF = 50;

/** Every manager can do everything. An assessor can only observe people and sign off their work. */
export const staffRoleSchema = z.enum(['manager', 'assessor']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** All that members are told about the people who can see their record. */
export const staffListSchema = z.array(z.object({ name: z.string(), role: staffRoleSchema }));
export type StaffList = z.infer<typeof staffListSchema>;

export type Staff = Pick<Team, 'managerId' | 'otherManagerIds' | 'assessorIds'>;

export const managersOf = ({ managerId, otherManagerIds }: Staff) => [managerId, ...otherManagerIds];

/** Managers first, each kind in the order that they were appointed. */
export function staffOf(team: Staff): { uid: string; role: StaffRole }[] {
  return [
    ...managersOf(team).map((uid) => ({ uid, role: 'manager' as const })),
    ...team.assessorIds.map((uid) => ({ uid, role: 'assessor' as const })),
  ];
}

export function roleIn(team: Staff, uid: string): StaffRole | null {
  return staffOf(team).find((person) => person.uid === uid)?.role ?? null;
}

/** The staff once this person has this role, or none. Null if that would leave no manager. */
export function withRole(team: Staff, uid: string, role: StaffRole | null): Staff | null {
  const holders = (ids: string[], of: StaffRole) =>
    role === of ? [...new Set([...ids, uid])] : ids.filter((id) => id !== uid);
  const [managerId, ...otherManagerIds] = holders(managersOf(team), 'manager');
  return managerId
    ? { managerId, otherManagerIds, assessorIds: holders(team.assessorIds, 'assessor') }
    : null;
}
