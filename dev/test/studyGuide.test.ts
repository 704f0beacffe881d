import { briefSchema } from '@stepwell/domain/assessments/brief';
import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { lessonSchema } from '@stepwell/domain/courses/lesson';
import { MOST_CONCEPTS_IN_A_MODULE } from '@stepwell/domain/courses/planModules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BARE_SKILL, CURRICULUM_SKILL, DESCRIBED_SKILL } from '../../test/support/skillNotes';
import { studyGuideAuthor } from '../standIns/studyGuide';

const course = { title: 'Retail Skills', level: null };

function lessonsFor(skill: SkillNotes) {
  const lessonTitles = studyGuideAuthor.lessonTitles({ ...skill, group: 'Selling', essential: true }, skill);
  return Promise.all(
    lessonTitles.map((_, place) => studyGuideAuthor.writeLesson({ course, skill, lessonTitles, place })),
  );
}

it('teaches the curriculum’s own key points, keywords and corrections', async () => {
  const [lesson] = await lessonsFor(CURRICULUM_SKILL);
  for (const note of ['Divide by 10 to find 10%.', 'The number that you multiply by.', '20% is one fifth.']) {
    expect(JSON.stringify(lesson)).toContain(note);
  }
});

it('makes one lesson from a description, and none from a bare name', async () => {
  const lessons = await lessonsFor(DESCRIBED_SKILL);
  expect(lessons).toMatchObject([
    [{ text: DESCRIBED_SKILL.description }, { type: 'task' }, { heading: 'Reflect' }],
  ]);
  expect(await lessonsFor(BARE_SKILL)).toEqual([]);
});

it('can make every lesson and portfolio that it lists, however empty or long the notes', async () => {
  const text = fc.constantFrom('', ' ', 'Short.', 'One sentence. '.repeat(200), 'x'.repeat(2000));
  const lesson = fc.record({
    title: text,
    outcome: text,
    keyPoints: fc.array(text),
    keywords: fc.array(fc.record({ word: text, meaning: text })),
    misconceptions: fc.array(fc.record({ belief: text, correction: text })),
  });
  const curriculumLessons = fc.array(lesson, { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(
      fc.record({ id: fc.constant('s'), name: text, description: text, curriculumLessons }),
      async (skill) => {
        for (const blocks of await lessonsFor(skill))
          expect(lessonSchema.shape.blocks.safeParse(blocks).error).toBeUndefined();
        const skills = Array.from({ length: MOST_CONCEPTS_IN_A_MODULE }, () => skill);
        const brief = await studyGuideAuthor.writeBrief({ course, id: 'p', type: 'portfolio', skills });
        expect(briefSchema.safeParse(brief).error).toBeUndefined();
      },
    ),
  );
});
