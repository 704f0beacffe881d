import type { Guide } from '@stepwell/domain/careers/guide';
import { occupationIdOf } from '@stepwell/domain/catalogue/goalRef';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { planRoutes } from '@stepwell/domain/routes/planRoutes';
import { startingPointSchema } from '@stepwell/domain/routes/startingPoint';
import { needsOf } from '@stepwell/domain/routes/words';
import type { SearchResult, SearchTab } from '@stepwell/domain/search/contract';
import type { Careers } from '../careers/careers';
import type { LinkedGoals } from './linkGoals';

const NO_QUALIFICATIONS = { age: '19-20', english: 'none', maths: 'none', highest: 'none' };

/** A range is given by its middle. */
function payOf({ pay }: Guide): number {
  if (typeof pay === 'number') return pay;
  return 'group' in pay ? pay.group : (pay.from + pay.to) / 2;
}

function fromGuide(guide: Guide, { framework, guides }: Careers, courses: ReadonlySet<string>) {
  const today = ukDateOf(Date.now());
  const start = startingPointSchema.parse({ statedOn: today, ...NO_QUALIFICATIONS });
  const { routes } = planRoutes(guide, { framework, guides, courses, start, marks: {}, pastJobs: [], today });
  return {
    soc: guide.soc,
    pay: payOf(guide),
    needs: needsOf(guide, framework).map(({ title, detail }) => (detail ? `${title}. ${detail}` : title)),
    routes: routes.map(({ name, months, milestones }) => ({
      name,
      months,
      steps: milestones.map(({ title, detail, course }) => ({ title, detail, taught: course !== null })),
    })),
  };
}

/** What the app would show of a result to a 19-year-old in England with no qualifications. */
export function goalAnswer(
  goals: LinkedGoals,
  tab: SearchTab,
  { id, title, courseReady: taught }: SearchResult,
) {
  const job = tab === 'jobs' ? goals.jobs.find((each) => each.id === occupationIdOf(id)) : undefined;
  if (!job) return { title, taught };
  const { careers, courseSlugs } = goals;
  const guide = careers?.guides.find((each) => each.id === job.id);
  if (careers && guide) return { title, taught, ...fromGuide(guide, careers, courseSlugs) };
  const { soc = null, pay } = goals.labourMarketOf(job);
  return { title, taught, soc, pay: pay?.median ?? null, needs: [], routes: [] };
}
