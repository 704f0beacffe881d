import { daysBetween } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import { deadlineAtRisk, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useGo } from '../../navigation/useGo';
import { describeLeftOut } from '../exams/runUpWords';
import { Notice } from '../kit/Notice';

const SKILLS_NAMED = 2;

/** Shows nothing while the plan meets its deadline. */
export function LateNotice({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { pathway, outline, timetable, finishDate, today } = livePathway;
  const deadline = deadlineAtRisk(livePathway);
  if (!deadline) return null;
  const late = countOf(daysBetween(deadline, finishDate), 'day');
  const leftOut = describeLeftOut(outline, timetable, pathway.examDate, SKILLS_NAMED);
  return (
    <Notice
      kind="warning"
      icon="calendar"
      title={`Your plan ends ${late} after ${pathway.assignment ? 'it is due' : 'your exam'}`}
      message={`${pathway.title} finishes on ${dayInWords(finishDate, today)}.\n\n${leftOut}`.trim()}
      action={{ label: 'Change my plan', onPress: () => go.to('Plan', { pathwayId: pathway.id }) }}
    />
  );
}
