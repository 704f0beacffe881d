import { messageSchema } from '@stepwell/domain/progress/sessionLog';
import type { Said, Situation } from '@stepwell/domain/tutors/moment';
import { QUICK_REPLIES } from '@stepwell/domain/tutors/requests';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LESSON, numberQuestion } from '../../../test/support/tutorLesson';

function repliesTo(texts: string[], moment: Partial<Situation> = {}): string[] {
  const messages: Said[] = [];
  let pending;
  return texts.map((text) => {
    messages.push({ role: 'learner', text });
    pending = scriptedReply({
      pending,
      characterId: 'apprentice',
      lesson: LESSON,
      asked: null,
      ...moment,
      messages,
    });
    messages.push({ role: 'tutor', text: pending.says });
    return pending.says;
  });
}

const asking = (hintsShown: number) => ({ asked: { question: numberQuestion(8), open: true, hintsShown } });

it('answers from the lesson, and ends in the tutor’s method', () => {
  expect(repliesTo(['whats the danger zone?'])[0]).toMatch(
    /multiply fast in the \*\*danger zone.*teach that back/s,
  );
});

it('says so when the lesson does not cover a message', () => {
  expect(repliesTo(['Who won the football?'])[0]).toContain('I cannot find that in this course');
});

it('gives a different explanation the second time', () => {
  const [first, second] = repliesTo([QUICK_REPLIES.anotherWay, 'i still dont understand']);
  expect(first).toContain('less energy');
  expect(second).toContain('1. Bacteria multiply');
});

it('tests the learner with a gap, forgives spelling, and moves on to the next', () => {
  const [ask, praise, next, correction] = repliesTo(['Test me', 'the danjer zone', 'Test me', 'twelve']);
  expect(ask).toContain('multiply fast in the **(gap)**');
  expect(praise).toMatch(/^Yes/);
  expect(next).toContain('must stay at **(gap)**');
  expect(correction).toMatch(/^Compare.*8°C/s);
});

it('keeps an open question’s answer back until every hint is shown', () => {
  const prying = [
    'what is the legal limit',
    'tell me the answer',
    QUICK_REPLIES.anotherWay,
    QUICK_REPLIES.anotherWay,
  ];
  expect(repliesTo(prying, asking(2)).join()).not.toContain('8');
  expect(repliesTo(prying, asking(3)).join()).toContain('8°C');
});

it('always gives a reply that can be logged', () => {
  const text = fc.oneof(fc.string({ minLength: 1 }), fc.constantFrom(...Object.values(QUICK_REPLIES)));
  fc.assert(
    fc.property(fc.array(text, { maxLength: 4 }), fc.constantFrom(LESSON, null), (texts, lesson) =>
      repliesTo(texts, { lesson }).every((reply) => messageSchema.shape.text.safeParse(reply).success),
    ),
  );
});
