import { append } from '@stepwell/domain/core/lists';
import { commonest } from '../collections';
import type { Occupation } from '../model';
import { textKey } from '../text/tidy';

const CLEAR_MAJORITY = 0.6;

/** The longest start, of two digits or more, that most of the codes share. */
function agreedStart(codes: string[]): string | undefined {
  for (const length of [4, 3, 2]) {
    const starts = codes.map((code) => code.slice(0, length));
    const start = commonest(starts);
    if (starts.filter((other) => other === start).length >= CLEAR_MAJORITY * codes.length) return start;
  }
  return undefined;
}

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

  return ({ soc, isco, sector, title, otherTitles }) => {
    if (soc) return soc;
    // One other title can mean different work, so it needs a second to agree with it.
    const others = otherTitles.flatMap(codesOf);
    const agreed = agreedStart(codesOf(title)) ?? agreedStart(others.length > 1 ? others : []);
    if (agreed) return agreed;
    if (isco) return agreedStart(byIsco.get(isco) ?? []);
    // A standard has no code. "Junior estate agent" is an estate agent, so long as both are in one sector.
    return [title.replace(/^\S+ /, ''), ...otherTitles].flatMap(
      (each) => bySectorAndTitle.get(textKey(`${sector} ${each}`)) ?? [],
    )[0];
  };
}
