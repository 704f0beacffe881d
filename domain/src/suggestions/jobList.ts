import { z } from 'zod';
import { guideSchema, type Guide } from '../careers/guide';
import { publishedCareersSchema } from '../careers/published';
import { sharedSkillSchema } from '../careers/skills';
import { planRoutes } from '../routes/planRoutes';
import type { Route, RouteContext } from '../routes/route';
import { entryInWords } from '../routes/words';

const distanceSchema = z.object({
  months: z.number(),
  /** Some of the way is training or work, and none of it is unpaid. */
  paidTraining: z.boolean(),
  noGrades: z.boolean(),
  /** Few people get in this way. */
  uncommon: z.boolean(),
});
export type Distance = z.infer<typeof distanceSchema>;

const briefSchema = z.object({
  ...guideSchema.pick({
    id: true,
    title: true,
    about: true,
    field: true,
    icon: true,
    soc: true,
    pay: true,
    payNote: true,
    inDemand: true,
    conditions: true,
    interests: true,
    skills: true,
    leadsTo: true,
  }).shape,
  /** The jobs from which people work their way up to it. */
  promotedFrom: z.array(z.string()),
});

export const distancesSchema = z.object({
  /** By the way in that fits this learner best. */
  distance: distanceSchema,
  /** By the best way on which they would earn throughout, if there is one. */
  earningDistance: distanceSchema.nullable(),
});
export type Distances = z.infer<typeof distancesSchema>;
export type ListedJob = z.infer<typeof briefSchema> & Distances;

/** Every guide in brief, so that a device can rank and filter them as the learner answers. It is the same for everyone. */
export const jobBriefsSchema = publishedCareersSchema.pick({ builds: true }).extend({
  /** Changes whenever the guides do. */
  stamp: z.string(),
  jobs: z.array(briefSchema),
  skills: z.array(z.object(sharedSkillSchema.pick({ id: true, name: true, transferable: true }).shape)),
  nations: publishedCareersSchema.shape.framework.shape.nations,
});
export type JobBriefs = z.infer<typeof jobBriefsSchema>;
export type JobList = Omit<JobBriefs, 'jobs'> & { jobs: ListedJob[] };

export interface Suggestion {
  job: ListedJob;
  distance: Distance;
  reason: string;
}

function distanceBy({ months, earning, entry, uncommon, milestones }: Route): Distance {
  const remaining = milestones.filter(({ status }) => status !== 'done');
  return {
    months,
    paidTraining: earning === 'paid' && remaining.some(({ time }) => time === 'paid'),
    noGrades: entryInWords(entry).length === 0 && !milestones.some(({ kind }) => kind === 'qualification'),
    uncommon,
  };
}

export const briefOf = (guide: Guide) =>
  briefSchema.parse({ ...guide, promotedFrom: guide.ways.flatMap(({ from }) => from?.job ?? []) });

export function distancesTo(guide: Guide, context: RouteContext): Distances {
  const { routes } = planRoutes(guide, context);
  const earning = routes.find(
    (route) => route.earning === 'paid' && !route.milestones.some((step) => step.unfunded && !step.doneBy),
  );
  return { distance: distanceBy(routes[0]), earningDistance: earning ? distanceBy(earning) : null };
}

/** `distances` are in the order of the briefs. */
export const withDistances = (briefs: JobBriefs, distances: readonly Distances[]): JobList => ({
  ...briefs,
  jobs: briefs.jobs.flatMap((job, place) => (distances[place] ? { ...job, ...distances[place] } : [])),
});

export const listJobs = (guides: readonly Guide[], context: RouteContext): ListedJob[] =>
  guides.map((guide) => ({ ...briefOf(guide), ...distancesTo(guide, context) }));
