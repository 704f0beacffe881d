import { guidesBefore, typicalPay, type Guide } from '@stepwell/domain/careers/guide';
import { occupationIdOf } from '@stepwell/domain/catalogue/goalRef';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { planRoutes } from '@stepwell/domain/routes/planRoutes';
import type { RouteContext } from '@stepwell/domain/routes/route';
import { startingPointSchema } from '@stepwell/domain/routes/startingPoint';
import { needsOf } from '@stepwell/domain/routes/words';
import type { SearchResult, SearchTab } from '@stepwell/domain/search/contract';
import { careerMoves, MOVE_KINDS } from '@stepwell/domain/suggestions/careerMoves';
import { listJobs, type ListedJob } from '@stepwell/domain/suggestions/jobList';
import { pastWorkOf, skillsToOffer } from '@stepwell/domain/suggestions/pastWork';
import type { Careers } from '../careers/careers';
import type { LinkedGoals } from './linkGoals';

const NO_QUALIFICATIONS = { age: '19-20', english: 'none', maths: 'none', highest: 'none' };

function contextFor({ framework, guides }: Careers, courses: ReadonlySet<string>): RouteContext {
  const today = ukDateOf(Date.now());
  const start = startingPointSchema.parse({ statedOn: today, ...NO_QUALIFICATIONS });
  return { framework, guides, courses, start, marks: {}, pastJobs: [], today };
}

const listed = new WeakMap<Careers, ListedJob[]>();

/** The first five jobs on Change career, for someone who has ticked every skill that this job offers. */
function jobsNear(job: Parameters<typeof pastWorkOf>[0], careers: Careers, context: RouteContext): string[] {
  const { guides } = careers;
  const fromNothing = listed.get(careers) ?? listJobs(guides, context);
  listed.set(careers, fromNothing);
  // A past job shortens only the routes that pass through it.
  const pastJobs = job.career ? [job.career.guide.id] : [];
  const later = guides.filter((guide) => guidesBefore(guide, guides).some(({ id }) => pastJobs.includes(id)));
  const nearer = listJobs(later, { ...context, pastJobs });
  const jobs = fromNothing.map((each) => nearer.find(({ id }) => id === each.id) ?? each);
  const list = { jobs, skills: [...careers.skills.values()] };
  const past = pastWorkOf(job, jobs);
  const moves = careerMoves(
    list,
    [past],
    new Set(past.guide?.skills ?? skillsToOffer(past, list).map(({ id }) => id)),
  );
  return MOVE_KINDS.flatMap(({ kind, first }) => moves[kind].slice(0, first))
    .slice(0, 5)
    .map((move) => move.job.title);
}

function fromGuide(guide: Guide, context: RouteContext) {
  const { routes } = planRoutes(guide, context);
  return {
    soc: guide.soc,
    pay: typicalPay(guide),
    needs: needsOf(guide, context.framework).map(({ title, detail }) =>
      detail ? `${title}. ${detail}` : title,
    ),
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
  const context = careers && contextFor(careers, courseSlugs);
  const { soc, pay } = goals.labourMarketOf(job);
  const near =
    careers && context ? jobsNear({ title, soc, pay, career: guide && { guide } }, careers, context) : [];
  if (context && guide) return { title, taught, ...fromGuide(guide, context), near };
  return { title, taught, soc: soc ?? null, pay: pay?.median ?? null, needs: [], routes: [], near };
}
