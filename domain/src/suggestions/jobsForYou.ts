import { INTERESTS } from '../careers/vocabulary';
import { correlation, mean, sumBy } from '../core/numbers';
import { listOf } from '../core/wording';
import { ACTIVITIES, ACTIVITY_IDS, type ActivityId, type Interest } from './activities';
import type { ListedJob, Suggestion } from './jobList';
import { coverageAmong, interestsIn, remoteness, variedOrder } from './likeness';
import { interestsOf, likingFor, type Likes, type Opinion } from './likes';

export const INTEREST_WORDS: Record<Interest, string> = {
  making: 'Making and fixing things',
  solving: 'Solving problems',
  creating: 'Creating new things',
  helping: 'Helping people',
  leading: 'Leading and persuading',
  sorting: 'Keeping things in order',
};

export interface JobFilters {
  earning: boolean;
  withinMonths: number | null;
  conditions: ListedJob['conditions'];
}

export const NO_FILTERS: JobFilters = { earning: false, withinMonths: null, conditions: [] };

const WEIGHTS = {
  interests: 0.6,
  liked: 1,
  disliked: 0.6,
  saved: 0.9,
  notForMe: 1.1,
  remoteness: 0.35,
  inDemand: 0.05,
};
const SAME_FIELD_STEP = 0.12;
/** The least likeness at which a reason calls two jobs similar. */
const SIMILAR = 0.4;

/** From 0 to 1. A guide lists its most important skills first. */
function involvement(job: ListedJob, id: ActivityId): number {
  const { skills } = ACTIVITIES[id];
  return Math.min(
    1,
    sumBy(job.skills, (skill, place) => (skills.includes(skill) ? 2 / (place + 4) : 0)),
  );
}

function reasonFor(job: ListedJob, liked: ActivityId[], similar: ListedJob | undefined, interests: number[]) {
  if (liked.length > 0) return `You liked ${listOf(liked.slice(0, 2).map((id) => ACTIVITIES[id].liked))}.`;
  if (similar) return `It is like a job that you saved: ${similar.title}.`;
  const main = INTERESTS.reduce((best, each) => (job.interests[each] > job.interests[best] ? each : best));
  const words = INTEREST_WORDS[main].toLowerCase();
  return (interests[INTERESTS.indexOf(main)] ?? 0) > 0.5 ? `You enjoy ${words}.` : job.about;
}

/** Every job that passes the filters, the best first. It is given no profile, so support needs cannot steer it. */
export function jobsForYou(jobs: readonly ListedJob[], likes: Likes, filters = NO_FILTERS): Suggestion[] {
  const interests = interestsOf(likes);
  const usualDislike = Math.min(0, mean(ACTIVITY_IDS.map((id) => likingFor(id, likes))));
  const coverage = coverageAmong(jobs);
  const judged = (opinion: Opinion) =>
    jobs
      .filter(({ id }) => likes.jobs[id] === opinion)
      .map((other) => ({ other, skills: new Set(other.skills) }));
  const [saved, refused] = [judged('saved'), judged('notForMe')];
  const closest = (job: ListedJob, others: typeof saved) =>
    others
      .filter(({ other }) => other !== job)
      .map(({ other, skills }) => ({
        other,
        likeness: Math.min(1, coverage(job, skills) + (other.field === job.field ? 0.3 : 0)),
      }))
      .sort((a, b) => b.likeness - a.likeness)[0] ?? { other: undefined, likeness: 0 };

  const scored = jobs.flatMap((job) => {
    const distance = filters.earning ? job.earningDistance : job.distance;
    if (!distance || distance.months > (filters.withinMonths ?? Infinity)) return [];
    if (!filters.conditions.every((condition) => job.conditions.includes(condition))) return [];

    const involved = ACTIVITY_IDS.map((id) => ({ id, pull: likingFor(id, likes) * involvement(job, id) }));
    const liked = involved.filter(({ pull }) => pull > 0).sort((a, b) => b.pull - a.pull);
    // Work that no card shows is taken to be as unwelcome as the average card, so that it gains nothing by that.
    const unasked = Math.max(0, 1 - sumBy(ACTIVITY_IDS, (id) => involvement(job, id)));
    const disliked = sumBy(involved, ({ pull }) => Math.min(0, pull)) + unasked * usualDislike;
    const likeSaved = closest(job, saved);
    const score =
      WEIGHTS.interests * correlation(interests, interestsIn(job)) +
      WEIGHTS.liked * sumBy(liked, ({ pull }, place) => pull / (place + 1)) +
      WEIGHTS.disliked * Math.max(-1, disliked) +
      WEIGHTS.saved * likeSaved.likeness -
      WEIGHTS.notForMe * closest(job, refused).likeness -
      WEIGHTS.remoteness * remoteness(distance) +
      WEIGHTS.inDemand * Number(job.inDemand);
    const similar = likeSaved.likeness >= SIMILAR ? likeSaved.other : undefined;
    return {
      job,
      distance,
      score,
      reason: reasonFor(
        job,
        liked.map(({ id }) => id),
        similar,
        interests,
      ),
    };
  });
  return variedOrder(scored, SAME_FIELD_STEP);
}

/** Leaves out what is not for the learner. Jobs that they have already read keep their places, so that nothing jumps. */
export function inReadingOrder(
  ranked: readonly Suggestion[],
  { jobs }: Likes,
  read: readonly string[],
): Suggestion[] {
  return [
    ...read.flatMap((id) => ranked.find(({ job }) => job.id === id) ?? []),
    ...ranked.filter(({ job }) => !read.includes(job.id) && jobs[job.id] !== 'notForMe'),
  ];
}
