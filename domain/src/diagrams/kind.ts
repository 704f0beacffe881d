import { z } from 'zod';

/** Entries that do not apply are left out, so a list can hold `condition && 'words'`. */
export type Lines = (string | false | undefined)[];

/** All that the domain knows about one kind of diagram. */
export interface KindRules<Shown> {
  /** What the drawing shows and no more, so that the words give no answer away. */
  lines(diagram: Shown): Lines;
  /** What a schema cannot see: it is well formed, but cannot be drawn truthfully. */
  faults?(diagram: Shown): Lines;
  /** The same drawing, without the sizes that are not written on it. One of them is often the answer. */
  sealed?(diagram: Shown): Shown;
}

export const diagramKind = <Schema extends z.ZodObject>(
  kind: { schema: Schema } & KindRules<z.output<Schema>>,
) => kind;

export const label = z.string().min(1).max(60);
export const tone = z.enum(['neutral', 'cool', 'good', 'caution', 'danger']).default('neutral');
export const titled = z.object({ title: z.string().min(1).max(100) });

export const said = (text: string) => text.replace(/(?<!\w)\?/, 'unknown') || 'blank';

/** YAML and templates give a bare 12 as a number. */
export const shortText = z.union([z.string().max(40), z.number().transform(String)]);
export const unit = z.string().max(8).default('');
