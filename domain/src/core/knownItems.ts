import { z } from 'zod';

const isUnknownKind = (issue: z.core.$ZodIssue) =>
  (issue.code === 'invalid_union' && issue.errors.length === 0) || issue.code === 'invalid_value';

/**
 * A list as an app reads it. Content can be newer than the app, so an item with a type, or anything else from a
 * fixed set, that this version does not know is skipped. Any other fault still fails the list.
 */
export function knownItems<Item extends z.ZodType>(item: Item) {
  return z.array(z.unknown()).transform((items, context) =>
    items.flatMap((one, place) => {
      const read = item.safeParse(one);
      if (read.success) return [read.data];
      if (read.error.issues.some(isUnknownKind)) return [];
      for (const { message, path } of read.error.issues) {
        context.addIssue({ code: 'custom', message, path: [place, ...path] });
      }
      return [];
    }),
  );
}
