import { stageOf } from '@stepwell/domain/session/state';
import type { LiveSession } from '../../hooks/session/useSession';
import { TARGET } from '../../theme/metrics';
import { Row, Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { ReportMistake } from '../questions/ReportMistake';

/** Who wrote what is on screen, and the way to say that it is wrong. */
export function Provenance({ session }: LiveSession) {
  const { step, courseId } = session;
  const stage = stageOf(session);
  const question = step.kind === 'question' ? step.question : undefined;
  const lesson = stage?.kind === 'lesson' ? ({ kind: 'lesson', id: stage.id } as const) : undefined;
  const part = question ? ({ kind: 'bank', id: question.conceptId } as const) : lesson;
  return (
    <Row wrap gap="xs" justify="space-between" style={{ minHeight: TARGET }}>
      <Stack style={{ maxWidth: '100%' }}>
        <Tag icon="sparkles" label="AI-written" />
      </Stack>
      {part && (
        <ReportMistake
          key={question?.id ?? part.id}
          courseId={courseId}
          part={part}
          questionId={question?.id}
        />
      )}
    </Row>
  );
}
