import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { qualNumberSchema, type Framework } from '@stepwell/domain/careers/framework';
import type { Guide } from '@stepwell/domain/careers/guide';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { dump } from 'js-yaml';
import { z } from 'zod';
import type { Qualification } from '../catalogue/model';
import { CONTENT_FOLDER, type ContentFolder } from '../content/contentFolder';
import { guideFile, ownStepsOf } from './readGuide';

const FOLDER = 'careers/qualifications';

/** Enough for a catalogue with no register to hold a qualification that a route names. */
const namedSchema = z.strictObject({
  number: qualNumberSchema,
  title: z.string(),
  body: z.string(),
  level: z.coerce.string().pipe(levelSchema),
  sector: sectorSchema,
});
export type NamedQualification = z.infer<typeof namedSchema>;

export function readNamedQualifications(folder: ContentFolder): NamedQualification[] {
  return folder.namesIn(FOLDER).flatMap((name) => {
    const file = folder.open(`${FOLDER}/${name}.yaml`);
    return file.check(namedSchema, file.read()) ?? [];
  });
}

export function writeNamedQualification(from: Qualification): void {
  const { qualNumber: number, officialTitle: title, awardingBody: body, level, sector } = from;
  mkdirSync(join(CONTENT_FOLDER, FOLDER), { recursive: true });
  writeFileSync(
    join(CONTENT_FOLDER, FOLDER, `${from.goalRef}.yaml`),
    dump({ number, title, body, level, sector }, { lineWidth: -1 }),
  );
}

/** Each place where a guide or a shared milestone gives a qualification number. */
export function numbersNamed(guides: Guide[], framework: Framework) {
  return [
    ...Object.entries(framework.milestones).map(([field, step]) => ({
      file: 'careers/milestones',
      field,
      step,
    })),
    ...guides.flatMap((guide) => ownStepsOf(guide).map((own) => ({ file: guideFile(guide.id), ...own }))),
  ].flatMap(({ step: { number, level }, ...place }) => (number ? [{ ...place, number, level }] : []));
}
