import { openSectionOf } from '@stepwell/domain/exams/mockDraft';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { MockIntro } from '../../components/exams/MockIntro';
import { MockRunner } from '../../components/exams/MockRunner';
import { NoMock } from '../../components/exams/NoMock';
import { WithExam } from '../../components/exams/WithExam';
import { WritingMock } from '../../components/exams/writing/WritingMock';
import { useMockDraft } from '../../hooks/exams/useMockDrafts';
import type { PropsOf } from '../../navigation/params';

export function MockScreen({ route: { params } }: PropsOf<'Mock'>) {
  const { draft } = useMockDraft(params);
  if (draft === undefined) return <WaitingScreen title="Mock paper" />;
  return (
    <WithExam title="Mock paper" {...params}>
      {(context) => {
        if (context.part.tasks.length > 0) return <WritingMock {...context} />;
        if (draft && openSectionOf(draft)) return <MockRunner key={draft.id} {...context} opened={draft} />;
        if (context.part.mockMarks > 0) return <MockIntro {...context} />;
        return (
          <NoMock
            title="No mock of this part yet"
            message="The course does not have the questions for one."
          />
        );
      }}
    </WithExam>
  );
}
