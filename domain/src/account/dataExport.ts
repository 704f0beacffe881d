import { z } from 'zod';
import { evidenceSchema, filesIn } from '../assessments/evidence';
import { defineCallable, type InputOf, type OutputOf } from '../core/callable';

const fields = z.record(z.string(), z.unknown());
const pathPart = z
  .string()
  .max(1500)
  .regex(/^(?!\.\.?$|__.*__$)[^/]+$/, 'That is not the name of a record.');

/** One document under `users/{uid}`. */
const placeSchema = z.strictObject({ collection: pathPart, id: pathPart });
export type Place = z.infer<typeof placeSchema>;

/** Everything held about the caller, a page at a time, because one reply cannot hold years of it. */
export const exportData = defineCallable({
  name: 'exportData',
  input: z.strictObject({ after: placeSchema.nullable() }),
  output: z.object({
    /** Each as JSON text. A learner's own record can hold values and keys that a callable cannot carry. */
    records: z.array(placeSchema.extend({ json: z.string() })),
    /** What is held outside the learner's own collections. It comes with the last page, and only with that. */
    rest: z
      .object({
        account: fields,
        signIn: fields,
        teams: fields,
        files: z.array(z.string()),
        /** The course parts that are on order for them. */
        beingWritten: z.array(fields),
      })
      .nullable(),
  }),
  timeoutSeconds: 60,
});
export type ExportPage = OutputOf<typeof exportData>;

const ABOUT =
  'Everything that Stepwell holds about you. Times are in UTC. Photos and PDFs are listed under "files", and you can save each one from Settings.';

/** Nothing else that is stored is a whole number between these. */
const INSTANTS = { from: Date.UTC(2020, 0), to: Date.UTC(2100, 0) };

function timesAsText(_key: string, value: unknown): unknown {
  const isInstant = typeof value === 'number' && value >= INSTANTS.from && value <= INSTANTS.to;
  return isInstant && Number.isInteger(value) ? new Date(value).toISOString() : value;
}

type ExportedRecord = Place & { data: unknown };

const withEvidence = z.object({ evidence: z.array(evidenceSchema) });

/** A file's name is in its attempt. One whose attempt never arrived goes by its id. */
function describeFiles(paths: string[], records: ExportedRecord[]) {
  const known = records.flatMap(({ data }) => filesIn(withEvidence.safeParse(data).data?.evidence ?? []));
  return paths.map((path) => {
    const id = path.slice(path.lastIndexOf('/') + 1);
    const file = known.find((one) => one.id === id);
    return { path, name: file?.name ?? id, mime: file?.mime ?? 'application/octet-stream' };
  });
}

export type DataExport = Awaited<ReturnType<typeof gatherExport>>;

/** Fetches every page, and joins them into the text of one JSON file. */
export async function gatherExport(
  fetchPage: (input: InputOf<typeof exportData>) => Promise<ExportPage>,
  exportedAt: number,
) {
  const all: ExportedRecord[] = [];
  let rest: ExportPage['rest'] = null;
  while (!rest) {
    const last = all.at(-1);
    const page = await fetchPage({ after: last ? { collection: last.collection, id: last.id } : null });
    all.push(...page.records.map(({ json, ...place }) => ({ ...place, data: JSON.parse(json) })));
    rest = page.rest;
  }

  const records: Record<string, Record<string, unknown>> = {};
  const counts: Record<string, number> = {};
  for (const { collection, id, data } of all) {
    (records[collection] ??= {})[id] = data;
    counts[collection] = (counts[collection] ?? 0) + 1;
  }
  const files = describeFiles(rest.files, all);
  const text = JSON.stringify({ v: 1, about: ABOUT, exportedAt, ...rest, files, records }, timesAsText, 2);
  return { text, files, counts };
}
