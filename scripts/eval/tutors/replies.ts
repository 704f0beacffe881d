import { readFileSync } from 'node:fs';
import { answerOf } from '@stepwell/domain/questions/feedback';
import { routesFor, NO_ROUTE } from '@stepwell/domain/routes/savedRoute';
import { remembering } from '@stepwell/domain/search/remembering';
import { lessonIn, questionsOf } from '@stepwell/domain/session/context';
import { materialOf } from '@stepwell/domain/session/tutoring';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { helpFor } from '@stepwell/domain/tutors/helpFor';
import { SUPPORT_REPLY } from '@stepwell/domain/tutors/helplines';
import type { Situation } from '@stepwell/domain/tutors/moment';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import { DEFAULT_TUTOR, tutorIdSchema } from '@stepwell/domain/tutors/tutorId';
import { z } from 'zod';
import { loadCareers } from '../../careers/loadCareers';
import { openLibrary } from '../../content/library';
import { loadCourse } from '../../content/loadCourse';
import { sceneOn } from './scene';
import { transcriptOf } from './transcript';

const USAGE = `Usage: npm run -s eval:replies -- FILE
Each line of FILE is JSON, such as {"course": "food-safety", "concept": "bacteria", "text": "what is a spore"}.
It can add "tutor", a "job" for the route, and an open "question": true, or the end of its id.
A line with no "text" gives that tutor's transcript of the lesson.`;

const lineSchema = z.object({
  course: z.string(),
  concept: z.string().optional(),
  text: z.string().optional(),
  tutor: tutorIdSchema.default(DEFAULT_TUTOR),
  question: z.union([z.boolean(), z.string()]).optional(),
  job: z.string().optional(),
});

const library = openLibrary();
const sceneOf = remembering((slug: string) => sceneOn(loadCourse(slug, library)));
const allCareers = remembering(() => loadCareers());

function routeTo(job: string, today: string): Situation['myRoute'] {
  const { guides, framework } = allCareers(null);
  const guide = guides.find(({ id }) => id === job);
  if (!guide) throw new Error(`There is no career guide called "${job}".`);
  const career = { guide, guides, framework, courses: library.courseSlugs() };
  return { career, route: routesFor(career, NO_ROUTE, { today }).routes[0] };
}

function outcomeOf({ course, concept, text, tutor, question: wanted, job }: z.infer<typeof lineSchema>) {
  const scene = sceneOf(course);
  const mapped = scene.lessonNamed(concept);
  if (text === undefined) return { lesson: mapped.title, transcript: transcriptOf(scene, mapped, tutor) };

  const { context } = scene.open(mapped, tutor);
  const lesson = lessonIn(context, mapped.id);
  if (!lesson) throw new Error(`${mapped.title} is not written.`);
  const source =
    wanted && questionsOf(lesson, context).find(({ id }) => wanted === true || id.endsWith(wanted));
  const question = source ? questionFrom(source, { pool: 'practice', key: '', sector: null }) : null;
  if (wanted && !question) throw new Error(`${mapped.title} has no question "${wanted}".`);

  const situation: Situation = {
    ...scene.held,
    characterId: tutor,
    outline: context.outline,
    lesson,
    material: materialOf(lesson, context, ''),
    asked: question && { question, open: true, hintsShown: 0 },
    myRoute: job ? routeTo(job, scene.today) : undefined,
    messages: [{ role: 'learner', text }],
  };
  const { says, choices } =
    helpFor(situation) === 'urgent' ? { says: SUPPORT_REPLY, choices: undefined } : scriptedReply(situation);
  const open = question && { question: question.prompt, answer: answerOf(question) };
  return { lesson: lesson.title, ...open, text, reply: says, buttons: choices };
}

const [file] = process.argv.slice(2);
if (!file) console.error(USAGE);
const lines = file ? readFileSync(file, 'utf8').split('\n') : [];
process.exitCode = file ? 0 : 1;
for (const [place, line] of lines.entries()) {
  try {
    if (line.trim()) console.log(JSON.stringify(outcomeOf(lineSchema.parse(JSON.parse(line)))));
  } catch (error) {
    console.log(
      JSON.stringify({ error: `Line ${place + 1}: ${error instanceof Error ? error.message : error}` }),
    );
    process.exitCode = 1;
  }
}
