import { join } from 'node:path';
import { groupBy } from '@stepwell/domain/core/lists';
import type { Skill, Skip } from '../model';
import { readTable } from '../reading/table';
import { broadestGroup } from '../skills/grouping';
import { headline } from '../text/headline';
import { capitalised, idFromText, tidy } from '../text/tidy';

export const CONCEPT_COLUMNS = {
  uri: 'conceptUri',
  label: 'preferredLabel',
  otherLabels: 'altLabels',
  description: 'description',
};

const HEADING_LENGTH = 60;
const CLASSIFIERS_WORDS =
  / (not elsewhere classified|not further defined|and competences|\(.*\))|^inter-disciplinary programmes and qualifications involving /g;

/** Gives the groups above a skill, narrowest first, without the root that every skill shares. */
function readHierarchy(folder: string): (uri: string) => string[] {
  const groups = readTable(join(folder, 'skillGroups_en.csv'), {
    uri: 'conceptUri',
    label: 'preferredLabel',
  });
  const headings = new Map(
    groups.map(({ uri, label }) => [uri, headline(label.replace(CLASSIFIERS_WORDS, ''), HEADING_LENGTH)]),
  );
  const relations = readTable(join(folder, 'broaderRelationsSkillPillar.csv'), {
    uri: 'conceptUri',
    broader: 'broaderUri',
  });
  const parents = groupBy(relations, ({ uri }) => uri);
  const parentOf = (uri: string) => {
    const all = parents.get(uri);
    return (all?.find(({ broader }) => headings.has(broader)) ?? all?.[0])?.broader;
  };

  return (uri) => {
    const ancestors = new Set<string>();
    for (let above = parentOf(uri); above && !ancestors.has(above); above = parentOf(above))
      ancestors.add(above);
    return [...ancestors].flatMap((ancestor) => headings.get(ancestor) ?? []).slice(0, -1);
  };
}

export function readEscoSkills(folder: string, skip: Skip): Map<string, Skill> {
  const groupsAbove = readHierarchy(folder);
  const byUri = new Map<string, Skill>();
  for (const row of readTable(join(folder, 'skills_en.csv'), { ...CONCEPT_COLUMNS, type: 'skillType' })) {
    if (!row.uri || !row.label) {
      skip('a skill has no address or name');
      continue;
    }
    const isKnowledge = row.type.toLowerCase() === 'knowledge';
    const [narrowest = broadestGroup(isKnowledge), ...broader] = groupsAbove(row.uri);
    byUri.set(row.uri, {
      id: idFromText('es', row.uri),
      name: capitalised(tidy(row.label)),
      description: tidy(row.description),
      otherNames: row.otherLabels
        .split('\n')
        .map(tidy)
        .filter((name) => name && name !== row.label),
      groups: [narrowest, ...broader, broadestGroup(isKnowledge)],
      source: 'esco',
      isKnowledge,
      curriculumLessons: [],
    });
  }
  return byUri;
}
