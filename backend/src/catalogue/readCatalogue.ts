import { skillsShown } from '@stepwell/domain/careers/skills';
import { closestJobs } from '@stepwell/domain/catalogue/closeJobs';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { endpoint, type CorePorts } from '../core/endpoint';
import { editionStore } from './buckets';
import { findCareers } from './careers';
import { overviewOf, withClaims } from './courseLinks';
import { readCurrentEdition } from './edition';
import { readGoalDetail, readSkillDetail } from './reader';
import type { RecordOf } from './records';

export function makeReadCatalogue({ db }: Pick<CorePorts, 'db'>) {
  let cached: { editionId: string; jobs: RecordOf<'jobNeeds'>[] } | null = null;

  async function readJobNeeds(editionId: string) {
    if (cached?.editionId !== editionId) {
      cached = { editionId, jobs: await editionStore(db, editionId).readEvery('jobNeeds') };
    }
    return cached.jobs;
  }

  return endpoint(readCatalogue, async (_caller, input) => {
    switch (input.view) {
      case 'goal':
        return { view: input.view, goal: await readGoalDetail(db, input) };
      case 'skill':
        return { view: input.view, skill: await readSkillDetail(db, input.skillId) };
      case 'overview':
        return { view: input.view, overview: overviewOf(await readCurrentEdition(db)) };
      case 'closeJobs': {
        const edition = await readCurrentEdition(db);
        const builds = Object.values((await findCareers(db, edition))?.builds ?? {});
        const held = [...input.heldSkillIds, ...skillsShown(builds, new Set(input.heldSkillIds))];
        const jobs = closestJobs(await readJobNeeds(edition.editionId), held);
        return { view: input.view, jobs: withClaims(edition, jobs) };
      }
    }
  });
}
