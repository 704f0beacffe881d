import type { Skill } from '../model';
import { headline } from '../text/headline';
import { capitalised, idFromText, tidy } from '../text/tidy';
import { broadestGroup } from './grouping';
import { topicAsSkill } from './topicName';

const NAME_LENGTH = 120;

/** Headings for statements that their publisher does not group. The first that fits is used. */
const THEMES: [string, RegExp][] = [
  [
    'Working safely',
    /\b(safe(ty|ly)?\b|safeguard|hazard|risk assess|first aid|emergenc|protective|infection|hygien)/i,
  ],
  [
    'Law and standards',
    /\b(legislat|regulat|legal|laws?\b|complian|ethic|equality|equity|diversity|codes? of|rights)/i,
  ],
  ['The environment', /\b(environmental|sustainab|recycl|carbon)/i],
  [
    'Your own development',
    /\b(professional development|CPD|reflecti|own (learning|development|practice|performance))/i,
  ],
  [
    'Care and wellbeing',
    /\b(care\b|well-?being|welfare|patient|person-cent|mental|treatment plan|clinical)/i,
  ],
  ['Helping others learn', /\b(teach|learner|pupil|curricul|coach|mentor)/i],
  ['Testing and repair', /\b(fault|repair|troubleshoot|test(s|ing)?\b|defect|maintenance)/i],
  ['Making and fitting', /\b(install|assembl|fabricat|erect)/i],
  ['Tools and materials', /\b(hand tool|power tool|equipment|machine|materials)/i],
  [
    'Working with people',
    /\b(communicat|customer|client|team|colleague|stakeholder|relationship|negotiat|leader)/i,
  ],
  ['Money and resources', /\b(budget|financ|costs?\b|commercial|procure)/i],
  ['Design and drawings', /\b(design|drawing)/i],
  ['Information and records', /\b(data\b|record|document|report|digital|information|research)/i],
  ['Planning and organising', /\b(plan(s|ning)?\b|prioriti|schedul|project|organise)/i],
  ['Quality and improvement', /\b(quality|improve|inspect|evaluat|problem)/i],
];

/** A published sentence as a skill. The same words give the same id, so goals that share them share the skill. */
export function statementSkill(statement: string, isKnowledge: boolean): Skill {
  const point = headline(statement, NAME_LENGTH);
  const name = /^\p{Lu}\p{Ll}+$/u.test(point) ? topicAsSkill(point.toLowerCase()) : point;
  const theme = THEMES.find(([, pattern]) => pattern.test(name))?.[0];
  return {
    id: idFromText('sk', statement),
    name,
    description: capitalised(tidy(statement)).replace(/[.,;:]?$/, '.'),
    otherNames: [],
    groups: theme ? [theme, broadestGroup(isKnowledge)] : [broadestGroup(isKnowledge)],
    source: 'standard',
    isKnowledge,
    curriculumLessons: [],
  };
}
