import type { BriefJob, CourseAuthor } from '@stepwell/backend/courses/author';
import type { Brief } from '@stepwell/domain/assessments/brief';
import { bulleted, shortened } from '@stepwell/domain/core/wording';
import { guideLessons } from './studyGuideLessons';

const AUTHORSHIP = {
  id: 'study-guide',
  notice:
    'No AI model is connected, so this is a study guide made from the catalogue’s own notes. It has tasks and a portfolio, but no worked examples, quizzes or scenarios.',
};

/** Stands in for the model. It arranges what the catalogue says about a skill, and adds no facts. */
export const studyGuideAuthor: CourseAuthor = {
  authorship: AUTHORSHIP,
  metered: false,
  assessmentTypes: ['portfolio'],
  continues: ({ id }) => id === AUTHORSHIP.id,
  lessonTitles: (_skill, notes) => guideLessons(notes).map(({ title }) => title),
  writeQuestions: async () => [],
  writeBrief: async (job) => portfolioFor(job),

  async writeLesson({ skill, place }) {
    const lesson = guideLessons(skill)[place];
    if (!lesson) throw new Error(`The catalogue no longer has notes for lesson ${place + 1} of ${skill.id}.`);
    return lesson.blocks;
  },
};

function portfolioFor({ id, skills }: BriefJob): Brief {
  const names = skills.map(({ name }) => shortened(name, 150));
  return {
    id,
    type: 'portfolio',
    minutes: 30,
    task: `Choose one of these skills and write a plan for how you would use it. Do not do the work itself. Add your plan as evidence.\n\n${bulleted(names)}`,
    evidenceIdeas: [
      'A photo of your plan or drawing',
      'A plan or checklist that you wrote',
      'Your own study notes',
    ],
    reflectionPrompts: [
      'Which skill did you choose, and what steps did you plan?',
      'What went well, and what was hard?',
      'What will you do differently next time?',
    ],
    rubric: [
      {
        id: 'what-you-did',
        title: 'What you did',
        description: 'Names the skill and describes the steps that you took.',
        marks: 2,
        keyPoints: ['The skill I chose to practise', 'The steps I took: first, then, next'],
        nextStep: 'Name the skill, then give your steps in order.',
      },
      {
        id: 'how-it-went',
        title: 'How it went',
        description: 'Says what worked and what did not.',
        marks: 2,
        keyPoints: ['What went well or worked', 'What was hard or difficult'],
        nextStep: 'Give one thing that went well and one thing that was hard.',
      },
      {
        id: 'what-next',
        title: 'What comes next',
        description: 'Gives one change to make, and the reason for it.',
        marks: 2,
        keyPoints: ['What I will change next time', 'Because it would improve the result'],
        nextStep: 'Say what you will change next time, and why.',
      },
    ],
  };
}
