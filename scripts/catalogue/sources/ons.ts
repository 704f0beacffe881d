import { join } from 'node:path';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import { highest } from '../collections';
import { parseIsco, sectorOfIsco } from '../jobs/isco';
import { cleanJobTitles } from '../jobs/titles';
import type { Occupation, Skip, SourceReader } from '../model';
import { readTable } from '../reading/table';
import { overlap, termsOf } from '../text/terms';
import { capitalised, textKey, tidy } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { CATCH_ALL } from './socGroups';

const GROUP_COLUMNS = {
  code: 'SOC 2020 Unit Group',
  name: 'SOC 2020 Group Title',
  description: 'Group Description',
  entryRoutes: 'Typical Entry Routes And Associated Qualifications',
  tasks: 'Tasks',
  wellKnownTitles: 'Related Job Titles',
};
const INDEX_COLUMNS = {
  code: 'SOC_2020',
  subGroup: 'SOC_2020_ext',
  subGroupTitle: 'SOC2020_ext_SUG_title',
  isco: 'ISCO-08 code based on SOC2020',
  title: 'INDEXOCC_-_natural_word_order',
  indexedAs: 'INDEXOCC',
  speciality: 'ADD',
  industry: 'IND',
};

const filled = (text: string) => tidy(text.replace('<blank>', ''));
const bullets = (text: string) => text.split('~').map(filled).filter(Boolean);

const inEverydayWords = (description: string) =>
  filled(description)
    .replace(/^(job ?holders|workers) in this (unit )?group/i, 'People in this kind of work')
    .replace(/ in this unit group|,? not elsewhere classified[^.]*(\.e\.c)?/gi, '');

const withoutShorthand = (route: string) =>
  route
    .replace(/\/ ?S grades/g, '')
    .replace(/\/ ?H grades/g, ' or Highers')
    .replace(/\/ ?(?=SVQ)/g, ' or ');

function readUnitGroups(folder: string) {
  const rows = readTable(join(folder, 'descriptions.csv'), GROUP_COLUMNS);
  return new Map(
    rows.map((row) => [
      row.code,
      {
        soc: row.code,
        description: inEverydayWords(row.description),
        entryRoutes: bullets(row.entryRoutes).map(withoutShorthand),
        // The tasks of a catch-all group belong to many unrelated jobs.
        tasks: CATCH_ALL.test(row.name) ? [] : bullets(row.tasks).map(capitalised),
        wellKnownTitles: new Set(bullets(row.wellKnownTitles).map(textKey)),
      },
    ]),
  );
}

/** The natural word order loses capitals ("Esol tutor") that the indexed form keeps ("Tutor, ESOL"). */
function withAcronyms(title: string, indexedAs: string): string {
  const acronyms: string[] = indexedAs.match(/\b[A-Z]{2,}\b/g) ?? [];
  if (acronyms.length === 0) return title;
  return title.replace(/\w+/g, (word) => (acronyms.includes(word.toUpperCase()) ? word.toUpperCase() : word));
}

function readIndex(folder: string, skip: Skip) {
  const unitGroups = readUnitGroups(folder);
  const entries = readTable(join(folder, 'coding-index.csv'), INDEX_COLUMNS).flatMap((row) => {
    const unitGroup = unitGroups.get(row.code);
    const isco = parseIsco(row.isco);
    if (!unitGroup || !isco) {
      skip('a job title has no occupation code');
      return [];
    }
    // The index writes "nos" for "not otherwise specified".
    const setting = (filled(row.speciality) || filled(row.industry))
      .replace(/\bmfr\b/g, 'manufacturing')
      .replace(/^nos$/, '');
    const { subGroup, subGroupTitle } = row;
    const titles = cleanJobTitles([withAcronyms(row.title, row.indexedAs)], skip);
    return titles.map((title) => ({
      id: `soc-${textKey(subGroup)}-${isco}`,
      title,
      setting,
      subGroupTitle,
      isco,
      unitGroup,
    }));
  });

  // "Finisher" is many different jobs, so a title with several meanings keeps its setting.
  return [...groupBy(entries, ({ title }) => title).values()].flatMap((namesakes) => {
    const isAmbiguous = namesakes.some(({ id }) => id !== namesakes[0].id);
    return namesakes.map((entry) =>
      isAmbiguous && entry.setting ? { ...entry, title: `${entry.title} (${entry.setting})` } : entry,
    );
  });
}

function toOccupation(entries: NonEmpty<ReturnType<typeof readIndex>[number]>): Occupation {
  const [{ id, isco, subGroupTitle, unitGroup }] = entries;
  const { wellKnownTitles, ...about } = unitGroup;
  const groupName = subGroupTitle.replace(/\(excludes.*|n\.e\.c\./, '');
  const groupTerms = termsOf(groupName);
  const main = highest(entries, ({ title }) => {
    const isNamed = wellKnownTitles.has(textKey(title)) || textKey(groupName).includes(`${textKey(title)}s`);
    return (
      overlap(termsOf(title), groupTerms) +
      (isNamed ? 0.5 : 0) -
      (title.includes('(') ? 0.5 : 0) -
      title.length / 1000
    );
  });
  return {
    id,
    ...about,
    title: main.title,
    otherTitles: entries.filter((entry) => entry !== main).map(({ title }) => title),
    keywords: CATCH_ALL.test(subGroupTitle) ? [] : [groupName],
    sector: sectorOfIsco(isco),
    level: null,
    isco,
    source: 'ons',
    basis: 'none',
    basisSources: [],
    skills: [],
  };
}

export const readOns: SourceReader = (folder, skip) => ({
  occupations: [...groupBy(readIndex(folder, skip), ({ id }) => id).values()].map(toOccupation),
  credits: [
    openGovernmentCredit('Standard Occupational Classification 2020', 'Office for National Statistics', null),
  ],
});
