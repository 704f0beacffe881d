import type { Level } from '@stepwell/domain/catalogue/levels';
import type {
  FamilyEntry,
  OccupationEntry,
  SearchEntries,
  SkillEntry,
} from '@stepwell/domain/catalogue/searchEntry';
import { hashText } from '@stepwell/domain/core/random';

type Member = FamilyEntry['members'][number];

function member(officialTitle: string, details: Partial<Member> = {}): Member {
  const id = `7${String(hashText(officialTitle)).padStart(7, '0').slice(0, 7)}`;
  const awardingBody = officialTitle.replace(/ (Level|Entry).*/, '');
  return {
    id,
    qualNumber: null,
    officialTitle,
    awardingBody,
    guidedHours: 120,
    availability: 'open',
    ...details,
  };
}

function family(title: string, kind: string, level: Level, sector: number, members: Member[]): FamilyEntry {
  return { title, kind, level, sector, courseReady: false, members };
}

export function diploma(
  title: string,
  level: Level,
  sector: number,
  details: Partial<Member> = {},
): FamilyEntry {
  const members = ['NCFE', 'City & Guilds'].map((body) =>
    member(`${body} Level ${level} Diploma in ${title}`, details),
  );
  return family(title, 'Diploma', level, sector, members);
}

const idOf = (name: string) => `id${hashText(name)}`;

export function job(title: string, sector: number, ...otherTitles: string[]): OccupationEntry {
  return {
    id: idOf(title),
    title,
    otherTitles,
    sector,
    level: null,
    source: 'own',
    courseReady: false,
  };
}

function skill(name: string, sector: number, ...otherNames: string[]): SkillEntry {
  return { id: idOf(name), name, otherNames, category: 'Work skills', sector, source: 'own', usedBy: 3 };
}

/** A small catalogue with the near misses that a search has to tell apart. */
export const SEARCH_ENTRIES: SearchEntries = {
  qualifications: [
    family('GCSE Mathematics', 'GCSE', '1/2', 2, [
      member('AQA Level 1/Level 2 GCSE (9-1) in Mathematics', { id: '60146084', guidedHours: 130 }),
      member('OCR Level 1/Level 2 GCSE (9-1) in Mathematics'),
    ]),
    family('AS level Mathematics', 'AS level', '3', 2, [
      member('AQA Level 3 Advanced Subsidiary GCE in Mathematics'),
    ]),
    family('A level Mathematics', 'A level', '3', 2, [member('AQA Level 3 Advanced GCE in Mathematics')]),
    family('A level Psychology', 'A level', '3', 2, [
      member('AQA Level 3 Advanced GCE in Psychology', { id: '6014838X' }),
    ]),
    family('Functional Skills Mathematics (Entry 3)', 'Functional Skills', 'entry', 14, [
      member('NCFE Entry Level 3 Functional Skills Qualification in Mathematics'),
    ]),
    diploma('Health and Social Care', '2', 1),
    diploma('Health & Social Care', '3', 1),
    diploma('Children’s Play, Learning and Development', '3', 1),
    diploma("Children's Care and Play", '2', 1),
    diploma('Food Safety in Retail', '2', 7),
    { ...diploma('Food Safety in Catering', '2', 7), courseReady: true },
    diploma('Hairdressing', '2', 7),
    diploma('Plumbing', '2', 5),
    diploma('Plumbing', '3', 5),
    diploma('Driving Goods Vehicles', '2', 4),
    diploma('Counselling Skills', '2', 1),
    diploma('Social Sciences', '3', 11),
    diploma('Social Work', '4', 1),
    diploma('Thatching', '2', 5, { availability: 'withdrawn' }),
    diploma('Brewing', '4', 4, { availability: 'endPoint' }),
  ],
  jobs: [
    job('Early years educator', 13, 'Nursery nurse', 'Childcare worker'),
    job('Registered nurse', 1, 'Staff nurse', 'Nurse'),
    job('Electrician', 5),
    job('Physiotherapist', 1),
    job('Receptionist', 15),
    job('Chef', 7, 'Head chef'),
    job('Shop assistant', 7),
    job('Large goods vehicle driver', 4),
    job('Bus driver', 4),
    job('Customer adviser', 7),
    job('Costumer', 9, 'Theatre costumer'),
    job('IT technician', 6),
    job('Laboratory technician', 2),
  ],
  skills: [
    skill('C', 6),
    skill('C++', 6),
    skill('C#', 6),
    skill('Python (computer programming)', 6),
    skill('Use spreadsheets', 6),
    skill('Manage budgets', 15, 'Control spending'),
    skill('Manage the budgets of several schools', 13),
    skill('Give first aid', 1),
  ],
};
