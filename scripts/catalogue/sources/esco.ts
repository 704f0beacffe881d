import { append } from '@stepwell/domain/core/lists';
import { parseIsco, sectorOfIsco } from '../jobs/isco';
import { cleanJobTitles } from '../jobs/titles';
import type { Occupation, Skill, SourceReader } from '../model';
import { dateReader, latest } from '../reading/dates';
import { readTable } from '../reading/table';
import { arrangeSkills } from '../skills/grouping';
import { capitalised, idFromText } from '../text/tidy';
import { CONCEPT_COLUMNS, escoFile, escoText, readEscoSkills } from './escoSkills';

const RELATION_COLUMNS = { occupation: 'occupationUri', type: 'relationType', skill: 'skillUri' };

export const readEsco: SourceReader = (folder, skip) => {
  const skills = readEscoSkills(folder, skip);
  const essential = new Map<string, Skill[]>();
  const optional = new Map<string, Skill[]>();
  for (const row of readTable(escoFile(folder, 'occupationSkillRelations'), RELATION_COLUMNS)) {
    const skill = skills.get(row.skill);
    if (skill) append(row.type.toLowerCase() === 'essential' ? essential : optional, row.occupation, skill);
    else skip('a link names a skill that is not listed');
  }

  const file = escoFile(folder, 'occupations');
  const rows = readTable(file, { ...CONCEPT_COLUMNS, isco: 'iscoGroup', modified: 'modifiedDate' });
  const occupations = rows.flatMap((row): Occupation[] => {
    const isco = parseIsco(row.isco);
    const needed = essential.get(row.uri);
    if (!isco || !row.label || !needed) {
      skip('an occupation has no name, ISCO code or essential skills');
      return [];
    }
    const title = capitalised(escoText(row.label));
    return [
      {
        id: idFromText('esco', row.uri),
        title,
        otherTitles: cleanJobTitles(row.otherLabels.split('\n').map(escoText), skip),
        keywords: [],
        description: escoText(row.description),
        tasks: [],
        entryRoutes: [],
        sector: sectorOfIsco(isco),
        level: null,
        isco,
        source: 'esco',
        basis: 'occupation',
        basisSources: [title],
        skills: arrangeSkills(needed, optional.get(row.uri)),
      },
    ];
  });

  const readDate = dateReader(
    file,
    rows.map((row) => row.modified),
  );
  const credit = {
    name: 'ESCO classification of occupations and skills',
    publisher: 'European Commission',
    terms: 'Free to reuse with the source named',
    dated: latest(rows.map((row) => readDate(row.modified, row.rowNumber))),
  };
  return { occupations, skills: [...skills.values()], credits: [credit] };
};
