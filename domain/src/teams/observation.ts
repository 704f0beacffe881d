import { z } from 'zod';
import { addDays, localDateSchema, type LocalDate } from '../core/dates';
import { formatVersion, idSchema } from '../core/fields';
import { CARE_STANDARDS } from './careStandards';
import { listedPersonSchema } from './person';
import { signatureSchema } from './signature';

/** Of one person, in one team. */
export const MAX_OBSERVATIONS = 200;
const MAX_NOTE_LENGTH = 1000;
const MAX_DAYS_AGO = 365;

const CHOOSE_STANDARD = 'Choose the standard that you observed.';

/** What an observer fills in. */
export const sightingSchema = z.object({
  standard: z.int(CHOOSE_STANDARD).min(1, CHOOSE_STANDARD).max(CARE_STANDARDS.length, CHOOSE_STANDARD),
  observedOn: localDateSchema,
  note: z
    .string()
    .trim()
    .min(1, 'Say what you saw them do.')
    .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`),
  met: z.boolean('Choose whether they met the standard.'),
});

export const observedBy = (today: LocalDate) =>
  localDateSchema
    .refine((date) => date <= today, 'Choose today or an earlier day.')
    .refine((date) => date >= addDays(today, -MAX_DAYS_AGO), 'Choose a day in the last year.');

/** `teams/{team}/observations/{id}`. A mistaken one is struck out, and never changed or removed. */
export const observationSchema = listedPersonSchema.extend({
  v: formatVersion(1),
  id: idSchema,
  teamId: idSchema,
  ...sightingSchema.shape,
  /** Empty once struck out, because it may be about someone else. */
  note: z.string(),
  signed: signatureSchema,
  struckOut: signatureSchema.nullable(),
});
export type Observation = z.infer<typeof observationSchema>;

export const observationRowSchema = observationSchema.pick({
  id: true,
  uid: true,
  name: true,
  email: true,
  renamed: true,
  standard: true,
  observedOn: true,
  note: true,
  met: true,
  signed: true,
  struckOut: true,
});
export type ObservationRow = z.infer<typeof observationRowSchema>;

export const SIGN_OFFS = 'signOffs';

/** `users/{uid}/signOffs/{team}`: the member's own copy, written by the server. It outlasts the team. */
export const signOffsSchema = z.object({
  v: formatVersion(1),
  teamId: idSchema,
  teamName: z.string(),
  standards: z.array(observationSchema.pick({ standard: true, observedOn: true, signed: true })),
});
export type SignOffs = z.infer<typeof signOffsSchema>;

export const newestFirst = <Row extends ObservationRow>(observations: Row[]) =>
  [...observations].sort((a, b) => b.observedOn.localeCompare(a.observedOn) || b.signed.at - a.signed.at);

/** Of one person's observations. A standard is signed off only while its latest observation says so. */
export function signedOffStandards(observations: ObservationRow[]): ObservationRow[] {
  const standing = newestFirst(observations).filter(({ struckOut }) => !struckOut);
  return CARE_STANDARDS.flatMap(
    (wanted) => standing.find(({ standard }) => standard === wanted) ?? [],
  ).filter(({ met }) => met);
}

export function outcomeOf({ met, struckOut }: ObservationRow) {
  if (struckOut) return 'Struck out';
  return met ? 'Signed off' : 'Not met yet';
}
