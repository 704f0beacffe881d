import { feesLeft } from './cost';
import { levelHeld } from './ladder';
import type { Route, RouteContext } from './route';

/** In months: what each place down the guide's list adds, and what each month without pay adds. */
const LESS_USUAL = 6;
const UNPAID = 0.5;
const UNPAID_WHEN_PAY_IS_NEEDED = 5;
const POUNDS_WORTH_A_MONTH = 500;

const isUnfunded = ({ milestones }: Route) => milestones.some(({ unfunded, doneBy }) => unfunded && !doneBy);

const buildsOnDegree = ({ entry }: Route, context: RouteContext) =>
  entry.level === 6 && levelHeld(context) >= 6;

/** `routes` come in the guide's order. One that is hard to get on to never beats one that is not. */
export function bestFirst(routes: Route[], context: RouteContext): Route[] {
  const unpaid = context.start.needsToEarn ? UNPAID_WHEN_PAY_IS_NEEDED : UNPAID;
  return routes
    .map((route, place) => ({
      route,
      obstacle: isUnfunded(route) ? 2 : Number(route.uncommon),
      effort:
        route.months +
        route.unpaidMonths * unpaid +
        feesLeft(route.milestones) / POUNDS_WORTH_A_MONTH +
        // For a graduate, a way for graduates is the usual one.
        (buildsOnDegree(route, context) ? 0 : place * LESS_USUAL),
    }))
    .sort((a, b) => a.obstacle - b.obstacle || a.effort - b.effort)
    .map(({ route }) => route);
}

/** `routes` come in the guide's order. */
export function reasonFor(best: Route, routes: Route[], context: RouteContext): string {
  const others = routes.filter((route) => route !== best);
  if (others.length === 0) return 'This is the usual way in.';
  const quickest = others.every(({ months }) => months > best.months);
  if (context.start.needsToEarn) {
    if (best.earning === 'paid') return 'You need to earn, and this way is paid.';
    if (best.earning === 'spare') return 'You need to earn, and this way fits around a job.';
    if (others.every(({ unpaidMonths }) => unpaidMonths > best.unpaidMonths)) {
      return 'You need to earn, and this way has the least time without pay.';
    }
  }
  if (buildsOnDegree(best, context)) {
    return quickest ? 'Your degree makes this the quickest way.' : 'This way builds on your degree.';
  }
  if (quickest) return 'This is the quickest way from where you are.';
  if (best.earning === 'paid') return 'You are paid while you learn.';
  return best === routes[0]
    ? 'Many people get in this way.'
    : 'This way has the best balance of time and cost for you.';
}
