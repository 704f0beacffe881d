import { z } from 'zod';
import type { Career } from '../careers/published';
import { occupationIdOf } from '../catalogue/goalRef';
import type { LocalDate } from '../core/dates';
import { formatVersion, idSchema } from '../core/fields';
import { marksSchema } from './marks';
import { planRoutes } from './planRoutes';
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
export function routesFor(
  { guide, guides, framework, courses }: Career,
  { start, marks }: Pick<SavedRoute, 'start' | 'marks'>,
  { today, pastJobs = [] }: { today: LocalDate; pastJobs?: readonly string[] },
) {
  return planRoutes(guide, {
    framework,
    guides,
    courses: new Set(courses),
    start: start ?? startingPointSchema.parse({ statedOn: today }),
    marks,
    pastJobs: pastJobs.map(occupationIdOf),
    today,
  });
}
