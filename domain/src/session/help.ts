import type { HelpKind } from '../adaptation/helpKind';
import { mixUpToRepair } from '../adaptation/mixUps';
import { isShaky } from '../adaptation/nextMove';
import { troubleOn } from '../adaptation/practice';
import { prerequisitesOf, type Prerequisite } from '../adaptation/prerequisites';
import { REST_DAYS } from '../adaptation/struggle';
import { numbered } from '../core/wording';
import { blocksOf, type Block, type Lesson } from '../courses/lesson';
import { answerOf } from '../questions/feedback';
import type { Question } from '../questions/question';
import { drawQuestions } from '../templates/draw';
import { sourceIdOf } from '../templates/drawnId';
import { stepOf } from './cards';
import { bankPartOf, occasionIn, practiceContextOf, taughtLessons, type SessionContext } from './context';
import { asks, reminderOf, teachingSteps } from './stageSteps';
import { stageOf, type Session, type StepOf } from './state';

export type Help = StepOf<'offerHelp'>['help'];

interface Miss {
  question: Question;
  /** The lesson that taught it, if that is on the device. */
  lesson: Lesson | null;
  session: Session;
  context: SessionContext;
}

const aside = (why: HelpKind, content: Omit<StepOf<'aside'>, 'kind' | 'why'>): StepOf<'aside'> => ({
  kind: 'aside',
  why,
  ...content,
});

/** The lesson's blocks of one type that are not among this stage's own cards. */
function unseenBlocks<Type extends Block['type']>({ lesson, session }: Miss, type: Type) {
  // A saved session holds copies of its blocks.
  const seen = [...session.past, ...session.queue]
    .flatMap((step) => (step.kind === 'block' ? [step.block, step.picture?.block] : []))
    .map((block) => JSON.stringify(block));
  return blocksOf(lesson, type).filter((block) => !seen.includes(JSON.stringify(block)));
}

/** The missed question with other numbers, worked out. */
function twinOf({ question, session, context }: Miss): StepOf<'aside'>[] {
  const template = bankPartOf(question.conceptId, context)?.templates?.find(
    ({ id }) => id === sourceIdOf(question.id),
  );
  // Only a question about numbers has a scaffold, and a prompt that stands without its options or its text.
  if (!template || !question.scaffold) return [];
  const askedIds = session.asked.map((asked) => asked.question.id);
  return drawQuestions(template, occasionIn(session, context, 'example'), 1, askedIds).map((twin) =>
    aside('workedExample', {
      heading: 'One like it, worked out',
      text: `${twin.prompt}\n\n${twin.explanation}\n\n**Answer:** ${answerOf(twin)}`,
      diagram: twin.diagram,
    }),
  );
}

/** Outside a lesson, a question on it shows whether it is the cause. Another course's concept gets an example instead. */
function groundworkOn({ id, label, elsewhere }: Prerequisite, miss: Miss): Help {
  const { session, context } = miss;
  const lessons = elsewhere
    ? (context.groundwork ?? []).filter(({ conceptId }) => conceptId === id)
    : taughtLessons(id, session, context);
  const examples = lessons.flatMap((lesson) => blocksOf(lesson, 'example')).map((block) => stepOf({ block }));
  return reminderOf('prerequisite', label, lessons).flatMap((points) => [
    points,
    ...(elsewhere ? examples.slice(0, 1) : asks('revisit', id, Number(!isInLesson(miss)))),
  ]);
}

/** In a lesson, its teaching has only just been read, and the learner has had no time to need a rest. */
const isInLesson = ({ session }: Miss) => stageOf(session)?.kind === 'lesson';

/** Each kind's steps. The first is always an aside that names the kind. None means that it cannot be given here. */
export const HELP: Record<HelpKind, (miss: Miss) => Help> = {
  repair({ question: { conceptId }, session, context }) {
    const mixUp = mixUpToRepair(troubleOn(conceptId, practiceContextOf(session, context)).mixUps);
    const listed = bankPartOf(conceptId, context)?.misconceptions?.find(({ id }) => id === mixUp?.id);
    if (!listed) return [];
    const text = `This has come up more than once. It is easy to do, and you can mend it.\n\n${listed.repair}\n\nStepwell will ask about it again on another day.`;
    return [aside('repair', { heading: listed.name, text })];
  },
  anotherWay: ({ lesson }) =>
    blocksOf(lesson, 'explanation')
      .map(({ heading, anotherWay }) => aside('anotherWay', { heading, text: anotherWay }))
      .slice(0, 1),
  picture(miss) {
    const { scaffold, prompt } = miss.question;
    const own =
      scaffold && !miss.context.plan.visualNumbers ? [{ diagram: scaffold.diagram, caption: prompt }] : [];
    return [...own, ...unseenBlocks(miss, 'diagram')]
      .map(({ diagram, caption }) =>
        aside('picture', { heading: 'See it as a picture', text: caption, diagram }),
      )
      .slice(0, 1);
  },
  workedExample(miss) {
    const written = unseenBlocks(miss, 'example').map(({ heading, situation, steps, result, diagram }) =>
      aside('workedExample', { heading, text: `${situation}\n\n${numbered(steps)}\n\n${result}`, diagram }),
    );
    return [...twinOf(miss), ...written].slice(0, 1);
  },
  smallSteps: ({ lesson }) =>
    blocksOf(lesson, 'explanation')
      .map(({ heading, plain }) => aside('smallSteps', { heading, text: numbered(plain) }))
      .slice(0, 1),
  prerequisite(miss) {
    const practice = practiceContextOf(miss.session, miss.context);
    const shakyFirst = prerequisitesOf(miss.question.conceptId, miss.context.outline).sort(
      (a, b) => Number(isShaky(b.id, practice)) - Number(isShaky(a.id, practice)),
    );
    return shakyFirst.map((each) => groundworkOn(each, miss)).find(({ length }) => length > 0) ?? [];
  },
  lessonAgain(miss) {
    const { lesson, session, context } = miss;
    if (!lesson || isInLesson(miss)) return [];
    const text = 'Here is the lesson again. You have tried its questions now, so you know what to look for.';
    const cards = teachingSteps(lesson, session, context).filter(({ block }) => block.type !== 'task');
    return [aside('lessonAgain', { heading: lesson.title, text }), ...cards];
  },
  rest(miss) {
    const text = `You have worked hard at this. It stays out of your warm-ups for ${REST_DAYS} days. Then you can start it fresh.\n\nYou could also talk it through with your tutor, or with someone you know.`;
    return isInLesson(miss) || !miss.lesson
      ? []
      : [aside('rest', { heading: 'Leave this one for now', text })];
  },
};
