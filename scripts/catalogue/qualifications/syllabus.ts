import type { Syllabus } from '@stepwell/backend/catalogue/records';
import type { Curriculum, Qualification, SkillList } from '../model';
import type { Family } from './families';

/** The largest board, whose units stand in for a board that the curriculum does not cover. */
const USUAL_BOARD = 'aqa';
const BOARD = /aqa|edexcel|eduqas|ocr/;

/** A GCSE's units for one member's exam board. Null for anything that the curriculum does not cover. */
export function findSyllabus(
  curricula: Curriculum[],
  family: Family,
  member: Qualification,
): Syllabus | null {
  if (family.kind !== 'GCSE') return null;
  const ofSubject = curricula.filter(({ subject }) => subject === family.subject.toLowerCase());
  const ofBoard = (name: string) => ofSubject.find(({ board }) => board?.startsWith(name));
  const ownBoard = BOARD.exec(member.officialTitle.toLowerCase())?.[0] ?? USUAL_BOARD;
  const chosen = ofBoard(ownBoard) ?? ofBoard(USUAL_BOARD) ?? ofSubject[0];
  if (!chosen) return null;

  const inTier = (wanted: string) =>
    ofSubject.find(({ board, tier }) => board === chosen.board && tier === wanted)?.skills;
  return { skills: inTier('foundation') ?? chosen.skills, higherTierSkills: inTier('higher') ?? null };
}

/** Null unless this member's board teaches other units than its family lists. */
export function ownSyllabus(curricula: Curriculum[], family: Family & SkillList, member: Qualification) {
  const syllabus = family.basis === 'curriculum' ? findSyllabus(curricula, family, member) : null;
  return syllabus?.skills === family.skills ? null : syllabus;
}
