import { levelName } from '../../catalogue/levels';
import { dayInWords } from '../../core/dateWords';
import { bulleted, countOf, numbered } from '../../core/wording';
import { courseIdentity } from '../../courses/identity';
import { blocksOf } from '../../courses/lesson';
import { lengthInWords, payInWords } from '../../routes/words';
import type { Situation } from '../moment';
import { paragraphs } from '../move';
import { exampleInWords } from '../notes/takeNotes';
import type { Reading } from '../reading/readMessage';
import { termOf, termsIn } from '../reading/terms';
import { examFactsOn } from './examFacts';

const MOST_STEPS = 6;
const NO_ROUTE =
  'I do not have a route to a job for you. Open Find a goal in the menu, and search for the job. Its page shows the ways in, the time, the cost and the pay.';

const CERTIFICATE =
  'Stepwell prepares you for a qualification, but it does not award one. Only an awarding body can give the certificate, and say how long it lasts. An employer or college decides what it accepts. What you finish here goes into My record, which you can show to an employer.';

const BESIDE_GCSE =
  'Level 1 is the same level as GCSE grades 1 to 3. Level 2 is the same level as grades 4 to 9. A qualification at that level is not itself a GCSE, and some courses and jobs ask for the GCSE.';

export function aboutCertificate({ text }: Reading, { outline }: Situation): string {
  const exam = outline?.exam;
  return paragraphs(
    exam && `This course prepares you for **${exam.title}**.`,
    /\bgcse/.test(text) && !exam?.title.includes('GCSE') && BESIDE_GCSE,
    exam && bulleted(examFactsOn(text, exam) ?? []),
    CERTIFICATE,
  );
}

/** Whether a message names the job that the learner is aiming for. */
export function namesGoal({ words }: Reading, { myRoute }: Situation): boolean {
  const names = myRoute ? [myRoute.career.guide.title, ...myRoute.career.guide.names] : [];
  return names.some((name) => words.map(termOf).includes(termsIn(name).at(-1) ?? ''));
}

function placeOnRoute({ myRoute, outline }: Situation): string | undefined {
  if (!myRoute || !outline) return undefined;
  const step = myRoute.route.milestones.find(({ taughtBy }) => taughtBy.includes(courseIdentity(outline.id)));
  const route = `your route to **${myRoute.career.guide.title}**`;
  return step
    ? `This course is for the step **${step.title}**, on ${route}.`
    : `This course is not one of the steps on ${route}.`;
}

export function aboutRoute(situation: Situation): string {
  if (!situation.myRoute) return NO_ROUTE;
  const { milestones, months, cost } = situation.myRoute.route;
  const left = milestones.filter(({ status }) => status !== 'done').map(({ title }) => title);
  return paragraphs(
    placeOnRoute(situation),
    left.length > MOST_STEPS
      ? `You have ${left.length} steps left. These come first.`
      : 'These steps are left.',
    numbered(left.slice(0, MOST_STEPS)),
    months > 0 && `The whole route takes about ${lengthInWords(months)}. Cost: ${cost}.`,
  );
}

export function aboutPay({ myRoute }: Situation): string {
  if (!myRoute) return NO_ROUTE;
  const { guide, framework } = myRoute.career;
  const { amount, label, source } = payInWords(guide, framework);
  return paragraphs(
    `Your goal is **${guide.title}**. ${label}: **${amount}**.`,
    guide.payNote,
    `Source: ${source}`,
  );
}

export function aboutCourse({ livePathway, outline, lesson }: Situation): string | undefined {
  if (!outline) return undefined;
  const modules = paragraphs(
    `**${outline.title}**${outline.level ? ` (${levelName(outline.level)})` : ''} has these modules.`,
    bulleted(outline.modules.map(({ title }) => title)),
  );
  if (!livePathway) return modules;
  const { courseMap, finishDate, today } = livePathway;
  const all = courseMap.modules.flatMap(({ lessons }) => lessons);
  const next = all
    .slice(all.findIndex(({ id }) => id === lesson?.id) + 1)
    .find(({ state }) => state === 'toLearn');
  return paragraphs(
    `You have ${countOf(courseMap.lessonsLeft, 'lesson')} left, out of ${all.length}.`,
    next && `The next is **${next.title}**. On your plan, you finish on ${dayInWords(finishDate, today)}.`,
    modules,
  );
}

/** Why the lesson is worth learning: where it is used, its marks in the exam, and the job that it leads to. */
export function aboutPurpose(situation: Situation): string {
  const { lesson, outline } = situation;
  const [example] = blocksOf(lesson, 'example');
  const topic = outline?.exam?.topics.find(({ conceptIds }) => conceptIds.includes(lesson?.conceptId ?? ''));
  return paragraphs(
    example && `That is a fair thing to ask. Here is one place where **${lesson?.title}** is used.`,
    example && exampleInWords(example),
    topic &&
      `It also counts in the exam. We estimate that **${topic.title}** has about ${topic.weight}% of the marks for questions.`,
    placeOnRoute(situation),
  );
}
