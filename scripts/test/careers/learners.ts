import { markChange, marksSchema } from '@stepwell/domain/routes/marks';
import { planRoutes } from '@stepwell/domain/routes/planRoutes';
import { startingPointSchema } from '@stepwell/domain/routes/startingPoint';
import { loadCareers } from '../../careers/loadCareers';

export const careers = loadCareers();
export const today = '2027-01-11';

export const guideTo = (id) => careers.guides.find((guide) => guide.id === id);

export const plan = (id, answers, more = {}) =>
  planRoutes(guideTo(id), {
    ...careers,
    courses: new Set(['functional-maths', 'adult-care', 'site-safety']),
    start: startingPointSchema.parse({ statedOn: today, ...answers }),
    marks: {},
    pastJobs: [],
    today,
    ...more,
  });

export const withMark = (marks, step, change) =>
  marksSchema.parse({ ...marks, ...markChange(step, { ...marks[step.id], ...change }) });
