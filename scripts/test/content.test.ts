import { conceptsOf } from '@stepwell/domain/courses/outline';
import { describe, expect, it } from 'vitest';
import { answerRunner } from '../../test/support/answerRunner';
import { contentCopy } from '../../test/support/contentCopy';
import { checkContent } from '../content/checkContent';
import { describeFaults } from '../content/contentFolder';
import { openLibrary } from '../content/library';
import { loadCourse } from '../content/loadCourse';
import { readTeaching, writtenConcepts } from '../content/readCourse';
import { checkTemplate } from '../content/rules/templateRules';
import { sizeFaults } from '../content/rules/sizeRules';

const library = openLibrary();
const COURSE = 'food-safety/course.yaml';
const PESTS = 'food-safety/concepts/pests.yaml';

it('still has the first four courses', () => {
  expect(library.courseSlugs()).toEqual(
    expect.arrayContaining(['adult-care', 'food-safety', 'functional-maths', 'team-leading']),
  );
});

it.each(library.courseSlugs())(
  '%s meets every rule',
  async (slug) => {
    // Each result is cached, so the check below is short.
    for (const template of writtenConcepts(readTeaching(library, slug)).flatMap(
      ({ templates }) => templates,
    )) {
      checkTemplate(template);
      await answerRunner();
    }
    const { courses, faults } = checkContent([slug], library);
    expect(describeFaults(faults)).toBe('');
    expect(courses).toHaveLength(1);
  },
  600_000,
);

describe('the check', () => {
  it('reports every fault at once, by file and field, and only to the courses that it touches', () => {
    const content = contentCopy();
    content.write('food-safety/concepts/law.yaml', 'label: [never closed');
    content.edit(COURSE, (course) => (course.serves = [{ jobs: ['Chef'], covers: 'all' }]));
    content.edit(PESTS, (concept) => {
      delete concept.summary;
      concept.questions[0].difficulty = 9;
      concept.lessons[0].blocks[0].anotherway = 'A misspelt field';
      concept.lessons[0].blocks.pop();
    });
    const faults = content.faults('food-safety');
    expect(faults).toMatch(/law\.yaml: .* \(1:\d+\)/);
    expect(faults).toContain(`${COURSE}: serves[1].covers:`);
    expect(faults).toContain(`${PESTS}: summary:`);
    expect(faults).toContain(`${PESTS}: questions[q1].difficulty:`);
    expect(faults).toContain(`${PESTS}: lessons[signs].blocks[1].anotherway: There is no such field.`);
    expect(faults).toContain(`${PESTS}: lessons[signs]: The lesson does not end with a recap block.`);
    expect(content.faults('team-leading')).toBe('');
  });

  it('draws the mocks that reading a course takes on trust', () => {
    const content = contentCopy();
    const file = 'food-safety/exam.yaml';
    const stated = content.load('food-safety').outline.exam;
    content.edit(file, (exam) => delete exam.typical);
    expect(content.load('food-safety').outline.exam.parts).toEqual(stated.parts);

    content.edit(file, (exam) => (exam.typical = { ...stated.typical, luck: 0 }));
    expect(content.faults('food-safety')).toContain(
      `${file}: typical: The mocks differ. Write { marks: 1, luck: 0.25,`,
    );
    content.edit(file, (exam) => (exam.parts[0].marks = 100));
    expect(content.faults('food-safety')).toMatch(/exam\.yaml: .* needs /);
  }, 60_000);

  it('refuses to lose a released lesson, concept or assessment', () => {
    const content = contentCopy();
    content.edit(PESTS, (concept) => (concept.lessons[0].id = 'renamed'));
    content.edit(COURSE, ({ modules }) => {
      modules[0].concepts = modules[0].concepts.filter((name) => name !== 'law');
      modules[1].id = 'renamed';
    });
    const faults = content.faults('food-safety');
    expect(faults).toContain('food-safety-pests-signs is one of the released lessons');
    expect(faults).toContain('food-safety-law is one of the released concepts');
    expect(faults).toContain('food-safety-clean-kitchen-quiz is one of the released assessments');
  });

  it('fails a statement that is not both taught and assessed', () => {
    const content = contentCopy();
    content.edit('food-safety/syllabus.yaml', (syllabus) => {
      syllabus.title = 'A syllabus';
      syllabus.statements = [
        { number: 'A', says: 'Sound', taughtIn: ['pests'], assessedBy: ['pests.q1'] },
        { number: 'B', says: 'Not taught' },
        { number: 'C', says: 'Not assessed', taughtIn: ['law'] },
        { number: 'D', says: 'Assessed on something else', taughtIn: ['law'], assessedBy: ['pests.q1'] },
      ];
    });
    const faults = content.faults('food-safety');
    expect(faults).not.toContain('statements[A]');
    expect(faults).toContain('statements[B].taughtIn: No concept teaches it.');
    expect(faults).toContain('statements[C].assessedBy: Nothing assesses it.');
    expect(faults).toContain('statements[D].assessedBy: pests.q1 is not');
    expect(faults).toContain('food-safety/haccp teaches no statement.');
  });

  it('refuses prerequisites that are missing, come later or go round in a circle', () => {
    const content = contentCopy();
    content.edit(PESTS, (concept) => (concept.requires = ['haccp', 'nowhere/nothing']));
    content.edit('food-safety/concepts/haccp.yaml', (concept) => (concept.requires = ['pests']));
    const faults = content.faults('food-safety');
    expect(faults).toContain('There is no concept at content/nowhere/concepts/nothing.yaml.');
    expect(faults).toContain('food-safety/pests requires food-safety/haccp, so it must come after it.');
    expect(faults).toContain(`${PESTS}: requires: These lead back to this concept.`);
  });

  it('refuses options that reward a trick', () => {
    const content = contentCopy();
    for (const name of library.namesIn('food-safety/concepts')) {
      content.edit(`food-safety/concepts/${name}.yaml`, ({ questions }) =>
        questions.forEach(({ options }) => options?.sort((a, b) => Number(!a.right) - Number(!b.right))),
      );
    }
    expect(content.faults('food-safety')).toContain('Always choosing the first option scores');
  });

  it('warns of a favourite length of option, and a favourite place in a text', () => {
    const content = contentCopy();
    const text = 'We open at six. [The fridge is warm.] The floor is dry. The bins are shut. All is tidy.';
    for (const name of library.namesIn('food-safety/concepts')) {
      content.edit(`food-safety/concepts/${name}.yaml`, ({ questions }) => {
        const choices = questions.filter(({ type }) => type === 'chooseOne');
        const { prompt, difficulty, hints, explanation } = choices[0];
        questions.push({ id: 'tapped', type: 'tap', text, prompt, difficulty, hints, explanation });
        for (const choice of choices)
          choice.options = ['The longest of all', 'The right one', 'Shorter', 'Least'].map(
            (option, place) => ({ text: option, right: place === 1, feedback: 'Look again.' }),
          );
      });
    }
    expect(content.warnings('food-safety')).toMatch(/second longest option scores.*second sentence scores/s);
  });
});

