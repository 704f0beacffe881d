import { occupationIdOf } from '@stepwell/domain/catalogue/goalRef';
import { findOutsideRegister, type OutsideRegister } from '@stepwell/domain/catalogue/outsideRegister';
import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import {
  searchCatalogue,
  type SearchRequest,
  type SearchResult,
  type SearchTab,
} from '@stepwell/domain/search/contract';
import { searchInMemory } from '@stepwell/domain/search/engine';
import { z } from 'zod';
import { goalAnswer } from './goalAnswers';
import type { LinkedGoals } from './linkGoals';
import { ownSyllabus } from './qualifications/syllabus';
import { searchEntries } from './searchEntries';

interface Answer {
  titles: string[];
  skills: string[];
  ms: number;
  goal?: ReturnType<typeof goalAnswer>;
  outsideRegister?: OutsideRegister;
  error?: string;
}

const lineSchema = z.object({ query: z.string(), tab: z.string() });

/** The request on a line, or what is wrong with the line. */
function readLine(line: string): SearchRequest | string {
  try {
    return searchCatalogue.input.parse({ ...lineSchema.parse(JSON.parse(line)), limit: 10 });
  } catch (error) {
    return error instanceof z.ZodError ? z.prettifyError(error) : 'This line is not JSON.';
  }
}

function skillsOf({ jobs, families, curricula, withMatches }: LinkedGoals, tab: SearchTab, id: string) {
  if (tab === 'jobs') return jobs.find((job) => job.id === occupationIdOf(id))?.skills;
  for (const family of families) {
    const member = family.members.find(({ goalRef }) => goalRef === id);
    if (member) return (ownSyllabus(curricula, family, member) ?? withMatches(family)).skills;
  }
  return undefined;
}

/** Official titles, except that a job gives the title that the learner sees. */
export function judgedTitles(tab: SearchTab, results: SearchResult[]): string[] {
  return results.map(({ title, officialTitle }) => (tab === 'jobs' ? title : officialTitle));
}

/** A bad line gets an empty answer with an `error`, so that answers stay in step with their lines. */
export async function makeAnswerer(goals: LinkedGoals): Promise<(line: string) => Promise<Answer>> {
  const search = await searchInMemory(buildSearchIndex(searchEntries(goals)));
  return async (line) => {
    const request = readLine(line);
    if (typeof request === 'string') return { titles: [], skills: [], ms: 0, error: request };
    const started = performance.now();
    const { results } = await search(request);
    const ms = Number((performance.now() - started).toFixed(2));
    const skills = results[0] && skillsOf(goals, request.tab, results[0].id);
    return {
      titles: judgedTitles(request.tab, results),
      skills: skills?.map(({ name }) => name) ?? [],
      ms,
      goal: results[0] && goalAnswer(goals, request.tab, results[0]),
      outsideRegister: findOutsideRegister(request.query) ?? undefined,
    };
  };
}
