import {
  frameworkSchema,
  fundingSchema,
  milestonesSchema,
  waysSchema,
  type Framework,
} from '@stepwell/domain/careers/framework';
import type { ContentFolder } from '../content/contentFolder';

/** Null if one of its files cannot be used. */
export function readFramework(folder: ContentFolder): Framework | null {
  const [waysFile, fundingFile] = [folder.open('careers/ways.yaml'), folder.open('careers/funding.yaml')];
  const ways = waysFile.check(waysSchema, waysFile.read());
  const funding = fundingFile.check(fundingSchema, fundingFile.read());
  if (!ways || !funding) return null;

  const written = folder.namesIn('careers/milestones').flatMap((name) => {
    const file = folder.open(`careers/milestones/${name}.yaml`);
    return Object.entries(file.check(milestonesSchema, file.read()) ?? {}).map(([id, milestone]) => ({
      file,
      id,
      milestone,
    }));
  });
  const milestones = Object.fromEntries(written.map(({ id, milestone }) => [id, milestone]));
  const types = Object.entries(ways.stepTypes).map(([type, milestone]) => ({
    file: waysFile,
    id: `stepTypes.${type}`,
    milestone,
  }));

  for (const { file, id, milestone } of written) {
    if (milestones[id] !== milestone) file.fault(id, 'Another milestone has this id.');
  }
  for (const { file, id, milestone } of [...written, ...types]) {
    if (!funding.costs[milestone.cost]) file.fault(`${id}.cost`, `There is no cost "${milestone.cost}".`);
    for (const ref of milestone.after) {
      if (!milestones[ref]) file.fault(`${id}.after`, `There is no milestone "${ref}".`);
    }
  }
  for (const field of ['ladder', 'everyRoute'] as const) {
    for (const ref of Object.values(ways[field]).flat()) {
      if (!milestones[ref]) waysFile.fault(field, `There is no milestone "${ref}".`);
    }
  }
  for (const cost of Object.values(funding.courseCosts)) {
    if (!funding.costs[cost]) fundingFile.fault('courseCosts', `There is no cost "${cost}".`);
  }
  return frameworkSchema.parse({ ...ways, funding, milestones });
}
