import { Failure } from '@stepwell/domain/core/failure';
import { changeTeam, type TeamChange } from '@stepwell/domain/teams/changes';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { managedTeam } from './access';
import { assign, assignTogether, finishDelivery, moveDueDate, withdraw } from './assignments';
import { carryOver } from './carryOver';
import { closeTeam, createTeam, eraseTeam, renameTeam, replaceCode } from './lifecycle';
import { letBackIn, removeMember } from './members';
import { startOwnRenewals } from './memberViews';
import { refreshName } from './names';
import { observe, strikeOut } from './observations';
import { decide } from './reviews';
import { handOver, setRole } from './staff';
import { waitingWorkEndedBy } from './waitingWork';

export function makeChangeTeam(ports: CoursePorts) {
  return endpoint(changeTeam, async ({ uid }, change) => {
    if (change.action === 'startMyRenewals') return { renewed: await startOwnRenewals(ports, uid) };
    const waitingWork = await waitingWorkEndedBy(ports.db, uid, change);
    if (waitingWork > 0) return { waitingWork };
    await apply(ports, uid, change);
    return {};
  });
}

async function apply(
  ports: CoursePorts,
  uid: string,
  change: Exclude<TeamChange, { action: 'startMyRenewals' }>,
): Promise<void> {
  const { db } = ports;
  switch (change.action) {
    case 'create':
      return createTeam(ports, uid, change);
    case 'rename':
      return renameTeam(ports, uid, change);
    case 'replaceCode':
      return replaceCode(ports, uid, change);
    case 'handOver':
      return handOver(ports, uid, change);
    case 'setRole':
      return setRole(ports, uid, change);
    case 'close':
      await managedTeam(db, uid, change.teamId);
      return closeTeam(ports, change.teamId);
    case 'erase':
      if (!(await managedTeam(db, uid, change.teamId)).closedOn) {
        throw new Failure('conflict', 'Close the team before you delete it.');
      }
      return eraseTeam(ports, change.teamId);
    case 'removeMember':
      await managedTeam(db, uid, change.teamId);
      await removeMember(ports, change.teamId, change.memberId, { removed: change.memberId !== uid });
      // Someone who is removed must not go on reading the team as its manager or assessor.
      if (change.memberId !== uid) await setRole(ports, uid, { ...change, action: 'setRole', role: null });
      return;
    case 'letBackIn':
      return letBackIn(ports, uid, change);
    case 'leave':
      return removeMember(ports, change.teamId, uid);
    case 'assign':
      return assign(ports, uid, change);
    case 'assignTogether':
      return assignTogether(ports, uid, change);
    case 'carryOver':
      return carryOver(ports, uid, change);
    case 'moveDueDate':
      return moveDueDate(ports, uid, change);
    case 'withdraw':
      return withdraw(ports, uid, change);
    case 'finishDelivery':
      return finishDelivery(ports, uid, change);
    case 'decide':
      return decide(ports, uid, change);
    case 'observe':
      return observe(ports, uid, change);
    case 'strikeOut':
      return strikeOut(ports, uid, change);
    case 'refreshMyName':
      return refreshName(ports, uid);
  }
}
