import type { GoalLink } from '../catalogue/detail';
import { courseClaim, isCourseGoal, leadGoal } from '../courses/courseGoal';
import type { CourseListing } from '../courses/listing';
import type { SearchReply, SearchRequest, SearchResult, SearchTab } from './contract';
import type { Search } from './engine';
import { suitsLevel, takeLevel } from './text/levelPhrases';
import { fold, keyWords, wordSet } from './text/words';

/** "First aid course" asks for the same thing as "first aid". */
const WORDS_FOR_A_COURSE = wordSet('course courses training lessons learn refresher');

function readName(text: string) {
  const { level, rest } = takeLevel(fold(text));
  return { level, words: keyWords(rest).filter((word) => !WORDS_FOR_A_COURSE.has(word)) };
}

/** The query is one of the course's names, in any order. Of several words, the last may be unfinished. */
export function namesCourse(
  query: string,
  { title, names, level }: Pick<CourseListing, 'title' | 'names' | 'level'>,
): boolean {
  const asked = readName(query);
  const last = asked.words.length - 1;
  if (last < 0 || (asked.level && !suitsLevel(level, asked.level))) return false;
  return [title, ...names]
    .map(readName)
    .filter((name) => (asked.level || !name.level) && name.words.length === asked.words.length)
    .some(({ words }) =>
      words.every((word) =>
        asked.words.some(
          (typed, place) => word === typed || (place > 0 && place === last && word.startsWith(typed)),
        ),
      ),
    );
}

function resultFor({ goalRef, title, kind, level, sector, courseSlug }: GoalLink): SearchResult {
  const unknown = { guidedHours: null, awardingBodyCount: 0 };
  return {
    id: goalRef,
    title,
    officialTitle: title,
    kind,
    level,
    sector,
    availability: 'open',
    courseReady: true,
    courseSlug,
    ...unknown,
  };
}

/** `found` holds the catalogue's results from the first on. */
function pageLedBy(goals: GoalLink[], found: SearchReply, { offset, limit }: SearchRequest): SearchReply {
  const foundAs = ({ title, kind, level }: GoalLink) =>
    found.results.find((result) => result.title === title && result.kind === kind && result.level === level);
  const first = goals.map((goal) => foundAs(goal) ?? resultFor(goal));
  const all = [...new Set([...first, ...(found.partial ? [] : found.results)])];
  const isAll = found.partial || found.nextOffset === null;
  const total = isAll ? all.length : found.total + goals.filter(isCourseGoal).length;
  const end = offset + limit;
  return {
    ...found,
    results: all.slice(offset, end),
    total,
    nextOffset: end < total ? end : null,
    partial: false,
    emptyBecause: null,
    elsewhere: null,
  };
}

/**
 * Joins the built-in courses to a search of any catalogue, however long ago it was imported: results say
 * which have a course today, and a course comes first under its everyday names.
 */
export function withCourses(search: Search, listings: CourseListing[], offered: GoalLink[]): Search {
  function withClaim(result: SearchResult, tab: SearchTab): SearchResult {
    if (tab === 'skills') return result;
    const goal =
      tab === 'jobs'
        ? { ...result, goalType: 'job' as const, goalRef: result.id, title: result.officialTitle }
        : { ...result, goalType: 'qualification' as const, goalRef: result.id };
    return { ...result, ...courseClaim(listings, goal) };
  }

  const claimed: Search = async (request) => {
    const { results, elsewhere, ...reply } = await search(request);
    return {
      ...reply,
      results: results.map((result) => withClaim(result, request.tab)),
      elsewhere: elsewhere && { ...elsewhere, result: withClaim(elsewhere.result, elsewhere.tab) },
    };
  };

  return async (request) => {
    const { tab, query, level, sector, offset, limit } = request;
    const named = (words: string) =>
      listings
        .filter(
          (course) => (!level || suitsLevel(course.level, level)) && (!sector || course.sector === sector),
        )
        .filter((course) => tab === 'qualifications' && namesCourse(words, course))
        .map((course) => leadGoal(course, offered));

    const reply = await claimed(request);
    const asTyped = named(query);
    const goals = asTyped.length === 0 && reply.correctedQuery ? named(reply.correctedQuery) : asTyped;
    if (goals.length === 0) return reply;
    const found = offset === 0 ? reply : await claimed({ ...request, offset: 0, limit: offset + limit });
    // A name that the catalogue took for a misspelling was right, so what it found instead was not asked for.
    const wasMisread = asTyped.length > 0 && found.correctedQuery !== null;
    return pageLedBy(goals, wasMisread ? { ...found, partial: true, correctedQuery: null } : found, request);
  };
}
