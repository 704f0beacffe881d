import { expect, it } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { sessionSchema } from '../../src/session/state';
import { readDrawnId } from '../../src/templates/drawnId';
import { sit } from '../session/player';

const RATIO = 'functional-maths-ratio';

it('never runs out in a long session, and remembers each template rather than each draw', () => {
  const stages = Array.from({ length: 25 }, () => ({ kind: 'revise' as const, id: RATIO, title: 'Ratio' }));
  const learner = sit({
    content: loadCourse('functional-maths'),
    stages,
    context: { lessons: [], sector: 5 },
  });
  learner.playUntil('end');

  const asked = learner.session.asked.map(({ question }) => question);
  const drawn = asked.flatMap(({ id }) => readDrawnId(id) ?? []);
  expect(asked.length).toBeGreaterThanOrEqual(25);
  expect(new Set(asked.map(({ prompt }) => prompt)).size).toBe(asked.length);
  expect(new Set(drawn.map(({ id }) => id)).size).toBeGreaterThanOrEqual(6);
  expect(drawn.every(({ sector }) => sector === 5)).toBe(true);
  expect(sessionSchema.parse(JSON.parse(JSON.stringify(learner.session))).asked).toEqual(
    learner.session.asked,
  );

  const remembered = learner.count().after.concepts[RATIO]?.memory.practice.questions ?? [];
  expect(remembered.map(({ id }) => id)).toContain(drawn.at(-1)?.id);
  expect(remembered.filter(({ id }) => readDrawnId(id))).toEqual([]);
});
