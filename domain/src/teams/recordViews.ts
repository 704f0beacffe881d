import { z } from 'zod';
import { idSchema } from '../core/fields';
import { observationRowSchema } from './observation';
import { personSchema } from './person';
import { staffRoleSchema } from './roles';
import { defineView } from './views';

const ofTeam = { teamId: idSchema };

export const staffView = defineView('staff', ofTeam, {
  rows: z.array(personSchema.extend({ role: staffRoleSchema })),
});
export type StaffRow = z.output<typeof staffView.output>['rows'][number];

/** One member's observations, newest first. `signsAs` is null for a reader who cannot add to them. */
export const observationsView = defineView(
  'observations',
  { ...ofTeam, memberId: idSchema },
  { person: personSchema, rows: z.array(observationRowSchema), signsAs: staffRoleSchema.nullable() },
);
