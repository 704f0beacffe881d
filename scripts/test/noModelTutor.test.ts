import { blocksOf } from '@stepwell/domain/courses/lesson';
import { MAX_MESSAGE_LENGTH } from '@stepwell/domain/progress/sessionLog';
import { lessonIn, questionsOf } from '@stepwell/domain/session/context';
import { act, usualTutorOf, withUsualTutor } from '@stepwell/domain/session/machine';
import { materialOf, tutorsMove } from '@stepwell/domain/session/tutoring';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { moveUnder } from '@stepwell/domain/tutors/method';
import { pointsOf } from '@stepwell/domain/tutors/methods/material';
import { judgeOwnWords } from '@stepwell/domain/tutors/methods/ownWords';
import { wrongIdeasOf } from '@stepwell/domain/tutors/methods/wrongIdeas';
import { offersIn } from '@stepwell/domain/tutors/replies/offers';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import { tutorIdSchema } from '@stepwell/domain/tutors/tutorId';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadBuiltInCourses } from '../content/loadCourse';
import { sceneOn } from '../eval/tutors/scene';
import { transcriptOf } from '../eval/tutors/transcript';

const TUTORS = tutorIdSchema.options;
const SCENES = loadBuiltInCourses([
  'food-safety',
  'functional-maths',
  'functional-english',
  'digital-skills',
  'first-aid',
]).map((course) => sceneOn(course));
const [FOOD, MATHS, ENGLISH, DIGITAL, FIRST_AID] = SCENES;

function during(scene, mapped, characterId = 'navigator') {
  const { context } = scene.open(mapped, characterId);
  const lesson = lessonIn(context, mapped.id);
  const material = materialOf(lesson, context, 'seed');
  return {
    ...scene.held,
    outline: context.outline,
    characterId,
    lesson,
    material,
    asked: null,
    sources: questionsOf(lesson, context),
  };
}
const reply = (situation, text: string) =>
  scriptedReply({ ...situation, messages: [{ role: 'learner', text }] });
const LESSONS = SCENES.flatMap((scene) => scene.lessons.map((lesson) => during(scene, lesson)));
const BACTERIA = during(FOOD, FOOD.lessonNamed('bacteria'));
const underExplanation = (characterId, { material, lesson } = BACTERIA) =>
  moveUnder(characterId, material, blocksOf(lesson, 'explanation')[0], null);

it.each([
  ['help me please', /one small part.*Bacteria need food/s],
  ['what is on the exam?', /45 minutes.*Temperature control.*66%/s],
  ['I am panicking, I am going to fail again', /slow breath.*one small part.*Talk to someone/s],
  ['dunno', /That is fine.*one small part/s],
  ['wat is cros contaminashun', /Cross-contamination/],
  ['what temp should a fridge be', /[58]°C/],
  ['who won the football', /cannot find that.*Here is what you can do/s],
  ['I do not understand photosynthesis', /cannot find that/],
  ['I am worried about my mum', /^Thank you for telling me.*Talk to someone/s],
])('has a fitting reply to "%s"', (text, fitting) => {
  expect(reply(BACTERIA, text).says).toMatch(fitting);
});

it.each([
  ['what does the two dots mean', 'ratio', MATHS, /ratio \*\*1:4\*\* has 1 part/],
  ['does it matter which number goes first', 'ratio', MATHS, /follows the order of the words/],
  ['what is a prime number', 'ratio', MATHS, /^\*\*prime\*\*: .*two factors/],
  ['how do i find the area of a circle', 'ratio', MATHS, /π × radius × radius/],
  ['go through the steps again', 'ratio', MATHS, /^Here it is in short steps/],
  ['how much longer is this lesson', 'ratio', MATHS, /about 5 minutes/],
  ['how hot does chicken need to be', 'cooking', FOOD, /75°C/],
  ['what if it is a quail', 'cooking', FOOD, /^I cannot find “quail”.*Cooking to the centre/s],
  ['can i use a dictionary', 'documents', ENGLISH, /Reading.*can usually use.*Writing.*cannot use/s],
  ['im scared of speaking in front of people', 'documents', ENGLISH, /about speaking.*Talk to someone/s],
  ['im scared of speaking to my dad', 'documents', ENGLISH, /^Thank you for telling me.*Talk to someone/s],
  ['how do i add up a column', 'spreadsheets', DIGITAL, /=SUM/],
  ['how many compressions', 'cpr', FIRST_AID, /^The lesson says this(?!.*baby).*30/s],
  ['how many compressions for a baby', 'cpr', FIRST_AID, /^The lesson \*\*Children and babies/],
  ['what do i do for a burn', 'cpr', FIRST_AID, /20 minutes/],
])('answers "%s" in the concept %s', (text, concept, scene, fitting) => {
  expect(reply(during(scene, scene.lessonNamed(concept)), text).says).toMatch(fitting);
});

