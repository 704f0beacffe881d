import type { z } from 'zod';
import type { LocalDate } from '../core/dates';
import { personSchema } from './person';
import { completionSchema, standingSchema, statusOf, statusSchema, type Standing } from './standing';
import { memberSchema } from './team';

// What leaves the server about a person is listed here field by field, so a new stored field stays private.
const SHOWN = {
  uid: true,
  name: true,
  email: true,
  renamed: true,
  round: true,
  results: true,
  score: true,
  attempts: true,
  completedOn: true,
  dueOn: true,
  late: true,
} as const;

export const standingRowSchema = standingSchema
  .pick({ ...SHOWN, progress: true, waitingIds: true })
  .extend({ status: statusSchema });
export type StandingRow = z.infer<typeof standingRowSchema>;

export const isRenewing = ({ round, progress }: StandingRow) => round > 1 && progress < 100;

export const completionRowSchema = completionSchema.pick({
  ...SHOWN,
  id: true,
  title: true,
  courseId: true,
  validUntil: true,
});
export type CompletionRow = z.infer<typeof completionRowSchema>;

export const memberRowSchema = personSchema.extend({ joinedOn: memberSchema.shape.joinedOn });

export function standingRow(standing: Standing, today: LocalDate): StandingRow {
  return standingRowSchema.parse({ ...standing, status: statusOf(standing, today) });
}
