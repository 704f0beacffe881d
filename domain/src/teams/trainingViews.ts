import { z } from 'zod';
import { idSchema } from '../core/fields';
import { pageOf } from './cursor';
import { leaverSchema } from './leaving';
import { personSchema } from './person';
import { standingRowSchema } from './rows';
import { dashboardView, defineView, paging } from './views';

const listing = { teamId: idSchema, ...paging };

/** People by open assignment. `cells` are in the order of `courses`, and null where one is not for that person. */
export const gridView = defineView('grid', listing, {
  courses: z.array(z.object({ id: idSchema, title: z.string(), totals: dashboardView.output.shape.totals })),
  ...pageOf(personSchema.extend({ cells: z.array(standingRowSchema.nullable()) })),
});
export type Grid = z.output<typeof gridView.output>;

const leaverRowSchema = personSchema.extend(leaverSchema.pick({ leftOn: true, removed: true }).shape);
export type LeaverRow = z.infer<typeof leaverRowSchema>;

export const leaversView = defineView('leavers', listing, pageOf(leaverRowSchema));
