import type { LessonNotes } from '@stepwell/backend/courses/author';
import type { SkillNotes } from '@stepwell/domain/catalogue/goal';
import { bulleted, shortened } from '@stepwell/domain/core/wording';
import type { Block } from '@stepwell/domain/courses/lesson';

interface GuideLesson {
  title: string;
  blocks: Block[];
}

const LONGEST_LINE = 400;
const LONGEST_PASSAGE = 1200;
const MOST_POINTS = 5;

const isWritten = (text: string) => text.trim() !== '';
const passage = (text: string) => shortened(text, LONGEST_PASSAGE);
const lines = (texts: string[]) => texts.slice(0, MOST_POINTS).map((text) => shortened(text, LONGEST_LINE));

/** One lesson for each of the curriculum's, or else one from the description, or else none. */
export function guideLessons({ name, description, curriculumLessons }: SkillNotes): GuideLesson[] {
  const taught = curriculumLessons.filter(({ keyPoints }) => keyPoints.some(isWritten));
  if (taught.length > 0) return taught.map(fromCurriculum);
  return isWritten(description) ? [fromDescription(name, description.trim())] : [];
}

function fromCurriculum({ title, outcome, keywords, misconceptions, ...notes }: LessonNotes): GuideLesson {
  const keyPoints = notes.keyPoints.filter(isWritten);
  const meanings = keywords.map(({ word, meaning }) => `${word}: ${meaning}`);
  const mistakes = misconceptions.flatMap(({ belief, correction }) => [
    `The mistake: ${belief}`,
    `What helps: ${correction}`,
  ]);
  const aim = `The aim of this lesson: ${outcome || title}`;
  const sections = [
    { heading: 'Key points', lead: aim, points: keyPoints },
    { heading: 'Key words', lead: 'These words have a special meaning here.', points: meanings },
    { heading: 'Common mistakes', lead: 'Many people get this wrong at first.', points: mistakes },
  ].filter(({ points }) => points.length > 0);

  const explanations = sections.map(({ heading, lead, points }, place): Block => {
    const next = sections[place + 1]?.points ?? keyPoints;
    return {
      type: 'explanation',
      heading,
      text: passage(`${lead}\n\n${bulleted(points)}`),
      plain: [...lines([lead]), ...lines(points)],
      anotherWay: passage(`Read it beside these notes.\n\n${bulleted(next)}`),
    };
  });
  const recall: Block = {
    type: 'task',
    heading: 'Say it from memory',
    instruction:
      'Look away from the screen. Say or write the key points in your own words. Then check them. Which one was hardest, and why?',
    lookFor: lines(keyPoints),
  };
  return { title, blocks: [...explanations, recall, { type: 'recap', points: lines(keyPoints) }] };
}

function fromDescription(name: string, description: string): GuideLesson {
  const sentences = lines(description.split(/(?<=[.!?])\s+(?=\p{Lu})/u));
  const blocks: Block[] = [
    {
      type: 'explanation',
      heading: 'What this skill covers',
      text: passage(description),
      plain: ['This is what the skill covers.', ...sentences],
      anotherWay: passage(
        `Picture someone who does this well. What would you see them do?\n\n${bulleted(sentences)}`,
      ),
    },
    {
      type: 'task',
      heading: 'Put it to use',
      instruction: passage(
        `Think of a real situation that needs this skill: **${name}**. Write three steps that you would take.`,
      ),
      lookFor: lines([
        'Three steps, in order.',
        ...sentences.map((sentence) => `Your steps fit this: ${sentence}`),
      ]),
    },
    {
      type: 'task',
      heading: 'Reflect',
      instruction:
        'Which step are you least sure about? Decide how you will find out more. You could ask someone who does this work, or read official guidance.',
      lookFor: ['One thing that you still need to learn.', 'Where you will learn it.'],
    },
  ];
  return { title: name, blocks };
}
