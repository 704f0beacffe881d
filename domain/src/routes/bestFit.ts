import { levelHeld } from './ladder';
import type { Route, RouteContext } from './route';

/** In months: what each place down the guide's list adds, and what each month without pay adds. */
const LESS_USUAL = 3;
const UNPAID = 0.5;
const UNPAID_WHEN_PAY_IS_NEEDED = 5;

const isUnfunded = ({ milestones }: Route) => milestones.some(({ unfunded, doneBy }) => unfunded && !doneBy);

/** `routes` come in the guide's order. One that is hard to get on to never beats one that is not. */
export function bestFirst(routes: Route[], { start }: RouteContext): Route[] {
  const unpaid = start.needsToEarn ? UNPAID_WHEN_PAY_IS_NEEDED : UNPAID;
  return routes
    .map((route, place) => ({
      route,
      obstacle: isUnfunded(route) ? 2 : Number(route.uncommon),
      effort: route.months + route.unpaidMonths * unpaid + place * LESS_USUAL,
    }))
    .sort((a, b) => a.obstacle - b.obstacle || a.effort - b.effort)
    .map(({ route }) => route);
}

export function reasonFor(best: Route, others: Route[], context: RouteContext): string {
  if (others.length === 0) return 'This is the usual way in.';
  const quickest = others.every(({ months }) => months > best.months);
  if (context.start.needsToEarn) {
    if (best.earning === 'paid') return 'You need to earn, and this way is paid.';
    if (best.earning === 'spare') return 'You need to earn, and this way fits around a job.';
    if (others.every(({ unpaidMonths }) => unpaidMonths > best.unpaidMonths)) {
      return 'You need to earn, and this way has the least time without pay.';
    }
  }
  if (best.entry.level === 6 && levelHeld(context) >= 6) {
    return quickest ? 'Your degree makes this the quickest way.' : 'This way builds on your degree.';
  }
  if (quickest) return 'This is the quickest way from where you are.';
  return best.earning === 'paid' ? 'You are paid while you learn.' : 'Many people get in this way.';
}