describe('a course', () => {
  it('has no part that is too large to store', () => {
    const checkOf = (bytes) => ({ id: 'maths', part: { kind: 'placement', questions: ['x'.repeat(bytes)] } });
    expect(sizeFaults([checkOf(600_000), checkOf(1_000_000)])).toEqual([expect.stringContaining('977 KB')]);
  });

  it('keeps its version through new wording, and gets another when it is rearranged', () => {
    const { id } = loadCourse('food-safety').outline;
    const content = contentCopy();
    content.edit(PESTS, (concept) => (concept.label = concept.lessons[0].title = 'New words'));
    content.edit(COURSE, (course) => (course.title = course.modules[0].title = 'New words'));
    expect(content.load('food-safety').outline.id).toBe(id);
    content.edit(COURSE, ({ modules }) => modules[0].concepts.push(modules[1].concepts.pop()));
    expect(content.load('food-safety').outline.id).not.toBe(id);
  });

  it('can list or require a concept of another, which keeps its id', () => {
    const content = contentCopy();
    content.edit(COURSE, ({ modules }) => modules[0].concepts.push('team-leading/feedback'));
    content.edit(PESTS, (concept) => (concept.requires = ['team-leading/feedback', 'team-leading/coaching']));
    const { outline, parts } = content.load('food-safety');
    expect(conceptsOf(outline).find(({ id }) => id === 'food-safety-pests').requires).toMatchObject([
      { id: 'team-leading-feedback', course: 'food-safety' },
      { id: 'team-leading-coaching', course: 'team-leading' },
    ]);
    const shared = ({ id }) => id === 'team-leading-feedback';
    expect(parts.filter(shared)).toEqual(loadCourse('team-leading').parts.filter(shared));
    expect(parts.filter(shared)).not.toEqual([]);
  });
});
