import { join } from 'node:path';
import type { Guide } from '@stepwell/domain/careers/guide';
import { uniqueBy } from '../catalogue/collections';
import type { Sources } from '../catalogue/model';
import { readTable } from '../catalogue/reading/table';
import { readSource, type SourceName } from '../catalogue/sources/readSources';
import type { Fault } from '../content/contentFolder';
import type { Careers } from './careers';
import { numbersNamed } from './namedQualifications';
import { guideFile, ownStepsOf } from './readGuide';

/** Nothing is compared with a source that is left out. */
interface Published extends Partial<Pick<Sources, 'qualifications' | 'pay' | 'demand' | 'standards'>> {
  socCodes?: Set<string>;
}
type Difference = [field: string, message: string];

export async function readPublished(folder: string): Promise<Required<Published>> {
  const read = (name: SourceName) => readSource(name, join(folder, name));
  const index = readTable(join(folder, 'ons-soc2020/coding-index.csv'), { soc: 'SOC_2020' });
  return {
    socCodes: new Set(index.map(({ soc }) => soc)),
    qualifications: (await read('ofqual')).qualifications ?? [],
    pay: (await read('ons-ashe')).pay ?? [],
    demand: (await read('occupations-in-demand')).demand ?? [],
    standards: (await read('skills-england')).standards ?? [],
  };
}

/** From the sources that an import has read. */
export function publishedIn(sources: Sources, absent: SourceName[]): Published {
  const has = (name: SourceName) => !absent.includes(name);
  return {
    ...(has('ofqual') && { qualifications: uniqueBy(sources.qualifications, ({ goalRef }) => goalRef) }),
    ...(has('ons-ashe') && { pay: sources.pay }),
    ...(has('occupations-in-demand') && { demand: sources.demand }),
    ...(has('skills-england') && { standards: sources.standards }),
  };
}

function labourMarket({ soc, pay, inDemand }: Guide, published: Published): Difference[] {
  if (published.socCodes?.has(soc) === false) return [['soc', `${soc} is not a SOC 2020 code.`]];
  const differences: Difference[] = [];
  const [nearest] = (published.pay ?? [])
    .filter((row) => soc.startsWith(row.soc))
    .sort((a, b) => b.soc.length - a.soc.length);
  // Ranges are not in the published files. A code's own median can be a group's, as a code can cover several jobs.
  const stated = typeof pay === 'number' ? `${pay}` : 'group' in pay && `{ group: ${pay.group} }`;
  const isOwn = nearest?.soc === soc && typeof pay === 'number';
  const actual = nearest && (isOwn ? `${nearest.median}` : `{ group: ${nearest.median} }`);
  if (published.pay && stated && stated !== actual)
    differences.push(['pay', `The published figure is ${actual ?? 'missing'}.`]);

  const wanted = published.demand?.some((row) => row.soc === soc && row.level !== 'notHigh');
  if (wanted === !inDemand) differences.push(['inDemand', `The published list makes this ${wanted}.`]);
  return differences;
}

function standards(guide: Guide, published: Published): Difference[] {
  return ownStepsOf(guide).flatMap(({ field, step }): Difference[] => {
    if (!step.standard || !published.standards) return [];
    const standard = published.standards.find(({ referenceNumber }) => referenceNumber === step.standard);
    if (!standard) return [[field, `${step.standard} is not approved for delivery.`]];
    const months = standard.typicalDuration || step.months;
    if (standard.level === String(step.level) && months === step.months) return [];
    return [[field, `${step.standard} is at level ${standard.level} and takes ${months} months.`]];
  });
}

/** Where guides and milestones differ from the publishers' files, or name something that is withdrawn. */
export function comparePublished({ guides, framework }: Careers, published: Published): Fault[] {
  const register = new Map(published.qualifications?.map((row) => [row.qualNumber, row]));
  const numbers = numbersNamed(guides, framework).flatMap(({ file, field, number, level }) => {
    const fault = (problem: string) => [{ file, field, message: `${number} ${problem}.` }];
    const row = register.get(number);
    if (!row) return published.qualifications ? fault('is not in the register') : [];
    if (row.availability !== 'open') return fault('is not open to learners');
    return level && !row.level.split('/').includes(String(level)) ? fault(`is at level ${row.level}`) : [];
  });
  const facts = guides.flatMap((guide) =>
    [...labourMarket(guide, published), ...standards(guide, published)].map(([field, message]) => ({
      file: guideFile(guide.id),
      field,
      message,
    })),
  );
  return [...numbers, ...facts];
}
