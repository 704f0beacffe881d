import { isShown } from '../assessments/coverage';
import type { GoalRecord } from '../assessments/record';
import type { LocalDate } from '../core/dates';
import { hashText } from '../core/random';
import { finishedBy, isLevel1Result, realResults } from '../routes/marks';
import type { SavedRoute } from '../routes/savedRoute';
import { HIGHEST_ANSWERS, SUBJECT_ANSWERS, type Answer, type StartingPoint } from '../routes/startingPoint';
import { gradeInWords } from '../routes/words';
import type { CvEntryKind, CvEntryWords, SavedCv } from './savedCv';

/** In `hidden`, this leaves out every course's skills. */
export const CV_SKILLS_ID = 'skills';
const MOST_SKILLS_A_COURSE = 6;

interface CvFacts extends Pick<SavedRoute, 'start' | 'marks'> {
  goals: readonly GoalRecord[];
  pastJobs: readonly { goalRef: string; title: string }[];
}

export interface CvItem extends CvEntryWords {
  id: string;
  kind: CvEntryKind | 'study';
  source: 'own' | 'pastJob' | 'result' | 'start' | 'record';
}

function drawn(
  kind: CvItem['kind'],
  source: CvItem['source'],
  key: string,
  words: Partial<CvEntryWords>,
): CvItem {
  // A key can already be as long as an id may be.
  return {
    id: `${source}-${hashText(key)}`,
    kind,
    source,
    title: '',
    place: '',
    dates: '',
    details: '',
    ...words,
  };
}

const yearOf = (date: LocalDate) => date.slice(0, 4);

/** In the learner's own answer, which names a band and never an exact grade. */
function heldAtStart({ english, maths, highest, science }: StartingPoint): CvItem[] {
  const answers: [string, Answer][] = [
    ['Highest qualification', HIGHEST_ANSWERS[highest]],
    ['English', SUBJECT_ANSWERS[english]],
    ['Maths', SUBJECT_ANSWERS[maths]],
    ['Science', SUBJECT_ANSWERS[science ? 'gcsePass' : 'none']],
  ];
  return answers
    .filter(([, { rank, doubt }]) => rank > 0 || doubt === 'overseas')
    .map(([title, { label }]) => drawn('education', 'start', title, { title, details: label }));
}

function awarded(marks: CvFacts['marks']): CvItem[] {
  return realResults(marks)
    .filter(({ id }) => finishedBy(marks[id]) || isLevel1Result(marks[id]))
    .map(({ id, title, grade, on }) =>
      drawn('education', 'result', id, { title, dates: yearOf(on), details: gradeInWords(grade) }),
    );
}

/** Named after the course, because a goal's title can be a job or a qualification that the learner does not hold. */
function studied(goals: CvFacts['goals'], withSkills: boolean): CvItem[] {
  const finishedLast = [...goals].sort((a, b) => (a.finishedOn ?? '').localeCompare(b.finishedOn ?? ''));
  const byCourse = new Map(finishedLast.map((goal) => [goal.course.id, goal]));
  return [...byCourse.values()].map(({ course, finishedOn, skills }) => {
    const shown = withSkills ? skills.filter(isShown).map(({ label }) => label) : [];
    const lead = shown.length > MOST_SKILLS_A_COURSE ? 'Skills shown include' : 'Skills shown';
    return drawn('study', 'record', course.id, {
      title: `${course.title} (${course.selfStudy ? 'self-study' : 'Stepwell course'})`,
      dates: finishedOn ? `Finished in ${yearOf(finishedOn)}` : 'In progress',
      details: shown.length > 0 ? `${lead}: ${shown.slice(0, MOST_SKILLS_A_COURSE).join('; ')}` : '',
    });
  });
}

const STILL_GOING = 9999;

function lastYearOf({ dates }: CvItem): number {
  if (/\b(now|present|current|today|since|ongoing)\b/i.test(dates)) return STILL_GOING;
  return Math.max(0, ...(dates.match(/\b\d{4}\b/g) ?? []).map(Number));
}

/**
 * All that could go on the CV, newest first. An entry replaces the job or qualification whose id it has.
 * Study in Stepwell always keeps the record's words.
 */
export function cvItemsOf(
  { entries, hidden }: SavedCv,
  { goals, pastJobs, start, marks }: CvFacts,
): CvItem[] {
  const own = Object.entries(entries)
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([id, entry]): CvItem[] => (entry ? [{ ...entry, id, source: 'own' }] : []));
  const known = [
    ...pastJobs.map(({ goalRef, title }) => drawn('work', 'pastJob', goalRef, { title })),
    ...awarded(marks),
    ...(start ? heldAtStart(start) : []),
  ].filter(({ id }) => !entries[id]);
  return [...own, ...known, ...studied(goals, !hidden[CV_SKILLS_ID])].sort(
    (a, b) => lastYearOf(b) - lastYearOf(a),
  );
}
