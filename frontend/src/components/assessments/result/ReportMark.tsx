import { writtenMarkOf } from '@stepwell/domain/assessments/attempt';
import { ReportMistake } from '../../questions/ReportMistake';
import { lookOf } from '../attemptWords';
import { spokenCorrections, spokenCriteria } from './Criteria';
import type { ResultProps } from './Outcome';

/** A reviewer's name and comment are left out, since those must go if the reviewer's account does. */
export function ReportMark({ context: { livePathway, assessment }, attempt }: ResultProps) {
  if (!attempt.mark && !attempt.decision && attempt.status !== 'failed') return null;
  const mark = writtenMarkOf(attempt);
  const lines = [
    assessment.title,
    `${lookOf(attempt).label}${attempt.score === null ? '' : `: ${attempt.score}%`}`,
    ...(mark ? [...spokenCorrections(mark), ...spokenCriteria(mark)] : []),
  ];
  return (
    <ReportMistake
      about="mark"
      courseId={livePathway.outline.id}
      itemId={assessment.id}
      quote={lines.join('\n')}
      ownWords={attempt.texts.join('\n\n')}
    />
  );
}
