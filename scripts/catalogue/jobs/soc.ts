import { append } from '@stepwell/domain/core/lists';
import { commonest, highest } from '../collections';
import { makeOccupationMatcher } from '../matching/occupationMatcher';
import { usualLevel } from '../matching/subject';
import { weighted } from '../matching/termIndex';
import type { Occupation } from '../model';
import { textKey } from '../text/tidy';

const CLEAR_MAJORITY = 0.6;
const LEAST_LIKENESS = 0.35;
const MOST_LEVELS_APART = 1.5;

/** The longest start, of two digits or more, that most of the codes share. */
function agreedStart(codes: string[]): string | undefined {
  for (const length of [4, 3, 2]) {
    const starts = codes.map((code) => code.slice(0, length));
    const start = commonest(starts);
    if (starts.filter((other) => other === start).length >= CLEAR_MAJORITY * codes.length) return start;
  }
  return undefined;
}

const isSameKindOfWork = (job: Occupation, coded: Occupation) =>
  job.isco
    ? job.isco === coded.isco
    : job.sector === coded.sector && Math.abs(usualLevel(job) - usualLevel(coded)) <= MOST_LEVELS_APART;

/** Finds a job's SOC code, or its start, from where the ONS files its titles and its ISCO code. */
export function makeSocFinder(occupations: Occupation[]): (job: Occupation) => string | undefined {
  const byTitle = new Map<string, string[]>();
  const bySectorAndTitle = new Map<string, string[]>();
  const byIsco = new Map<string | null, string[]>();
  for (const { soc, isco, sector, title, otherTitles } of occupations) {
    if (!soc) continue;
    for (const each of [title, ...otherTitles]) {
      append(byTitle, textKey(each), soc);
      append(bySectorAndTitle, textKey(`${sector} ${each}`), soc);
      append(byIsco, isco, soc);
    }
  }
  const codesOf = (title: string) => byTitle.get(textKey(title)) ?? [];
  const codesInSector = ({ sector }: Occupation, titles: string[]) =>
    titles.flatMap((title) => bySectorAndTitle.get(textKey(`${sector} ${title}`)) ?? []);
  const matcher = makeOccupationMatcher(occupations.filter(({ soc }) => soc));

  function ofLikeTitle(job: Occupation): string | undefined {
    const alike = matcher
      .about(weighted([job.title, 1]))
      .filter(({ item, score }) => score >= LEAST_LIKENESS && isSameKindOfWork(job, item));
    return highest(alike, ({ score }) => score)?.item.soc;
  }

  return (job) => {
    const { soc, isco, title, otherTitles } = job;
    if (soc) return soc;
    // One other title can mean different work, so it needs a second to agree with it.
    const others = isco ? codesInSector(job, otherTitles) : otherTitles.flatMap(codesOf);
    const agreed = agreedStart(codesOf(title)) ?? agreedStart(others.length > 1 ? others : []);
    if (agreed?.length === 4) return agreed;
    // A standard has no code. "Junior estate agent" is an estate agent, so long as both are in one sector.
    const filed = isco
      ? agreedStart(byIsco.get(isco) ?? [])
      : codesInSector(job, [title.replace(/^\S+ /, ''), ...otherTitles])[0];
    const start = agreed ?? filed;
    const like = ofLikeTitle(job);
    return like?.startsWith(start ?? '') ? like : start;
  };
}
