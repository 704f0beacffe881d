import { percentOf } from '@stepwell/domain/assessments/score';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { mockMinutesOf, mockPartsOf, type Exam } from '@stepwell/domain/exams/exam';
import { scoreOf } from '@stepwell/domain/exams/results';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { SESSION_LOOKS } from '../pathways/sessionLooks';
import { mockTitle } from './examWords';

export function ExamLinks({ livePathway, exam }: { livePathway: LivePathway; exam: Exam }) {
  const go = useGo();
  const pathwayId = livePathway.pathway.id;
  const parts = mockPartsOf(exam);
  const writingParts = exam.parts.filter(({ tasks }) => tasks.length > 0);
  const finished = (livePathway.progress.mocks ?? []).filter(({ minutesLeft }) => minutesLeft === 0);
  return (
    <Section
      title="Your exam"
      detail={parts.length + writingParts.length === 0 ? 'This course has no mock paper yet.' : undefined}
    >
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
        {writingParts.map((part) => (
          <ListRow
            key={part.id}
            icon="create"
            hue="pink"
            title={mockTitle(exam, part)}
            detail={factLine(countOf(part.minutes, 'minute'), countOf(part.tasks.length, 'task'))}
            onPress={() => go.to('Mock', { pathwayId, partId: part.id })}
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
