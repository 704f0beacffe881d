import { capitalised, tidy } from '../text/tidy';

export const END_POINT_KIND = 'End-point assessment';

/** The last test of an apprenticeship, which nobody else can take. */
export const isEndPoint = (title: string, type: string) =>
  /end.?point assessment|apprenticeship assessment|\bEPA\b/i.test(`${title} ${type}`) &&
  !/(Award|Certificate) in/i.test(title);

/** Kinds that people say as part of the name, as in "GCSE Biology". Tried against the type and the title. */
const NAMED_KINDS: [string, RegExp][] = [
  ['International GCSE', /International GCSE|\bIGCSE/i],
  ['GCSE', /\bGCSE\b/],
  ['AS level', /GCE AS Level|Advanced Subsidiary/i],
  ['A level', /GCE A Level|Advanced GCE/i],
  ['Functional Skills', /(?<!to )Functional Skills/i],
  ['T Level', /\bT Level/],
  ['Access to HE', /Access to (HE|Higher Education)\b/i],
];

const SIZE =
  /\b(?:(?:Higher National|Extended|Subsidiary|Foundation|Introductory|Advanced|Short) )?(?:Technical )?(?:Award|Certificate|Diploma)\b/i;
/** "Double Award" is part of the name. */
const SIZE_ALONE = new RegExp(`(?<!\\((?:Double|Single) )${SIZE.source}`, 'i');
const AFTER_SIZE = new RegExp(`.*${SIZE.source} in (.+)`, 'i');
/** "Diploma for Managers" names who it is for, which does not stand alone as a title. */
const FOR_PEOPLE = new RegExp(`${SIZE.source} for (?:[\\w&-]+ ){0,3}\\w+(?:ers|ors|ists|ants|ians)\\b`, 'i');
const LEVEL = /\b(?:at )?(?:Entry Level(?: [1-3]\b)?|Entry [1-3]\b|Level ?\d(?: ?\/ ?(?:Level ?)?\d)?)/gi;
const REGISTER_NOTES =
  /\((?:[RQNV][QCRV][FQ]|9 ?(?:-|to) ?1|\d{4}|England|ITEC|delivered by [^)]*|\d+(?: ?GLH| credits?)?|)\)|\b(?:RQF|QCF|9-1|ST\d{4}(?:\/\S+)?|v\d\.\d)\b/gi;

/** Words that name the brand or form of a qualification, between its level and its subject. */
const FORM_WORDS =
  /^(?:(?:[:,–-]|(?:Award|Certificate|Diploma|Qualifications?|NVQ|BTEC|I?GCSE|GCE|T Level|Functional Skills|MYP|[HS]L|Access to (?:HE|Higher Education)|Occupational Entry|Alternative Academic|Cambridge(?: Advanced)?(?: Nationals?| Technicals?)?|in|for(?: the)?|of|to)\b|(?:(?:Higher|National|International|Extended|Subsidiary|Foundation|Introductory|Advanced|Technical|Tech|First|Applied|General|Professional|Vocational|Specialist|Short|Level) )+(?=Award|Certificate|Diploma|Qualification|GCS?E|NVQ|Occupational Entry|in\b))\s*)+/i;
const END_POINT_WORDS = /\b(?:End.?Point|Apprenticeship|EPA)\b(?: Assessment)?(?: for\b)?/gi;
/** One board's name for its own syllabus, as in "Biology A (Gateway Science)". */
const SYLLABUS_NAME = /(?: Specification)? [AB](?: \((?!Short).*\))?$|: (?:Trilogy|Synergy)$| \d\.\d$/;

/** A subject of this many letters, such as "Care" or "IT", keeps its size in the title. */
const TOO_SHORT_ALONE = 4;

export interface ParsedTitle {
  /** Such as "Food Safety in Catering". */
  subject: string;
  kind: string;
  /** What learners see: the subject, with its kind where people say it, and its step within entry level. */
  title: string;
}

const wordsCapitalised = (text: string) =>
  text.toLowerCase().replace(/\b\w/g, (letter) => letter.toUpperCase());
const trimmed = (text: string) => tidy(text.replace(/\(\s*\)/g, '')).replace(/^[\s:,)–-]+|[\s:,(–-]+$/g, '');

/** The awarding body comes before the level or the size, whichever is first. */
function withoutAwardingBody(title: string): string {
  const starts = [LEVEL, SIZE, /\b(GCSE|GCE|T Level|Access to|Functional Skills)\b/].map((part) =>
    title.search(part),
  );
  return starts.some((start) => start >= 0)
    ? title.slice(Math.min(...starts.filter((start) => start >= 0)))
    : title;
}

function subjectIn(text: string): string {
  const bare = trimmed(text.replace(LEVEL, ' ').replace(REGISTER_NOTES, ' '));
  const afterSize = AFTER_SIZE.exec(bare)?.[1];
  return trimmed((afterSize ?? bare).replace(FORM_WORDS, '').replace(SIZE_ALONE, '')).replace(
    /^\((.*?)\)(?!\))/,
    '$1',
  );
}

/** Every awarding body's version of a national qualification has one subject, however each words it. */
function nationalSubject(found: string, officialTitle: string): string {
  if (/Digital Functional Skills/i.test(officialTitle)) return 'Digital';
  return found.replace(SYLLABUS_NAME, '').replace(/^.*\bGCE in /, '');
}

/** Takes an official title apart, as in "NCFE Level 2 Certificate in Understanding Autism (RQF)". */
export function parseTitle(officialTitle: string, type: string): ParsedTitle {
  const described = `${type} ${officialTitle}`;
  const endPoint = isEndPoint(officialTitle, type);
  const text = endPoint ? officialTitle.replace(END_POINT_WORDS, ' ') : officialTitle;
  const found = capitalised(subjectIn(withoutAwardingBody(text)) || subjectIn(text) || officialTitle);
  if (endPoint) return { subject: found, kind: END_POINT_KIND, title: found };

  const namedKind = NAMED_KINDS.find(([, pattern]) => pattern.test(described))?.[0];
  const size = SIZE.exec(officialTitle)?.[0].replace(/Technical /i, '');
  const subject = namedKind ? nationalSubject(found, officialTitle) : found;
  const step = /\bEntry (?:Level )?([1-3])\b/i.exec(officialTitle)?.[1];
  const kind =
    namedKind ?? (size && wordsCapitalised(size)) ?? /\bNVQ\b/.exec(officialTitle)?.[0] ?? 'Qualification';
  const sizeLead = size && subject.length <= TOO_SHORT_ALONE ? `${kind} in` : undefined;
  const lead = FOR_PEOPLE.test(officialTitle) ? `${kind} for` : (namedKind ?? sizeLead);
  const name = lead && !subject.includes(lead) ? `${lead} ${subject}` : subject;
  return {
    subject,
    kind,
    title: step ? `${name} (Entry ${step})` : name,
  };
}
