import type { Level } from '@stepwell/domain/catalogue/levels';
import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import { commonest } from '../collections';
import type { Qualification } from '../model';
import { idFromText } from '../text/tidy';
import { parseTitle, type ParsedTitle } from './title';

/** Qualifications with the same subject, level and size. */
export interface Family extends ParsedTitle {
  id: string;
  /** Empty where the source gives none. */
  description: string;
  level: Level;
  sector: Sector;
  typicalHours: number | null;
  /** Those open to learners come first. */
  members: NonEmpty<Qualification>;
}

export const isOpen = ({ members }: Family) => members[0].availability === 'open';
/** A place on the funding list shows that it ended only lately. */
export const isStillStudied = ({ members }: Family) =>
  members.some(({ noLongerAwarded, funding }) => !noLongerAwarded || funding.length > 0);

const TYPICAL_HOURS: Record<string, number> = {
  GCSE: 120,
  'AS level': 180,
  'A level': 360,
  'Functional Skills': 55,
};
const UNUSUAL_SIZE = /short course|double|combined science/i;

/** The register knows a qualification's status and hours, and the funding list knows its offers. */
function mergeListings(listings: NonEmpty<Qualification>): Qualification {
  return { ...listings[0], funding: listings.find(({ funding }) => funding.length > 0)?.funding ?? [] };
}

/** AQA is the largest school exam board. Any other body is as well known as its list is long. */
function openAndBestKnownFirst(qualifications: Qualification[]): Qualification[] {
  const byBody = groupBy(qualifications, ({ awardingBody }) => awardingBody);
  const renown = ({ officialTitle, awardingBody }: Qualification) =>
    officialTitle.startsWith('AQA ') ? qualifications.length : (byBody.get(awardingBody)?.length ?? 0);
  return qualifications.toSorted(
    (a, b) =>
      Number(b.availability === 'open') - Number(a.availability === 'open') ||
      Number(!!b.stated) - Number(!!a.stated) ||
      renown(b) - renown(a) ||
      (a.goalRef < b.goalRef ? 1 : -1),
  );
}

export function groupIntoFamilies(listed: Qualification[]): Family[] {
  const qualifications = [...groupBy(listed, ({ goalRef }) => goalRef).values()].map(mergeListings);
  const named = openAndBestKnownFirst(qualifications).map((member) => ({
    member,
    ...parseTitle(member.officialTitle, member.type),
  }));
  const families = groupBy(named, ({ member, kind, title }) =>
    idFromText('fam', `${member.level} ${kind} ${title}`),
  );

  return [...families].map(([id, [{ member: first, ...name }, ...others]]) => {
    const members: NonEmpty<Qualification> = [first, ...others.map(({ member }) => member)];
    return {
      id,
      ...name,
      description: first.stated?.description ?? '',
      level: first.level,
      sector: commonest(members.map(({ sector }) => sector)) ?? first.sector,
      typicalHours: UNUSUAL_SIZE.test(name.title) ? null : (TYPICAL_HOURS[name.kind] ?? null),
      members,
    };
  });
}
