import { markAnswer } from '@stepwell/backend/assessments/marker';
import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
import type { Model } from '@stepwell/backend/model/model';
import { modelTutor } from '@stepwell/backend/tutors/modelTutor';
import { DEFAULT_PASS_MARK } from '@stepwell/domain/courses/outline';
import { DEFAULT_TUTOR } from '@stepwell/domain/tutors/tutorId';

const COURSE = { title: 'Everyday maths', level: null };
const SKILL = {
  id: 'percentages',
  name: 'Find a percentage',
  description: 'Find 10%, 5% and 15% of an amount without a calculator.',
  curriculumLessons: [],
};

async function tutor(model: Model) {
  const reply = await modelTutor(model)({
    characterId: DEFAULT_TUTOR,
    topic: COURSE.title,
    lesson: null,
    asked: null,
    adjustments: [],
    mistakes: [],
    messages: [{ role: 'learner', text: 'How do I find 10% of a price?' }],
  });
  if (!('text' in reply)) throw new Error('It would not answer a plain maths question.');
  return reply.text;
}

async function mark(model: Model) {
  const verdict = await markAnswer(modelMarker(model), {
    task: 'A coat costs £40. The shop takes 10% off.',
    questions: ['How do you find the discount?'],
    rubric: [
      {
        id: 'method',
        title: 'Your method',
        description: 'Explains how to find 10%.',
        marks: 10,
        keyPoints: ['Divide the price by 10', 'The discount is £4'],
        nextStep: 'Give each step in order.',
      },
    ],
    answer: 'I divide the price by 10, so the discount is £4.',
    passMark: DEFAULT_PASS_MARK,
  });
  if (verdict.status !== 'passed') throw new Error('It did not pass a right answer.');
  return verdict;
}

const writeLesson = (model: Model) =>
  modelAuthor(model).writeLesson({ course: COURSE, skill: SKILL, lessonTitles: ['Ten per cent'], place: 0 });

async function writeQuestion(model: Model) {
  const [reading] = await modelAuthor(model).writeQuestions({
    course: COURSE,
    purpose: 'bank',
    skills: [SKILL],
    slots: [{ conceptId: SKILL.id, difficulty: 1, lesson: null }],
    avoid: [],
  });
  if (!reading || 'problem' in reading) throw new Error(reading?.problem);
  return reading.value;
}

/** One small job of each kind, through the code that serves learners. Each fails unless its result is usable. */
export const SAMPLE_JOBS = { Tutor: tutor, Marking: mark, Lesson: writeLesson, Question: writeQuestion };
