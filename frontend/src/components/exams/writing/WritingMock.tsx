import type { WritingPaper } from '@stepwell/domain/exams/writingPaper';
import { useState } from 'react';
import { useWritingPaperDraft } from '../../../hooks/exams/useMockDrafts';
import { useWritingBriefs } from '../../../hooks/exams/useWritingPaper';
import { WaitingScreen } from '../../assessments/WaitingScreen';
import type { MockContext } from '../WithExam';
import { WritingIntro } from './WritingIntro';
import { WritingMarks } from './WritingMarks';
import { WritingRunner } from './WritingRunner';

function OpenPaper(props: MockContext & { opened: WritingPaper }) {
  const ids = props.opened.tasks.map(({ assessmentId }) => assessmentId);
  const briefs = useWritingBriefs(props.livePathway, ids);
  if (!briefs.data) return <WaitingScreen title="Mock paper" source={briefs} />;
  return <WritingRunner {...props} briefs={briefs.data} />;
}

/** A mock of a part that is made of writing tasks: its start, the paper or its result. */
export function WritingMock(context: MockContext) {
  const { draft } = useWritingPaperDraft({
    pathwayId: context.livePathway.pathway.id,
    partId: context.part.id,
  });
  const [closedId, setClosedId] = useState<string | null>(null);
  if (draft === undefined) return <WaitingScreen title="Mock paper" />;
  if (!draft || draft.id === closedId) return <WritingIntro {...context} last={draft} />;
  if (!draft.finished) return <OpenPaper key={draft.id} {...context} opened={draft} />;
  return <WritingMarks {...context} paper={draft} onAnother={() => setClosedId(draft.id)} />;
}
