import { modelAuthor } from '@stepwell/backend/courses/modelAuthor/modelAuthor';
import { textOf } from '@stepwell/backend/model/model';
import { Tiktoken } from 'js-tiktoken/lite';
import ranks from 'js-tiktoken/ranks/cl100k_base';
import { describe, expect, it } from 'vitest';

const SMALL_CONTEXT = 4000;
const tokenizer = new Tiktoken(ranks);
const course = { title: 'Functional Skills Qualification in Mathematics', level: '2' };
const many = (length, make) => Array.from({ length }, (_, place) => make(place));

async function promptFor(write) {
  let sent;
  const reply = (prompt) => Promise.reject((sent = prompt));
  await write(modelAuthor({ id: 'any', reply })).catch(() => {});
  return sent;
}

/** More notes than any source has, on a subject that calls for the longest formats. */
function longSkill(subject) {
  const line = (place) => `Point ${place} is about ${subject}, as they are used at work.`;
  const curriculumLessons = many(24, (place) => ({
    title: `Lesson ${place} on this subject`,
    outcome: line(place),
    keyPoints: many(12, line),
    keywords: many(8, (word) => ({ word: `Term ${word}`, meaning: line(word) })),
    misconceptions: many(4, (each) => ({ belief: line(each), correction: line(each) })),
  }));
  return { id: 'skill', name: 'A long unit', description: many(40, line).join(' '), curriculumLessons };
}

function questionsOn(skill, purpose) {
  const lesson = purpose === 'bank' ? { id: 'l', title: skill.curriculumLessons[0].title } : null;
  const slots = many(3, () => ({
    conceptId: skill.id,
    difficulty: 2,
    lesson,
    lastProblem: skill.description,
  }));
  const avoid = many(60, () => skill.description);
  return (author) => author.writeQuestions({ course, purpose, skills: [skill], slots, avoid });
}

describe.each([
  'calculating with a graph, a number line, the total cost and types of scales',
  'the area of a triangle on a map, and how to calculate a ratio or a bearing',
  'a hazard, safety signs, a graph and kinds of spelling in a sentence',
])('with long notes on %s', (subject) => {
  const skill = longSkill(subject);
  const lessonTitles = skill.curriculumLessons.map(({ title }) => title);
  const skills = many(6, () => skill);
  it.each([
    ['a lesson', (author) => author.writeLesson({ course, skill, lessonTitles, place: 12 })],
    ...['bank', 'sealed', 'placement'].map((purpose) => [
      `${purpose} questions`,
      questionsOn(skill, purpose),
    ]),
    ['a brief', (author) => author.writeBrief({ course, id: 'b', type: 'practical', skills })],
    ['a skill list', (author) => author.draftSkills({ ...course, ...skill, skills: many(200, () => skill) })],
  ])('the prompt for %s and its reply fit a small model’s context', async (_, write) => {
    const prompt = await promptFor(write);
    expect(tokenizer.encode(textOf(prompt)).length + prompt.maxTokens).toBeLessThanOrEqual(SMALL_CONTEXT);
  });
});

it('sends only the formats that a batch’s subject calls for', async () => {
  const textFor = async (subject) => textOf(await promptFor(questionsOn(longSkill(subject), 'bank')));
  const formats = ['"type":"fraction"', 'kind:"fraction"', 'write a template', '"type":"correct"'];
  const [maths, english] = await Promise.all(['adding a fraction', 'spelling'].map(textFor));
  expect(formats.map((format) => maths.includes(format))).toEqual([true, true, true, false]);
  expect(formats.map((format) => english.includes(format))).toEqual([false, false, false, true]);
});
