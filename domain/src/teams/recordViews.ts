import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';
import { pageOf } from './cursor';
import { observationRowSchema } from './observation';
import { personSchema } from './person';
import { staffListSchema, staffRoleSchema } from './roles';
import { completionRowSchema } from './rows';
import { defineView, paging } from './views';

const ofTeam = { teamId: idSchema };

export const staffView = defineView('staff', ofTeam, {
  rows: z.array(personSchema.extend({ role: staffRoleSchema })),
});

/** A team's dated records of one kind, by person and then by date, with what heads the table. */
export const inspectionView = defineView(
  'inspection',
  { ...ofTeam, ...paging, part: z.enum(['training', 'observations']) },
  {
    teamName: z.string(),
    asOf: localDateSchema,
    staff: staffListSchema,
    ...pageOf(z.union([completionRowSchema, observationRowSchema])),
  },
);

/** One member's observations, newest first. `signsAs` is null for a reader who cannot add to them. */
export const observationsView = defineView(
  'observations',
  { ...ofTeam, memberId: idSchema },
  { person: personSchema, rows: z.array(observationRowSchema), signsAs: staffRoleSchema.nullable() },
);
