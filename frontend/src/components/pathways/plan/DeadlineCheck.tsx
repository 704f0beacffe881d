import { addDays, daysBetween, type LocalDate } from '@stepwell/domain/core/dates';
import { dayInWords, WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import { smallestChangeToFit } from '@stepwell/domain/pathways/fitDeadline';
import type { Plan } from '@stepwell/domain/pathways/pathway';
import type { Rhythm } from '@stepwell/domain/pathways/schedule';
import { lastDayOf, timetableOf } from '@stepwell/domain/pathways/timetable';
import type { PlanPreview } from '../../../hooks/pathways/usePlanForm';
import { describeLeftOut, describeRunUp } from '../../exams/runUpWords';
import { Notice } from '../../kit/Notice';

const SKILLS_NAMED = 12;

function describeChange(from: Rhythm, to: Rhythm): string {
  const newDays = WEEKDAY_NAMES.filter(
    (_, index) => to.weekdays.includes(index + 1) && !from.weekdays.includes(index + 1),
  );
  const changes = [
    newDays.length > 0 && `add ${listOf(newDays)}`,
    to.sessionMinutes !== from.sessionMinutes && `use ${to.sessionMinutes}-minute sessions`,
    to.pace !== from.pace && `choose ${to.pace} pace`,
  ];
  return listOf(changes.filter((change) => change !== false));
}

interface DeadlineCheckProps {
  deadline: LocalDate;
  rhythm: Plan;
  preview: PlanPreview;
  lengths: Plan['sessionMinutes'][];
  onChange: (rhythm: Rhythm) => void;
}

/** Says whether the plan finishes in time, and offers the smallest change that would. */
export function DeadlineCheck({ deadline, rhythm, preview, lengths, onChange }: DeadlineCheckProps) {
  const { workload, timetable } = preview;
  const { today } = workload;
  const lastDay = (plan: Rhythm) => lastDayOf(timetableOf(workload, plan), today);
  if (rhythm.weekdays.length === 0) return null;
  if (deadline < today)
    return <Notice kind="warning" message="That date has passed. Your plan still works without it." />;

  function changeToFinishBy(date: LocalDate, label: string) {
    const fitting = smallestChangeToFit(rhythm, { ...workload, deadline: date }, lengths);
    const change = fitting && describeChange(rhythm, fitting);
    if (!fitting || !change) return null;
    return {
      message: `To finish on ${dayInWords(lastDay(fitting), today)}, ${change}.`,
      action: { label, onPress: () => onChange(fitting) },
    };
  }

  const spare = daysBetween(lastDay(rhythm), deadline);
  if (spare >= 0) {
    const when = spare === 0 ? 'on the day' : `${countOf(spare, 'day')} before it`;
    const sooner =
      workload.outline.exam &&
      deadline === rhythm.examDate &&
      timetable.every(({ kind }) => kind !== 'mock') &&
      changeToFinishBy(addDays(deadline, -7), 'Leave a week to practise');
    return (
      <>
        <Notice
          kind="good"
          title="Your plan fits"
          message={`You would finish ${when}, assessments included.${describeRunUp(timetable)}`}
        />
        {sooner && <Notice title="It leaves no time for a mock paper" {...sooner} />}
      </>
    );
  }

  const leftOut = describeLeftOut(workload.outline, timetable, rhythm.examDate, SKILLS_NAMED);
  // Where the exam's marks are known, the lessons are put in order already.
  const advice = leftOut && workload.outline.exam ? '' : ' Put the modules that you need most at the top.';
  return (
    <>
      <Notice
        kind="warning"
        title={`This plan ends ${countOf(-spare, 'day')} too late`}
        {...(changeToFinishBy(deadline, 'Make this change') ?? {
          message: `No plan finishes by then.${advice}`,
        })}
      />
      {leftOut && <Notice title="If you keep this plan" message={leftOut} />}
    </>
  );
}
