import { stageOf } from '@stepwell/domain/session/state';
import type { Question } from '@stepwell/domain/questions/question';
import { memo } from 'react';
import type { LiveSession } from '../../hooks/session/useSession';
import { TARGET } from '../../theme/metrics';
import { Row, Stack } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { ReportMistake } from '../questions/ReportMistake';

interface SourceProps {
  courseId: string;
  lessonId?: string;
  question?: Question;
}

const Source = memo(function Source({ courseId, lessonId, question }: SourceProps) {
  const lesson = lessonId ? ({ kind: 'lesson', id: lessonId } as const) : undefined;
  const part = question ? ({ kind: 'bank', id: question.conceptId } as const) : lesson;
  return (
    <Row wrap gap="xs" justify="space-between" style={{ minHeight: TARGET, alignContent: 'center' }}>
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
});

/** Who wrote what is on screen, and the way to say that it is wrong. */
export function Provenance({ session }: LiveSession) {
  const { step, courseId } = session;
  const stage = stageOf(session);
  return (
    <Source
      courseId={courseId}
      lessonId={stage?.kind === 'lesson' ? stage.id : undefined}
      question={step.kind === 'question' ? step.question : undefined}
    />
  );
}
