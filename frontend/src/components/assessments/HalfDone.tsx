import { unfinishedWorkIn } from '@stepwell/domain/account/unfinishedWork';
import { assessmentsOf, type AssessmentOutline } from '@stepwell/domain/courses/outline';
import { openSectionOf } from '@stepwell/domain/exams/mockDraft';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useAnyDraft } from '../../hooks/assessments/useDrafts';
import { useMockDraft, useWritingPaperDraft } from '../../hooks/exams/useMockDrafts';
import type { MockKey } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { mockTitle } from '../exams/examWords';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { useIsShowing } from '../kit/useIsShowing';

function Unfinished({ detail, onPress }: { detail: string; onPress: () => void }) {
  return (
    <ListCard>
      <ListRow icon="hourglass" hue="amber" title="Carry on where you stopped" {...{ detail, onPress }} />
    </ListCard>
  );
}

function HalfDoneMock({ title, ...key }: MockKey & { title: string }) {
  const go = useGo();
  const { draft } = useMockDraft(key, useIsShowing());
  if (!draft || !openSectionOf(draft)) return null;
  const questions = draft.sections.flatMap((section) => section.questions);
  const answered = questions.filter(({ id }) => draft.given[id]?.some(Boolean)).length;
  return (
    <Unfinished
      detail={`${title} · ${answered} of ${questions.length} answered`}
      onPress={() => go.to('Mock', key)}
    />
  );
}

function HalfDoneWriting({ title, ...key }: MockKey & { title: string }) {
  const go = useGo();
  const { draft } = useWritingPaperDraft(key, useIsShowing());
  if (!draft || draft.finished) return null;
  return <Unfinished detail={title} onPress={() => go.to('Mock', key)} />;
}

function HalfDoneAssessment({ pathwayId, assessment }: { pathwayId: string; assessment: AssessmentOutline }) {
  const go = useGo();
  const ids = { pathwayId, assessmentId: assessment.id };
  const draft = useAnyDraft(ids, assessment, useIsShowing());
  if (!draft || unfinishedWorkIn([draft]).length === 0) return null;
  return <Unfinished detail={assessment.title} onPress={() => go.to('Attempt', ids)} />;
}

/** Work that was begun on this device and is not handed in. */
export function HalfDone({ livePathway: { pathway, outline } }: { livePathway: LivePathway }) {
  const { exam } = outline;
  return (
    <>
      {exam?.parts.map((part) => {
        const Paper = part.tasks.length > 0 ? HalfDoneWriting : HalfDoneMock;
        return <Paper key={part.id} pathwayId={pathway.id} partId={part.id} title={mockTitle(exam, part)} />;
      })}
      {assessmentsOf(outline).map((assessment) => (
        <HalfDoneAssessment key={assessment.id} pathwayId={pathway.id} assessment={assessment} />
      ))}
    </>
  );
}
