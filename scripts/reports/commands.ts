import { readSkillNotes } from '@stepwell/backend/catalogue/reader';
import { questionsAnswered } from '@stepwell/backend/courses/answeredQuestions';
import { readOpenReports } from '@stepwell/backend/courses/reports';
import { readParts } from '@stepwell/backend/courses/store';
import { withdraw, type CourseItem } from '@stepwell/backend/courses/withdrawal';
import { Failure } from '@stepwell/domain/core/failure';
import { append } from '@stepwell/domain/core/lists';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { countOf } from '@stepwell/domain/core/wording';
import { mistakeReportSchema, type QuoteReport } from '@stepwell/domain/courses/callables';
import { sourcesIn } from '@stepwell/domain/courses/pools';
import type { Firestore } from 'firebase-admin/firestore';
import { dump } from 'js-yaml';

export const USAGE = `Usage: npm run reports -- --project ID [COMMAND]
  list           Open reports, with the most reported item first (the default)
  show ITEM      The item as it is stored, with its key
  withdraw ITEM  Take it out so that it is written again, and close its reports
  dismiss ITEM   Close its reports and keep it
ITEM is COURSE/KIND/ID or COURSE/KIND/ID/QUESTION, as the list prints it.
A career guide is guide/ID: correct its file, publish it, then dismiss it.
A self-study topic is topic/ID: show it, correct its syllabus, import again, then dismiss it.
A tutor's reply is reply:COURSE/TUTOR, and a mark is mark:COURSE/ASSESSMENT: show them, then dismiss them.`;

const itemSchema = mistakeReportSchema.pick({ courseId: true, part: true, questionId: true });

type Reported = CourseItem | { guideId: string } | { topicId: string } | QuoteReport;

/** A learner's control characters must not drive the operator's terminal. */
const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');

function pathOf(item: Reported): string {
  if ('about' in item) return `${item.about}:${item.courseId}/${item.itemId}`;
  if ('guideId' in item) return `guide/${item.guideId}`;
  if ('topicId' in item) return `topic/${item.topicId}`;
  const { courseId, part, questionId } = item;
  return [courseId, part.kind, part.id, ...(questionId ? [questionId] : [])].join('/');
}

/** Gives the text to print. */
export async function runReportsCommand(db: Firestore, [command = 'list', path, ...extra]: string[]) {
  if (command === 'list' && path === undefined) return list(db);
  if (path === undefined || extra.length > 0) throw new Failure('invalid', USAGE);
  const isQuoted = /^(?:reply|mark):[^/]+\/[^/]+$/.test(path);
  if (isQuoted && command === 'show') return showQuotes(db, path);
  if ((isQuoted || /^(?:guide|topic)\/[^/]+$/.test(path)) && command === 'dismiss') return close(db, path);
  const topicId = /^topic\/([^/]+)$/.exec(path)?.[1];
  if (topicId && command === 'show') return dump(await readSkillNotes(db, [topicId]));
  const item = parseItem(path);
  switch (command) {
    case 'show':
      return show(db, item);
    case 'withdraw':
      await withdraw(db, item);
      return `Withdrawn. It is written again when a learner next needs it. ${await close(db, path)}`;
    case 'dismiss':
      return close(db, path);
    default:
      throw new Failure('invalid', USAGE);
  }
}

function parseItem(path: string): CourseItem {
  const [courseId, kind, id, questionId = null, ...extra] = path.split('/');
  const item = itemSchema.safeParse({ courseId, part: { kind, id }, questionId });
  if (!item.success || extra.length > 0) throw new Failure('invalid', `"${path}" is not an item.\n${USAGE}`);
  return item.data;
}

async function list(db: Firestore): Promise<string> {
  const notesByItem = new Map<string, string[]>();
  for (const report of (await readOpenReports(db)).sort((a, b) => a.createdAt - b.createdAt)) {
    const note = `  ${ukDateOf(report.createdAt)}  ${printable(report.note)}`;
    append(notesByItem, pathOf(report), note);
  }
  const sections = [...notesByItem]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([path, notes]) => [`${path}  (${countOf(notes.length, 'report')})`, ...notes].join('\n'));
  return sections.join('\n\n') || 'There are no open reports.';
}

async function show(db: Firestore, { courseId, part: key, questionId }: CourseItem): Promise<string> {
  const [part] = await readParts(db, courseId, [key]);
  const sources = part && 'questions' in part ? sourcesIn(part) : [];
  const [item] =
    questionId === null ? [part] : await questionsAnswered(db, courseId, sources, [{ questionId }]);
  if (!item) throw new Failure('notFound', 'That item is not stored. It may be withdrawn already.');
  return dump(item);
}

/** A whole part's reports include those on its questions. */
const reportsOn = async (db: Firestore, path: string) =>
  (await readOpenReports(db)).filter((report) => `${pathOf(report)}/`.startsWith(`${path}/`));

async function showQuotes(db: Firestore, path: string): Promise<string> {
  const reports = (await reportsOn(db, path)).filter((report) => 'about' in report);
  if (reports.length === 0) throw new Failure('notFound', 'That item has no open reports.');
  const linesOf = ({ createdAt, note, quote, ownWords }: (typeof reports)[number]) => [
    `${ukDateOf(createdAt)}  ${note}`,
    `  Quoted by their device: ${quote}`,
    ...(ownWords ? [`  Their own words: ${ownWords}`] : []),
  ];
  return reports.map((report) => linesOf(report).map(printable).join('\n')).join('\n\n');
}

async function close(db: Firestore, path: string): Promise<string> {
  const reports = await reportsOn(db, path);
  await Promise.all(reports.map(({ ref }) => ref.delete()));
  return `Closed ${countOf(reports.length, 'report')}.`;
}