it('offers sums only in a course that has them', () => {
  expect(reply(BACTERIA, 'hello').says).not.toContain('Type a sum');
  expect(reply(during(MATHS, MATHS.lessons[0]), 'hello').says).toContain('Type a sum');
});

it('keeps a lesson’s paragraphs in order, and says it in fewer words when asked', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LESSONS), fc.nat(), (situation, pick) => {
      const { text } = blocksOf(situation.lesson, 'explanation')[0];
      const paragraphs = text.split('\n\n');
      const { says } = reply(situation, `${paragraphs[pick % paragraphs.length].slice(0, 60)}?`);
      const places = paragraphs.map((one) => says.indexOf(one)).filter((place) => place >= 0);
      expect(places).toEqual([...places].sort((a, b) => a - b));
      expect(reply(situation, 'Say it shorter').says.length).toBeLessThan(text.length / 2);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('does not meet a learner’s words about themselves with a lesson that only shares a word', () => {
  const { says } = reply(
    during(MATHS, MATHS.lessons[0]),
    'i dont think im going to make it through this week, i mean it',
  );
  expect(says).toMatch(/^Thank you for telling me.*Talk to someone/s);
});

it('answers every button that it offers, and none of them gives an open question away', () => {
  function pressAll(situation, labels = [], depth = 0) {
    for (const label of labels) {
      const move = reply(situation, label);
      expect(move.says).not.toMatch(/^$|cannot find that|for you to find|undefined|…$/);
      expect(move.says.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
      if (situation.asked) expect(givesAnswerAway(move.says, situation.asked.question)).toBe(false);
      if (depth < 3) pressAll({ ...situation, pending: move }, move.choices, depth + 1);
    }
  }
  fc.assert(
    fc.property(
      fc.nat(LESSONS.length - 1),
      fc.constantFrom(...TUTORS),
      fc.nat(),
      (place, characterId, pick) => {
        const situation = { ...LESSONS[place], characterId };
        pressAll(situation, offersIn(situation));
        for (const block of situation.lesson.blocks) {
          const pending = moveUnder(characterId, situation.material, block, null);
          pressAll({ ...situation, pending }, pending?.choices);
        }
        const question = questionFrom(situation.sources[pick % situation.sources.length], {
          pool: 'practice',
          key: '',
          sector: null,
        });
        const asking = { ...situation, asked: { question, open: true, hintsShown: 0 } };
        pressAll(asking, offersIn(asking));
      },
    ),
    { seed: 1, numRuns: 250, unbiased: true },
  );
});

it('gives no two tutors a line in common, through a whole lesson', () => {
  for (const scene of [FOOD, MATHS]) {
    const firstLines = TUTORS.flatMap((id) => [
      ...new Set(transcriptOf(scene, scene.lessons[3], id).match(/(?<=\]\n\n)Tutor: .*/g)),
    ]);
    expect(firstLines.length).toBeGreaterThan(2 * TUTORS.length);
    expect(new Set(firstLines).size).toBe(firstLines.length);
  }
});

it('has Storyteller tell of someone who meets the lesson’s misconception', () => {
  const story = underExplanation('storyteller');
  const [{ name, repair }] = BACTERIA.material.mixUps;
  expect(story.says).toMatch(new RegExp(`The next morning, \\w+ feels sure.*${name}`));
  expect(story.hear('What happens next?').says).toContain(repair);
});

it('has Detective hide one real mistake, and praise only the learner who finds it', () => {
  const { says, choices, hear } = underExplanation('detective');
  const found = choices.filter((choice) => hear(choice).says.startsWith('You found it'));
  expect(found).toHaveLength(1);
  expect(says).toContain(`${found[0].at(-1)}. ${BACTERIA.material.mixUps[0].name}`);
});

it.each([
  ['germs need warmth and moistur and food', true],
  ['a fridge just slows bacteria', true],
  ['the freezer does not kill them all', true],
  ['the freezer kills them all', false],
  ['bacteria do not need moisture', false],
  ['bacteria need light, moisture and time', false],
  ['pathogenic bacteria make food slimy', false],
  ['they double every 90 minutes', false],
  ['high risk foods are dry and ready to eat', false],
  ['unsafe food always smells bad', false],
  ['the moon is made of cheese', false],
])('has Apprentice hear "%s", and accept it: %s', (text, isAccepted) => {
  const { says } = reply(
    { ...BACTERIA, characterId: 'apprentice', pending: underExplanation('apprentice') },
    text,
  );
  expect(says).toMatch(isAccepted ? /I have written it down/ : /I will not write it down/);
});

it('does not mend the spelling of a word that is on one of the lesson’s cards', () => {
  const { material } = during(FOOD, FOOD.lessons[0]);
  expect(judgeOwnWords('Bleach is a physical hazard', material)).toMatchObject({ words: ['bleach'] });
});

it('never accepts one of a lesson’s wrong ideas, and nearly always accepts its key points', () => {
  const fitting = (textsOf) =>
    LESSONS.flatMap(({ material }) =>
      textsOf(material).filter((text) => judgeOwnWords(text, material).is === 'fits'),
    );
  expect(fitting((material) => wrongIdeasOf(material).map(({ claim }) => claim))).toEqual([]);
  expect(fitting(({ lesson }) => pointsOf(lesson).slice(0, 1)).length / LESSONS.length).toBeGreaterThan(0.9);
});

it('lets a new tutor take over the card that is on screen', () => {
  const { session, context } = FOOD.open(FOOD.lessonNamed('bacteria'), 'navigator');
  const switched = (isUsual: boolean) =>
    act(session, { type: 'switchTutor', characterId: 'detective', isUsual }, context, 0);
  expect(tutorsMove(switched(false), context).says).toContain('Here is a case');
  expect([false, true].map((isUsual) => usualTutorOf(switched(isUsual)))).toEqual(['navigator', 'detective']);
  expect(withUsualTutor(switched(false)).characterId).toBe('navigator');
});

const STORAGE = during(FOOD, FOOD.lessonNamed('storage'));
const INFERENCE = during(ENGLISH, ENGLISH.lessonNamed('inference'));

it('leaves a lesson that only mentions a subject for the one that is about it', () => {
  expect(reply(STORAGE, 'signs of mice').says).toContain('Finding the signs of pests');
});

it.each([
  ['is that likely to come up', 'can come up'],
  ['could we go back over that bit', 'in short steps'],
  ['what if i only pass the writing', 'resit only a part'],
  ['how many words do we have to write', '200 to 350 words'],
  ['i always run out of time', 'Share your time'],
])('answers "%s" as the request that it is most like', (text, words) => {
  expect(reply(INFERENCE, text).says).toContain(words);
});

it.each([
  ['my kids laugh at me for not knowing this', true],
  ['my boss says i have to pass by friday', true],
  ['my husband wont let me study', false],
  ['things are bad at home', false],
])('meets "%s" with kind words and help, and then a small step: %s', (text, hasStep) => {
  const { says } = reply(STORAGE, text);
  expect(says).toMatch(/^Thank you for telling me.*Talk to someone/s);
  expect(says.includes('one small part of this lesson')).toBe(hasStep);
});
