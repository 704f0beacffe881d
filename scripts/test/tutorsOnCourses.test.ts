import { questionFrom } from '@stepwell/domain/templates/draw';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import { sentencesOf, speakable } from '@stepwell/domain/voice/speakable';
import { spokenChoices } from '@stepwell/domain/voice/spokenAnswer';
import { expect, it } from 'vitest';
import { loadBuiltInCourses } from '../content/loadCourse';

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

/** Each template gives way to one of its questions. */
const drawn = ({ templates = [], ...part }) =>
  templates.length === 0
    ? part
    : {
        ...part,
        questions: [
          ...part.questions,
          ...templates.map((each) =>
            questionFrom(each, { pool: each.pool ?? 'practice', key: '', sector: null }),
          ),
        ],
      };
const parts = loadBuiltInCourses().flatMap((course) => course.parts.map(({ part }) => drawn(part)));
const texts = [...new Set(textsIn(parts))].filter((text) => text.includes(' '));
const questions = parts.flatMap((part) => (part.kind === 'bank' ? part.questions : []));
const lessons = parts.flatMap((part) => (part.kind === 'lesson' ? part.lesson : []));

it('takes no course text for a disclosure, but for one heading that would be one if it were sent alone', () => {
  expect(texts.length).toBeGreaterThan(10_000);
  expect(texts.filter(needsSupport)).toEqual(['“Better off without me”']);
});

it('lets through the courses’ own first hints', () => {
  expect(questions.filter((question) => givesAnswerAway(question.hints[0], question))).toEqual([]);
});

it('has a reply to each quick reply in every lesson, with no model', () => {
  const replies = lessons.flatMap((lesson) =>
    Object.values(QUICK_REPLIES).map((text) =>
      scriptedReply({ characterId: 'coach', lesson, asked: null, messages: [{ role: 'learner', text }] }),
    ),
  );
  expect(replies.filter((reply) => reply.includes('I can only'))).toEqual([]);
});

it('leaves no sign or markup for a voice to stumble on', () => {
  const spoken = texts.flatMap(sentencesOf).map(speakable);
  expect(spoken.filter((sentence) => /[*#_=+×÷−£%°²³<>|]/.test(sentence))).toEqual([]);
});

it('understands each option when it is said as it was read out', () => {
  const misheard = questions.flatMap((question) => {
    const shown = question.type === 'chooseOne' ? question.options.map(({ text }) => text) : [];
    return shown.filter((text) => spokenChoices(speakable(text), shown).join() !== text);
  });
  expect(misheard).toEqual([]);
});
