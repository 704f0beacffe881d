import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { canGiveUp } from '@stepwell/domain/session/answering';
import { speechOf } from '@stepwell/domain/session/speech';
import { tutorsMove } from '@stepwell/domain/session/tutoring';
import { directionsFor, SHOW_ANSWER } from '@stepwell/domain/session/wording';
import { tutorIdSchema } from '@stepwell/domain/tutors/tutorId';
import { buttonNamed } from '@stepwell/domain/voice/commands';
import { NOTHING_HEARD } from '@stepwell/domain/voice/hearing';
import { speakable } from '@stepwell/domain/voice/speakable';
import { understand } from '@stepwell/domain/voice/understand';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { FOOD, sit } from '../session/player';

/** A recogniser gives no capitals or punctuation. */
const asRecognised = (label: string) =>
  speakable(label)
    .toLowerCase()
    .replace(/[,.?!:“”‘"](?!\d)/g, '');

it('hears every button on every step of a real lesson, and names none that is not there', () => {
  const met = new Set<string>();
  const scenes = fc.record({
    content: fc.constantFrom(0, 1),
    tutor: fc.constantFrom(...tutorIdSchema.options),
    plan: fc.record({ stepByStep: fc.boolean(), pauseBeforeAnswer: fc.boolean() }),
  });
  const courses = [FOOD, loadCourse('functional-maths')];
  const property = fc.property(scenes, fc.infiniteStream(fc.boolean()), (scene, coins) => {
    const learner = sit({ ...scene, content: courses[scene.content] });
    const toss = () => coins.next().value;
    while (learner.at() !== 'end') {
      const { session, context } = learner;
      const { step } = session;
      const asking = step.kind === 'question' && !step.marked ? step : null;
      const { button, decline } = directionsFor(session, context);
      const labels = [
        button,
        decline,
        asking && canGiveUp(asking) && SHOW_ANSWER,
        ...(tutorsMove(session, context)?.choices ?? []),
      ].filter(Boolean);

      const open = asking && showQuestion(asking.question, session.id);
      for (const label of labels) {
        met.add(label);
        const phrase = toss() ? asRecognised(label) : `press ${asRecognised(label)} please`;
        expect(understand(phrase, open, NOTHING_HEARD, labels)).toEqual({ kind: 'button', label });
      }
      const named = speechOf(session, context).latest.match(
        /(?<=(?:You can say|”, or) “).+?(?=”(?:, or “|\.$))|(?<=or choose )Show.*(?=\.)/g,
      );
      expect(labels).toEqual(expect.arrayContaining(named ?? []));

      if (!asking) learner.do(decline && toss() ? 'decline' : 'next');
      else if (asking.nudge) learner.do(asking.nudge === 'unchanged' ? 'giveUp' : 'next');
      else {
        learner.do(
          { type: 'respond', response: (toss() ? rightResponse : wrongResponse)(asking.question) },
          1,
        );
        learner.do('next', 0);
      }
    }
  });
  fc.assert(property, { numRuns: 40, seed: 1, endOnFailure: true });
  expect([...met]).toEqual(
    expect.arrayContaining([SHOW_ANSWER, 'Finish', 'Start the quick check', 'Yes, check it', 'Note 1']),
  );
}, 60_000);

it.each([
  ['finish', 'Finish'],
  ['show me the answer', 'Show the answer'],
  ['carry on', 'No, carry on'],
  ['don’t skip', 'Do not skip'],
  ['note to', 'Note 2'],
  ['when do I finish', undefined],
  ['do not show the answer', undefined],
])('takes "%s" as the button %s', (phrase, label) => {
  const labels = ['Start the quick check', 'Finish', SHOW_ANSWER, 'No, carry on', 'Do not skip', 'Note 2'];
  expect(buttonNamed(phrase, labels)).toBe(label);
});
