import { addMonths } from 'date-fns/addMonths';
import { addDays, atLocalTime, localDateOf, type LocalDate } from '../core/dates';
import { isSameCourse } from '../courses/identity';
import type { Assignment, Terms } from './assignment';
import { RENEWAL_NOTICE_DAYS, type Completion, type Standing } from './standing';

type Months = Terms['renewMonths'];

/** Null for a pass that does not end. */
export function passEnd(completedOn: LocalDate, months: Months): LocalDate | null {
  return months && localDateOf(addMonths(atLocalTime(completedOn), months));
}

export const renewalStart = (dueOn: LocalDate) => addDays(dueOn, -RENEWAL_NOTICE_DAYS);

const endingOn = (dueOn: LocalDate | null) => ({ dueOn, renewOn: dueOn && renewalStart(dueOn) });

export function withPass(standing: Standing, completion: Completion): Standing {
  const { round, results, score, attempts, completedOn, late, validUntil } = completion;
  return {
    ...standing,
    round,
    results,
    score,
    attempts,
    completedOn,
    late,
    stage: 'passed',
    progress: 100,
    ...endingOn(validUntil),
  };
}

/** A pass under a new renewal period. A shorter one still leaves the usual notice, so it makes nobody overdue. */
export function onRenewalPeriod(standing: Standing, renewMonths: Months, today: LocalDate): Standing {
  const end = passEnd(standing.completedOn ?? today, renewMonths);
  const afterNotice = addDays(today, RENEWAL_NOTICE_DAYS);
  const earliest = standing.dueOn && standing.dueOn < afterNotice ? standing.dueOn : afterNotice;
  return { ...standing, renewMonths, ...endingOn(end && (end > earliest ? end : earliest)) };
}

/** A pass from another assignment counts if it is of this course, has not run out, and proves all that is asked. */
export function passThatCounts(passes: Completion[], assignment: Assignment, today: LocalDate) {
  const { id, courseId, renewMonths, extraProof, retake } = assignment;
  const isAsGood = (pass: Completion) =>
    isSameCourse(pass.courseId, courseId) &&
    [pass.validUntil, passEnd(pass.completedOn, renewMonths)].every((end) => end === null || end >= today) &&
    extraProof.every((type) => pass.results.some((result) => result.type === type));
  return passes
    .filter(({ completedOn }) => !retake || completedOn > retake.on)
    .find((pass) => pass.assignmentId === id || isAsGood(pass));
}
