import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { localDateSchema } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';
import { evidenceSchema, MAX_FILES, MAX_NOTES } from './evidence';

export const MAX_ENTRY_TITLE_LENGTH = 120;
export const MOST_TIES = 30;

export const EVIDENCE_ENTRIES = 'evidenceEntries';
export const entryPath = (entryId: string) => `${EVIDENCE_ENTRIES}/${entryId}`;

/** An entry's files can be removed and an attempt's cannot, so their ids keep them apart. */
export const ENTRY_FILE_PREFIX = 'entry-';
export const isEntryFile = ({ id }: { id: string }) => id.startsWith(ENTRY_FILE_PREFIX);

/** A syllabus statement's number, such as 3.2, as an id that the rules can check. */
export const standardIdOf = (number: string) =>
  `s${number.replace(/[^A-Za-z0-9]/g, (mark) => `_${mark.charCodeAt(0)}_`)}`;
export const standardNumberOf = (id: string) =>
  id.slice(1).replace(/_(\d+)_/g, (_, code) => String.fromCharCode(Number(code)));

export const entryDraftSchema = z.object({
  id: idSchema,
  title: z.string().max(MAX_ENTRY_TITLE_LENGTH),
  evidence: z.array(evidenceSchema).max(MAX_FILES + MAX_NOTES),
  skillIds: z.array(idSchema).max(MOST_TIES),
  standardIds: z.array(idSchema).max(MOST_TIES),
});
export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** Evidence that a learner adds outside any assessment. Nobody marks it, so it shows no skill. */
export const evidenceEntrySchema = entryDraftSchema.extend({
  v: formatVersion(1),
  pathwayId: idSchema,
  addedAt: instantSchema,
  localDate: localDateSchema,
  /** Why its files could not be kept. Only the server writes this. */
  problem: z.string().optional(),
});
export type EvidenceEntry = z.infer<typeof evidenceEntrySchema>;

export function entryProblems({ title, evidence, skillIds, standardIds }: EntryDraft): string[] {
  return [
    !title.trim() && 'Say what you did.',
    evidence.length === 0 && 'Add a photo, a PDF or a note.',
    skillIds.length + standardIds.length === 0 && 'Tick what this is evidence of.',
  ].filter((problem) => problem !== false);
}

export const fileEvidence = defineCallable({
  name: 'fileEvidence',
  input: z.strictObject({ entryId: idSchema, action: z.enum(['keep', 'remove']) }),
  output: z.object({}),
});
