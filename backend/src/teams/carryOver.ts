import {
  ATTEMPTS,
  attemptSchema,
  hasAcceptedFiles,
  submissionSchema,
  verdictOf,
} from '@stepwell/domain/assessments/attempt';
import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import {
  OPEN_STATUSES,
  pathwayPath,
  PATHWAYS,
  pathwaySchema,
  type Pathway,
} from '@stepwell/domain/pathways/pathway';
import { pathwayProgressSchema } from '@stepwell/domain/progress/state';
import { earlierWorkFor, type EarlierWork } from '@stepwell/domain/teams/carryOver';
import type { Change } from '@stepwell/domain/teams/changes';
import { nextAttemptNumber, readAttemptContext } from '../assessments/attempts';
import { countAttempt } from '../assessments/settle';
import { ifReadable, inAccountTransaction, ownRef, parsedById, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { progressRefs } from '../progress/records';
import { puttingAway } from './memberPathways';
import { assignedCourse, recount } from './recount';
import { queueForReview } from './reviewQueue';
import { readEach, teamRefs } from './store';

/** Only the member can ask for this, because it shows the team work that was their own. It is safe to repeat. */
export async function carryOver(ports: CorePorts, uid: string, change: Change<'carryOver'>): Promise<void> {
  const { db, now } = ports;
  const key = { teamId: change.teamId, id: change.assignmentId };
  if (!(await teamRefs(db, key.teamId).members.doc(uid).get()).exists)
    throw new Failure('forbidden', 'You are not in this team.');
  const [pathwayCourse, progress, open] = await Promise.all([
    assignedCourse(db, key, uid),
    progressRefs(db, uid).pathways.get(),
    readEach(pathwaySchema, userRef(db, uid).collection(PATHWAYS).where('status', 'in', OPEN_STATUSES)),
  ]);
  if (!pathwayCourse)
    throw new Failure('conflict', 'This training is finished, or is no longer assigned to you.');
  const earlier = earlierWorkFor(
    pathwayCourse,
    { pathways: parsedById(pathwayProgressSchema, progress.docs) },
    open,
  );
  if (!earlier) return;

  for (const copy of earlier.copies) await ownRef(db, uid, pathwayPath(copy.id)).update(puttingAway(copy));
  for (const source of change.withEvidence ? earlier.evidence : [])
    await handInAgain(ports, pathwayCourse.pathway, source);
  await recount(db, key, { uid, on: ukDateOf(now()), lessonIds: earlier.lessonIds });
}

/** Sends the latest work at one task for sign-off, with its words and files and none of its marks. */
function handInAgain(
  ports: CorePorts,
  { id: pathwayId, userId }: Pathway,
  source: EarlierWork['evidence'][number],
) {
  const { db, now } = ports;
  const attempts = userRef(db, userId).collection(ATTEMPTS);
  const key = { userId, pathwayId, assessmentId: source.assessmentId };
  return inAccountTransaction(db, userId, async (transaction) => {
    const { docs } = await transaction.get(
      attempts.where('pathwayId', '==', source.pathwayId).where('assessmentId', '==', source.assessmentId),
    );
    const [latest] = docs
      .flatMap((stored) => ifReadable(attemptSchema, stored) ?? [])
      .filter(hasAcceptedFiles)
      .sort((a, b) => b.number - a.number);
    const context = await readAttemptContext(db, key, transaction);
    if (!latest || !context.pathway.assignment || (await nextAttemptNumber(db, key, transaction)) > 1) return;

    const attempt = attemptSchema.parse({
      ...submissionSchema.parse(latest),
      ...verdictOf({ status: 'needsReview', reviewReason: 'signOff' }),
      id: attempts.doc().id,
      pathwayId,
      number: 1,
      guide: latest.guide,
      submittedAt: now(),
      receivedAt: now(),
      localDate: ukDateOf(now()),
    });
    await countAttempt(ports, transaction, attempt, context);
    queueForReview(db, transaction, { ...context, attemptId: attempt.id, submittedAt: attempt.submittedAt });
  });
}
