import { withSkillIds } from '@stepwell/domain/goals/drafting';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const listed = [
  { id: 'tills', name: 'Operate tills' },
  { id: 'stock', name: 'Count stock' },
];
const idsOf = (drafted) => withSkillIds(drafted, listed, (place) => `new-${place}`).map(({ id }) => id);

it('keeps the id of a skill that is repeated or named, and ignores a guess that was never made', () => {
  expect(
    idsOf([
      { name: 'Greet people', guess: 'Smile' },
      { name: 'operate  tills.' },
      { name: 'Take stock', guess: 'Count stock' },
    ]),
  ).toEqual(['new-0', 'tills', 'stock']);
});

it('never gives one id to two skills, or drops the id of a repeated name', () => {
  const name = fc.constantFrom('Operate tills', 'Count stock', 'Greet people');
  fc.assert(
    fc.property(fc.array(fc.record({ name, guess: fc.option(name) })), (drafted) => {
      const ids = idsOf(drafted);
      expect(new Set(ids).size).toBe(drafted.length);
      for (const skill of listed)
        if (drafted.some((each) => each.name === skill.name)) expect(ids).toContain(skill.id);
    }),
  );
});
