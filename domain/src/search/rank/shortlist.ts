import type { Level } from '../../catalogue/levels';
import { withoutSetting } from '../../catalogue/searchEntry';
import type { SearchReply, SearchRequest } from '../contract';
import type { Row } from '../index/shapes';
import { suitsLevel } from '../text/levelPhrases';
import { isChanceTitle, type Hit } from './scoreRows';

const BONUS = { namedLevel: 0.5, eitherLevel: 0.45, namedJobLevel: 0.1, wholeTitle: 0.5 };
/** The same words again at the same level tell the learner little, so other titles come between. */
const REPEATED_TITLE = 0.14;
/** A main title that scores this, apart from its standing, says all that the query does and no more. */
const NICKNAME_SCORE = 1.48;
const VARIED_RESULTS = 100;
/** Titles that fit this much worse than the first are left out. */
const WIDEST_FIT_GAP = 0.42;

/** Whether a title is the query, letter for letter. */
export function wholeTitleTest(query: string): (title: string) => boolean {
  const typed = query.trim().replace(/\s+/g, ' ').toLowerCase();
  return (title) => title.length === typed.length && title.toLowerCase() === typed;
}

function restatesMainTitle({ row, score, reading }: Hit): boolean {
  if (row.kind !== 'Job' || row.mainTitle || row.about || score - row.standing <= NICKNAME_SCORE)
    return false;
  return (reading?.terms.filter(({ optional }) => !optional).length ?? 0) <= row.words.length;
}

/** Gathers hits, keeping the best row of each result that the filters allow. */
export function makeShortlist(request: SearchRequest, namedLevel: Level | null) {
  const { tab, level, sector, includeWithdrawn, includeEndPoint } = request;
  const shown = {
    open: true,
    withdrawn: includeWithdrawn,
    notYet: includeWithdrawn,
    endPoint: includeEndPoint,
  };
  const isWholeTitle = wholeTitleTest(request.query);
  const hasMeanings = tab === 'jobs' && request.query.trim().includes(' ');
  const kept = new Map<number, Hit>();
  const byMainTitle = new Map<number, Hit>();
  let best: Hit | null = null;
  let bestOnOffer = 0;
  let emptyBecause: SearchReply['emptyBecause'] = 'noMatch';

  /** Every meaning of "nursery worker" is offered. A single word such as "driver" has too many. */
  const isOneMeaning = ({ title }: Row) => hasMeanings && isWholeTitle(withoutSetting(title));

  const passesFilters = (row: Row) =>
    (sector === null || row.sector === sector) &&
    (level === null || tab === 'skills' || suitsLevel(row.level, level));

  function levelBonus(row: Row): number {
    if (namedLevel === null || !suitsLevel(row.level, namedLevel)) return 0;
    if (tab === 'jobs') return BONUS.namedJobLevel;
    return row.level === namedLevel ? BONUS.namedLevel : BONUS.eitherLevel;
  }

  /** A result that is found both ways takes the better score, and is shown under the name that matched. */
  function keep(hit: Hit): void {
    if (restatesMainTitle(hit)) byMainTitle.set(hit.row.result, hit);
    const before = kept.get(hit.row.result);
    if (before && before.score >= hit.score) return;
    const keepsName = before && hit.row.about && !before.row.about && !isChanceTitle(before);
    kept.set(hit.row.result, keepsName ? { ...before, score: hit.score } : hit);
  }

  function add(hit: Hit): void {
    const { row } = hit;
    if (!best || hit.score > best.score) best = hit;
    if (row.family && !shown[row.family.availability]) {
      if (emptyBecause === 'noMatch') emptyBecause = 'hidden';
      return;
    }
    bestOnOffer = Math.max(bestOnOffer, hit.score);
    if (passesFilters(row)) {
      const whole =
        row.family?.members.some((member) => isWholeTitle(member.officialTitle)) ??
        (isWholeTitle(row.title) || isOneMeaning(row));
      const bonus = levelBonus(row) + (whole ? BONUS.wholeTitle : 0);
      keep(bonus > 0 ? { ...hit, score: hit.score + bonus } : hit);
    } else emptyBecause = 'filters';
  }

  /** "Sparky" and "Dentistry" are only other ways to say the main title, so that is shown. */
  function withProperTitle(hit: Hit): Hit {
    const main = byMainTitle.get(hit.row.result);
    return main && main.fit < hit.fit ? { ...hit, row: main.row } : hit;
  }

  function ranked(): Hit[] {
    const byScore = (a: Hit, b: Hit) => b.score - a.score || a.row.result - b.row.result;
    const sorted = [...kept.values()].sort(byScore);
    const leastFit = (sorted[0]?.fit ?? 0) - WIDEST_FIT_GAP;
    const hits = sorted.filter(({ fit, row }) => row.about || fit >= leastFit);
    return withRepeatsLowered(hits.slice(0, VARIED_RESULTS).map(withProperTitle))
      .sort(byScore)
      .concat(hits.slice(VARIED_RESULTS));
  }

  return {
    add,
    ranked,
    /** Whatever the filters: they choose among results, and never change how the query is understood. */
    best: () => best,
    /** The best score but for the hidden kinds, so that a withdrawn title does not end the search. */
    bestOnOffer: () => bestOnOffer,
    emptyBecause: () => (kept.size > 0 ? null : emptyBecause),
  };
}
export type Shortlist = ReturnType<typeof makeShortlist>;

function withRepeatsLowered(hits: Hit[]): Hit[] {
  const seen = new Map<string | number, number>();
  return hits.map((hit) => {
    const title = hit.likeness ?? `${hit.row.level} ${hit.row.words.join()}`;
    const repeats = seen.get(title) ?? 0;
    seen.set(title, repeats + 1);
    return repeats === 0 ? hit : { ...hit, score: hit.score - REPEATED_TITLE * Math.sqrt(repeats) };
  });
}
