import { z } from 'zod';
import { bulleted, countOf } from '../../core/wording';
import { diagramFaults } from '../../diagrams/diagram';
import { scene } from '../../diagrams/kinds/scene';
import { placedThings } from '../../diagrams/scene/slots';
import { thingSchema } from '../../diagrams/scene/things';
import { singlesOut } from '../../tutors/statedTexts';
import { spokenChoices } from '../../voice/spokenAnswer';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { lettered } from '../letters';
import { judgeFinds, luckOfFinding, withPicksSaid } from './finding';

const { backdrop } = scene.schema.shape;
const things = z.array(thingSchema);

const schema = written('hazards', { backdrop, hazards: things.min(1).max(6), safe: things.min(2).max(10) });
type Ask = z.infer<typeof schema>;

/** In the order of the alphabet, so that where a thing stands says nothing about whether it is safe. */
const sceneOf = (question: Ask) => ({
  backdrop: question.backdrop,
  things: [...question.hazards, ...question.safe].sort(),
});

const wordsFor = (question: Ask, list: 'hazards' | 'safe') =>
  placedThings(sceneOf(question)).flatMap(({ thing, words }) =>
    question[list].includes(thing) ? words : [],
  );

/** The response is the name of each thing that was tapped. */
export const hazards = questionKind(
  schema,
  shownAs('hazards', { backdrop, things, count: z.number().int() }),
  {
    strength: 'patterns',
    show: (question) => ({ ...sceneOf(question), count: question.hazards.length }),
    direction: ({ count }) => `Choose ${countOf(count, 'thing')} in the picture.`,
    missing: (shown, response) =>
      shown.things.filter((thing) => response.includes(thing)).length === shown.count
        ? null
        : `Choose ${countOf(shown.count, 'thing')}.`,
    judge: (question, response) => judgeFinds(question.hazards, response, question.hazards.length),
    answer: (question) => bulleted(wordsFor(question, 'hazards')),
    spoken: (shown) => lettered(placedThings(shown).map(({ words }) => words)),
    askAloud: (_, soFar) =>
      soFar.length === 0 ? 'Say the letter of each one.' : 'Which others do you choose?',
    hear(shown, said, soFar) {
      const placed = placedThings(shown);
      const named = spokenChoices(
        said,
        placed.map(({ words }) => words),
      );
      const picks = placed.filter(({ words }) => named.includes(words)).map(({ thing }) => thing);
      return withPicksSaid(soFar, picks, shown.count);
    },
    leaks: (question, reply) =>
      singlesOut(reply, wordsFor(question, 'hazards'), wordsFor(question, 'safe'), question.prompt),
    faults: (question) => diagramFaults({ kind: 'scene', title: question.prompt, ...sceneOf(question) }),
    luck: ({ hazards: { length }, safe }) => luckOfFinding(length, length, length + safe.length),
    rightResponse: (question) => question.hazards,
    wrongResponse: (question) => [...question.safe.slice(0, 1), ...question.hazards.slice(1)],
  },
);
