import { z } from 'zod';
import { goalKeySchema } from '../catalogue/goal';
import { defineCallable } from '../core/callable';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';
import { MAX_COURSES_TOGETHER, termsSchema } from './assignment';
import { joinCodeSchema } from './joinCode';
import { sightingSchema } from './observation';
import { staffListSchema, staffRoleSchema } from './roles';
import { teamNameSchema } from './team';

const MAX_COMMENT_LENGTH = 1000;

/** Describes the team that a code belongs to. With `confirm`, it also joins it. */
export const joinTeam = defineCallable({
  name: 'joinTeam',
  input: z.strictObject({ code: joinCodeSchema, confirm: z.boolean() }),
  output: z.object({
    outcome: z.enum(['preview', 'joined', 'alreadyMember']),
    teamId: idSchema,
    teamName: z.string(),
    managerName: z.string(),
    staff: staffListSchema,
  }),
});

export const decisionSchema = z
  .strictObject({
    approved: z.boolean(),
    comment: z.string().trim().max(MAX_COMMENT_LENGTH, `Use ${MAX_COMMENT_LENGTH} characters or fewer.`),
  })
  .refine(({ approved, comment }) => approved || comment !== '', {
    path: ['comment'],
    error: 'Say what they need to change.',
  });

const change = <Action extends string, Shape extends z.ZodRawShape>(action: Action, shape: Shape) =>
  z.strictObject({ action: z.literal(action), teamId: idSchema, ...shape });

/** These can take work out of the review queue. If they would, nothing is done until the manager has agreed. */
const asksFirst = { evenIfWaiting: z.boolean().default(false) };
const course = { assignmentId: idSchema, ...goalKeySchema.shape };

const changeSchema = z.discriminatedUnion('action', [
  change('create', { name: teamNameSchema }),
  change('rename', { name: teamNameSchema }),
  change('replaceCode', {}),
  change('handOver', { memberId: idSchema }),
  change('setRole', { memberId: idSchema, role: staffRoleSchema.nullable() }),
  change('close', asksFirst),
  change('erase', {}),
  change('removeMember', { memberId: idSchema, ...asksFirst }),
  change('letBackIn', { memberId: idSchema }),
  change('carryOver', { assignmentId: idSchema, withEvidence: z.boolean() }),
  change('leave', {}),
  // A new `retakeId` ends every pass.
  change('assign', { ...course, ...termsSchema.shape, retakeId: idSchema.optional(), ...asksFirst }),
  change('assignTogether', {
    courses: z.array(z.strictObject(course)).min(1).max(MAX_COURSES_TOGETHER),
    ...termsSchema.shape,
  }),
  change('moveDueDate', { assignmentId: idSchema, dueDate: localDateSchema }),
  change('withdraw', { assignmentId: idSchema, ...asksFirst }),
  change('finishDelivery', { assignmentId: idSchema }),
  change('decide', { reviewId: idSchema, attemptId: idSchema, decision: decisionSchema }),
  change('observe', { memberId: idSchema, observationId: idSchema, sighting: sightingSchema.strict() }),
  change('strikeOut', { memberId: idSchema, observationId: idSchema }),
  z.strictObject({ action: z.literal('refreshMyName') }),
  z.strictObject({ action: z.literal('startMyRenewals') }),
]);
export type TeamChange = z.output<typeof changeSchema>;
export type AskedChange = z.input<typeof changeSchema>;
export type Change<Action extends TeamChange['action']> = Extract<TeamChange, { action: Action }>;

/** Every change to a team. The app picks the id of a new team or assignment, so a retry never makes a second. */
export const changeTeam = defineCallable({
  name: 'changeTeam',
  input: changeSchema,
  output: z.object({
    /** Set if nothing was changed, because so many pieces of work are waiting. */
    waitingWork: z.number().int().optional(),
    /** Whether `startMyRenewals` found any. */
    renewed: z.boolean().optional(),
  }),
  timeoutSeconds: 120,
});
