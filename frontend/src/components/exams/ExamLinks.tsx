import { percentOf } from '@stepwell/domain/assessments/score';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { mockMinutesOf, mockPartsOf, type Exam } from '@stepwell/domain/exams/exam';
import { scoreOf } from '@stepwell/domain/exams/results';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { SESSION_LOOKS } from '../pathways/sessionLooks';
import { mockTitle } from './examWords';

/** For each task of a writing or speaking part, the one that has been tried least. */
function nextTasks({ outline, progress }: LivePathway, exam: Exam) {
  const tries = ({ id }: { id: string }) => progress.assessments[id]?.attempts ?? 0;
  return exam.parts.flatMap((part) =>
    part.tasks.flatMap(({ assessmentIds }, place) =>
      assessmentsOf(outline)
        .filter(({ id }) => assessmentIds.includes(id))
        .sort((a, b) => tries(a) - tries(b))
        .slice(0, 1)
        .map((assessment) => ({ assessment, title: `${part.title}, task ${place + 1}` })),
    ),
  );
}

export function ExamLinks({ livePathway, exam }: { livePathway: LivePathway; exam: Exam }) {
  const go = useGo();
  const pathwayId = livePathway.pathway.id;
  const parts = mockPartsOf(exam);
  const finished = (livePathway.progress.mocks ?? []).filter(({ minutesLeft }) => minutesLeft === 0);
  return (
    <Section title="Your exam" detail={parts.length === 0 ? 'This course has no mock paper yet.' : undefined}>
      <ListCard>
        {parts.map((part) => {
          const last = finished
            .filter(({ partId }) => partId === part.id)
            .map((one) => scoreOf(one))
            .at(-1);
          return (
            <ListRow
              key={part.id}
              icon={SESSION_LOOKS.mock.icon}
              hue={SESSION_LOOKS.mock.hue}
              title={mockTitle(exam, part)}
              detail={factLine(
                countOf(mockMinutesOf(part), 'minute'),
                last ? `last time ${percentOf(last.marks, last.outOf)}%` : countOf(part.mockMarks, 'mark'),
              )}
              onPress={() => go.to('Mock', { pathwayId, partId: part.id })}
            />
          );
        })}
        {nextTasks(livePathway, exam).map(({ assessment, title }) => (
          <ListRow
            key={assessment.id}
            icon="create"
            hue="pink"
            title={title}
            detail={`${assessment.title}. An AI or you will mark it, not an examiner.`}
            onPress={() => go.to('Assessment', { pathwayId, assessmentId: assessment.id })}
          />
        ))}
        <ListRow
          icon="flag"
          hue="amber"
          title="The real exam"
          detail="Booking, the day and extra support"
          onPress={() => go.to('RealExam', { pathwayId })}
        />
      </ListCard>
    </Section>
  );
}
