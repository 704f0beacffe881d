import { z } from 'zod';
import type { Career } from '../careers/published';
import { occupationIdOf } from '../catalogue/goalRef';
import type { LocalDate } from '../core/dates';
import { formatVersion, idSchema } from '../core/fields';
import { marksSchema } from './marks';
import { planRoutes } from './planRoutes';
import type { RouteContext } from './route';
import { startingPointSchema } from './startingPoint';

export const ROUTE_PATH = 'profile/route';

/** All that is stored of a route. It is the learner's own word, and earns nothing. */
export const savedRouteSchema = z.object({
  v: formatVersion(1),
  /** Null until the questions have been answered or skipped. */
  start: startingPointSchema.nullable().default(null),
  jobId: idSchema.nullable().default(null),
  wayId: idSchema.nullable().default(null),
  marks: marksSchema.default({}),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export const NO_ROUTE: SavedRoute = { v: 1, start: null, jobId: null, wayId: null, marks: {} };

/** `pastJobs` are goalRefs. */
export function routeContextOf(
  { guides, framework, courses }: Omit<Career, 'guide'>,
  { start, marks }: Pick<SavedRoute, 'start' | 'marks'>,
  { today, pastJobs = [] }: { today: LocalDate; pastJobs?: readonly string[] },
): RouteContext {
  return {
    framework,
    guides,
    courses: new Set(courses),
    start: start ?? startingPointSchema.parse({ statedOn: today }),
    marks,
    pastJobs: pastJobs.map(occupationIdOf),
    today,
  };
}

export function routesFor(
  career: Career,
  saved: Pick<SavedRoute, 'start' | 'marks'>,
  learner: Parameters<typeof routeContextOf>[2],
) {
  return planRoutes(career.guide, routeContextOf(career, saved, learner));
}
