import { groupBy } from '@stepwell/domain/core/lists';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Fault } from '../content/contentFolder';
import type { Catalogue } from './build';
import type { Skipped } from './sources/readSources';

interface LeftOut {
  skipped: Skipped[];
  /** The sources that the folder lacks. */
  absent: string[];
}

/** What an import loaded and what it left out, for the operator. */
export function describeImport(
  { overview: { counts }, records }: Pick<Catalogue, 'overview' | 'records'>,
  { skipped, absent }: LeftOut,
  outOfDate: Fault[] = [],
): string {
  const open = [...records.qualification.values()].filter(({ availability }) => availability === 'open');
  const byBasis = groupBy(open, ({ familyId }) => records.family.get(familyId)?.basis);
  const jobsWith = (figure: 'pay' | 'demand') =>
    countOf([...records.job.values()].filter((job) => job[figure]).length, 'occupation');
  const bases = [...byBasis].map(
    ([basis, members]) => `  ${basis}: ${countOf(members.length, 'qualification')}`,
  );
  const loaded = [
    `${countOf(counts.qualifications, 'qualification')} (${countOf(records.family.size, 'family', 'families')})`,
    `${countOf(counts.jobs, 'job title')} (${countOf(records.job.size, 'occupation')})`,
    countOf(counts.skills, 'skill'),
  ];
  return [
    `Loaded ${listOf(loaded)}.`,
    ...(bases.length > 0
      ? [`Where the skills of ${countOf(open.length, 'open qualification')} come from:`, ...bases.sort()]
      : []),
    `There is pay for ${jobsWith('pay')}, and demand for ${jobsWith('demand')}.`,
    ...(absent.length > 0
      ? [`Not in the folder: ${listOf(absent)}. docs/catalogue.md says what each adds.`]
      : []),
    ...(outOfDate.length > 0
      ? ['Career guides that name something withdrawn, or differ from these files:']
      : []),
    ...outOfDate.map(({ file, field, message }) => `  ${file}, ${field}: ${message}`),
    skipped.length > 0 ? 'Skipped:' : 'Nothing was skipped.',
    ...skipped.map(
      ({ source, reason, count }) => `  ${source}: ${reason} (${count.toLocaleString('en-GB')})`,
    ),
  ].join('\n');
}
