import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { endpoint, type CorePorts } from '../core/endpoint';
import { overviewOf } from './courseLinks';
import { readCurrentEdition } from './edition';
import { readGoalDetail, readSkillDetail } from './reader';
import { readJobList, readNamedJobs } from './suggestions';

export function makeReadCatalogue({ db }: Pick<CorePorts, 'db'>) {
  return endpoint(readCatalogue, async (_caller, input) => {
    switch (input.view) {
      case 'goal':
        return { view: input.view, goal: await readGoalDetail(db, input) };
      case 'skill':
        return { view: input.view, skill: await readSkillDetail(db, input.skillId) };
      case 'overview':
        return { view: input.view, overview: overviewOf(await readCurrentEdition(db)) };
      case 'jobList': {
        const marks = Object.fromEntries(input.marks.map(({ id, mark }) => [id, mark]));
        const { view, stamp, ...learner } = input;
        return { view, ...(await readJobList(db, { ...learner, marks }, stamp)) };
      }
      case 'namedJobs':
        return { view: input.view, ...(await readNamedJobs(db, input.careerGoal)) };
    }
  });
}
