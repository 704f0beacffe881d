import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { z } from 'zod';
import { uniqueBy } from '../collections';
import type { Skip } from '../model';
import { fileProblem, parseFile } from '../reading/files';

export const STANDARDS_FILE = 'apprenticeshipstandards.json';

// The feed writes null, or nothing, for an empty field.
const text = z
  .string()
  .nullish()
  .transform((value) => value ?? '');
const list = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const standardSchema = z.object({
  referenceNumber: z.string().regex(/^[A-Z]{2,3}\d{4}$/),
  title: z.string().min(1),
  status: text,
  version: text,
  level: z.coerce.string().pipe(levelSchema),
  ssa1: text,
  overviewOfRole: text,
  clusterDescription: text,
  lastUpdated: text,
  /** In months. */
  typicalDuration: z.number().nullish(),
  keywords: list(text),
  typicalJobTitles: list(text),
  knowledges: list(z.object({ knowledgeId: text, detail: text })),
  skills: list(z.object({ skillId: text, detail: text })),
  duties: list(
    z.object({
      dutyDetail: text,
      isThisACoreDuty: z.coerce.boolean(),
      mappedKnowledge: list(text),
      mappedSkills: list(text),
    }),
  ),
});
export type Standard = z.infer<typeof standardSchema>;

/** The newest current version of each standard. */
export function readStandardsFeed(file: string, skip: Skip): Standard[] {
  const entries: unknown = parseFile(file, 'JSON', JSON.parse);
  if (!Array.isArray(entries)) throw fileProblem(file, 'this is not a list of apprenticeship standards.');

  const current: Standard[] = [];
  for (const entry of entries) {
    const standard = standardSchema.safeParse(entry).data;
    if (!standard) skip('not in the form of a standard');
    else if (/retired|withdrawn|development|proposal/i.test(standard.status))
      skip('not approved for delivery');
    else if (standard.skills.length + standard.knowledges.length === 0) skip('lists no knowledge or skills');
    else current.push(standard);
  }

  const newestFirst = current.toSorted((a, b) => b.version.localeCompare(a.version, 'en', { numeric: true }));
  const newest = new Set(uniqueBy(newestFirst, (standard) => standard.referenceNumber));
  for (const standard of current) if (!newest.has(standard)) skip('a newer version is listed');
  return current.filter((standard) => newest.has(standard));
}
