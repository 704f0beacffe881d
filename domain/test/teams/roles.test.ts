import fc from 'fast-check';
import { expect, it } from 'vitest';
import { validityOf } from '../../src/teams/inspection';
import { managersOf, roleIn, staffOf, withRole } from '../../src/teams/roles';

it('gives each person one role at most, and refuses only the loss of the last manager', () => {
  const anyChange = fc.tuple(fc.constantFrom(...'abcd'), fc.constantFrom('manager', 'assessor', null));
  fc.assert(
    fc.property(fc.array(anyChange), (changes) => {
      let staff = { managerId: 'a', otherManagerIds: [], assessorIds: [] };
      for (const [uid, role] of changes) {
        const after = withRole(staff, uid, role);
        expect(after === null).toBe(role !== 'manager' && managersOf(staff).join() === uid);
        if (!after) continue;
        const others = (team) => staffOf(team).filter((person) => person.uid !== uid);
        expect([roleIn(after, uid), others(after)]).toEqual([role, others(staff)]);
        expect(staffOf(after)).toHaveLength(others(after).length + (role ? 1 : 0));
        staff = after;
      }
    }),
  );
});

it.each([
  [null, 'Valid'],
  ['2027-02-01', 'Valid'],
  ['2027-01-31', 'Expiring'],
  ['2027-01-01', 'Expiring'],
  ['2026-12-31', 'Expired'],
])('on 1 January 2027, a pass that lasts until %s is %s', (validUntil, validity) => {
  expect(validityOf({ validUntil }, '2027-01-01')).toBe(validity);
});
