import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '@stepwell/domain/core/lists';
import type { Skill, Skip } from '../model';
import { readTable } from '../reading/table';
import { broadestGroup } from '../skills/grouping';
import { topicAsSkill } from '../skills/topicName';
import { inBritishEnglish } from '../text/britishEnglish';
import { headline } from '../text/headline';
import { capitalised, idFromText, tidy } from '../text/tidy';

export const CONCEPT_COLUMNS = {
  uri: 'conceptUri',
  label: 'preferredLabel',
  otherLabels: 'altLabels',
  description: 'description',
};

/** ESCO's own download ends each name with "_en.csv". Some copies leave the language out. */
export function escoFile(folder: string, name: string): string {
  const [own, plain] = [join(folder, `${name}_en.csv`), join(folder, `${name}.csv`)];
  return existsSync(own) || !existsSync(plain) ? own : plain;
}

export const escoText = (text: string) => inBritishEnglish(tidy(text));

const HEADING_LENGTH = 60;
const CLASSIFIERS_WORDS =
  / (not elsewhere classified|not further defined|and competences|\(.*\))|^inter-disciplinary programmes and qualifications involving /g;

/** Gives the groups above a skill, narrowest first, without the root that every skill shares. */
function readHierarchy(folder: string): (uri: string) => string[] {
  const groups = readTable(escoFile(folder, 'skillGroups'), {
    uri: 'conceptUri',
    label: 'preferredLabel',
  });
  const headings = new Map(
    groups.map(({ uri, label }) => [
      uri,
      headline(escoText(label).replace(CLASSIFIERS_WORDS, ''), HEADING_LENGTH),
    ]),
  );
  const relations = readTable(escoFile(folder, 'broaderRelationsSkillPillar'), {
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
  for (const row of readTable(escoFile(folder, 'skills'), { ...CONCEPT_COLUMNS, type: 'skillType' })) {
    if (!row.uri || !row.label) {
      skip('a skill has no address or name');
      continue;
    }
    const isKnowledge = row.type.toLowerCase() === 'knowledge';
    const [narrowest = broadestGroup(isKnowledge), ...broader] = groupsAbove(row.uri);
    const label = escoText(row.label);
    byUri.set(row.uri, {
      id: idFromText('es', row.uri),
      name: capitalised(isKnowledge ? topicAsSkill(label) : label.replace(/^practice\b/, 'practise')),
      description: escoText(row.description),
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
