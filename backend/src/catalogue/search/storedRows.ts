import { availabilitySchema } from '@stepwell/domain/catalogue/availability';
import { memberSchema, rowSchema, type Row } from '@stepwell/domain/search/index/shapes';
import { z } from 'zod';

// A row is stored once for each of its words, so it is kept as a list of values, without its fields' names.

const [row, member] = [rowSchema.shape, memberSchema.shape];

const listedMember = z
  .tuple([member.id, member.officialTitle, member.guidedHours, member.words])
  .transform(([id, officialTitle, guidedHours, words]) => ({ id, officialTitle, guidedHours, words }));

const listedFamily = z
  .tuple([availabilitySchema, z.number(), z.array(listedMember)])
  .transform(([availability, bodies, members]) => ({ availability, bodies, members }));

const shown = [row.result, row.id, row.title, row.kind, row.level, row.sector, row.courseReady] as const;
const ranked = [row.standing, row.words, row.context] as const;
const rest = z.object({ m: row.mainTitle, f: listedFamily.optional(), a: row.about });

const listedRow = z
  .tuple([...shown, ...ranked, rest])
  .transform(([result, id, title, kind, level, sector, courseReady, standing, words, context, more]): Row => {
    const { m: mainTitle, f: family, a: about } = more;
    return {
      result,
      id,
      title,
      mainTitle,
      kind,
      level,
      sector,
      courseReady,
      standing,
      words,
      context,
      family,
      about,
    };
  });

/** Catalogues that were imported by 1.0.0 name every field. */
export const storedRowsSchema = z.array(z.union([listedRow, rowSchema]));

export function storedRow(whole: Row): z.input<typeof listedRow> {
  const { result, id, title, kind, level, sector, courseReady, standing, words, context, family } = whole;
  const f: z.input<typeof listedFamily> | undefined = family && [
    family.availability,
    family.bodies,
    family.members.map((each) => [each.id, each.officialTitle, each.guidedHours, each.words]),
  ];
  const more = { m: whole.mainTitle, f, a: whole.about };
  return [result, id, title, kind, level, sector, courseReady, standing, words, context, more];
}
