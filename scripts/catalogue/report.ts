import { groupBy } from '@stepwell/domain/core/lists';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Catalogue } from './build';
import type { Skipped } from './sources/readSources';

/** What an import loaded and what it left out, for the operator. */
export function describeImport({ overview: { counts }, records }: Catalogue, skipped: Skipped[]): string {
  const byBasis = groupBy(
    records.qualification.values(),
    ({ familyId }) => records.family.get(familyId)?.basis,
  );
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
    ...(bases.length > 0 ? ['Where their skills come from:', ...bases.sort()] : []),
    skipped.length > 0 ? 'Skipped:' : 'Nothing was skipped.',
    ...skipped.map(
      ({ source, reason, count }) => `  ${source}: ${reason} (${count.toLocaleString('en-GB')})`,
    ),
  ].join('\n');
}
