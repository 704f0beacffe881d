import { jobTitleRef } from '../../catalogue/goalRef';
import type { SearchResult } from '../contract';
import type { Member } from '../index/shapes';
import type { Correction } from '../query/readings';
import type { Term } from '../query/terms';
import type { Hit } from './scoreRows';
import { wholeTitleTest } from './shortlist';

const bestMatch = ({ matches }: Term, words: number[]) => matches.find(({ word }) => words.includes(word.id));

/** The member whose own title answers most of the query. The catalogue's order settles a tie. */
function bestMember(members: Member[], terms: Term[], query: string): Member | undefined {
  const isWholeTitle = wholeTitleTest(query);
  const fits = members.map(({ words, officialTitle }) =>
    terms.reduce(
      (fit, term) => fit + (bestMatch(term, words)?.quality ?? 0),
      isWholeTitle(officialTitle) ? 1 : 0,
    ),
  );
  return members[fits.indexOf(Math.max(...fits))];
}

export function resultOf({ row, reading }: Hit, query: string): SearchResult {
  const { title, mainTitle, kind, level, sector, courseReady, family } = row;
  const member = family && bestMember(family.members, reading?.terms ?? [], query);
  return {
    id: member?.id ?? (mainTitle === undefined ? row.id : jobTitleRef(row.id, title)),
    title,
    officialTitle: member?.officialTitle ?? mainTitle ?? title,
    kind,
    level,
    sector,
    guidedHours: member?.guidedHours ?? null,
    awardingBodyCount: family?.bodies ?? 0,
    availability: family?.availability ?? 'open',
    courseReady,
  };
}

/** The spellings that were changed to reach a hit. */
export function correctionsFor({ row, reading }: Hit): Correction[] {
  if (!reading) return [];
  const words = [...row.words, ...row.context];
  const respelt = reading.terms.flatMap((term): Correction[] => {
    const guess = (bestMatch(term, words) ?? term.matches[0])?.guess;
    return guess?.corrected ? [[term.text, guess.text]] : [];
  });
  return [...reading.corrections, ...respelt];
}
