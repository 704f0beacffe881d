import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';
import { assignmentSchema } from './assignment';
import { personSchema } from './person';
import { staffListSchema, staffRoleSchema } from './roles';
import { fromCursor, nextCursor, pageOf } from './cursor';
import { completionRowSchema, memberRowSchema, standingRowSchema } from './rows';
import { statusSchema } from './standing';
import { reviewSchema, teamSchema } from './team';

export const PAGE_ROWS = 25;
/** A longer export comes in parts, so that a phone can still select its text. */
export const EXPORT_ROWS = 1000;
export const MAX_SEARCH_LENGTH = 60;
/** The review queue is counted no further than this. */
export const MAX_REVIEW_COUNT = 100;

/** Every view is served by one function, and has a contract of its own so that its reply has its own type. */
export function defineView<View extends string, Input extends z.ZodRawShape, Output extends z.ZodRawShape>(
  view: View,
  input: Input,
  output: Output,
) {
  return defineCallable({
    name: 'readTeams',
    input: z.strictObject({ view: z.literal(view), ...input }),
    output: z.object(output),
  });
}

const count = z.number().int();
const ofTeam = { teamId: idSchema };
const ofAssignment = { ...ofTeam, assignmentId: idSchema };
export const paging = { search: z.string().max(MAX_SEARCH_LENGTH), ...fromCursor };

const managedTeamSchema = teamSchema.out
  .pick({ id: true, name: true, joinCode: true, closedOn: true })
  .extend({
    memberCount: count,
    reviewCount: count,
    // A list that 1.0.0 saved on a device has none of these.
    role: staffRoleSchema.default('manager'),
    managerCount: count.default(1),
    /** The reader's own work is waiting, and the team has nobody else who could sign it off. */
    needsSigner: z.boolean().default(false),
  });

const joinedTeamSchema = z.object({
  id: idSchema,
  name: z.string(),
  managerName: z.string(),
  joinedOn: localDateSchema,
});

export const myTeamsView = defineView(
  'myTeams',
  {},
  { managed: z.array(managedTeamSchema), joined: z.array(joinedTeamSchema) },
);

/** A member's own rows, exactly as their manager sees them. */
export const membershipView = defineView('membership', ofTeam, {
  ...joinedTeamSchema.shape,
  staff: staffListSchema.default([]),
  work: z.array(
    z.object({ id: idSchema, title: z.string(), pathwayId: idSchema.nullable(), row: standingRowSchema }),
  ),
  records: z.array(completionRowSchema),
});

export const teamView = defineView('team', ofTeam, {
  ...managedTeamSchema.shape,
  /** Whether the reader takes the training too. */
  isMember: z.boolean(),
  /** In the UK, which is where due dates fall. */
  today: localDateSchema,
  assignments: z.array(assignmentSchema),
});
export type TeamOverview = z.output<typeof teamView.output>;

export const dashboardView = defineView('dashboard', ofAssignment, {
  totals: z.record(statusSchema, count),
  hardest: z.array(z.object({ id: idSchema, label: z.string(), people: count, score: count })),
});
export type Dashboard = z.output<typeof dashboardView.output>;

export const sortSchema = z.enum(['sortName', 'progress', 'score', 'attempts', 'completedOn', 'dueOn']);
export type Sort = z.infer<typeof sortSchema>;

export const standingsView = defineView(
  'standings',
  { ...ofAssignment, ...paging, status: statusSchema.nullable(), sort: sortSchema, descending: z.boolean() },
  pageOf(standingRowSchema),
);

export const membersView = defineView('members', { ...ofTeam, ...paging }, pageOf(memberRowSchema));

/** Every completion that the team has ever had, newest first. */
export const recordsView = defineView('records', { ...ofTeam, ...paging }, pageOf(completionRowSchema));

export const queuedWorkSchema = reviewSchema.extend({
  ...personSchema.pick({ name: true, renamed: true }).shape,
  own: z.boolean(),
});
export type QueuedWork = z.infer<typeof queuedWorkSchema>;

export const queueView = defineView('queue', { ...ofTeam, ...fromCursor }, pageOf(queuedWorkSchema));

/** One assignment's table or, with no assignment, the team's completion records. */
export const exportView = defineView(
  'export',
  { ...ofTeam, assignmentId: idSchema.nullable(), ...fromCursor },
  { csv: z.string(), rowCount: count, ...nextCursor, asOf: localDateSchema },
);
