import { LOWEST_SCORE_GIVEN } from '@stepwell/domain/assessments/sealedPaper';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { isRenewing, type CompletionRow, type StandingRow } from '@stepwell/domain/teams/rows';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import { signatureInWords } from '@stepwell/domain/teams/signature';
import type { Result } from '@stepwell/domain/teams/standing';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import { Card, ListCard } from '../kit/Card';
import { Row } from '../kit/Layout';
import { ListRow, RowBody } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { ASSESSMENT_LOOKS } from '../pathways/assessmentLooks';
import { Initials } from './Initials';
import { scoreInWords, shortDate } from './teamWords';

interface MarksSheetProps {
  title: string;
  row: StandingRow | CompletionRow;
  onClose: () => void;
}

function factsOf(row: MarksSheetProps['row']): Record<string, string> {
  const marks = { Score: scoreInWords(row.score), Attempts: `${row.attempts}` };
  const completed = factLine(shortDate(row.completedOn), row.completedOn && (row.late ? 'late' : 'on time'));
  if ('courseId' in row) {
    const validUntil = row.validUntil ? shortDate(row.validUntil) : 'No end date';
    return { Completed: completed, 'Valid until': validUntil, ...marks, 'Course version': row.courseId };
  }
  const renewing = isRenewing(row);
  return {
    Status: STATUS_NAMES[row.status],
    [renewing ? 'Progress on the renewal' : 'Progress']: scoreInWords(row.progress),
    ...marks,
    [renewing ? 'Last completed' : 'Completed']: completed,
    ...(row.dueOn && { [row.completedOn ? 'Renew by' : 'Due']: shortDate(row.dueOn) }),
  };
}

function describeResult({ type, passed, score, attempts, signedOff, otherPapers }: Result): string {
  if (attempts === 0) return 'Not tried yet';
  return [
    factLine(
      passed ? 'Passed' : 'Not passed yet',
      score === null ? type === 'quiz' && !passed && `under ${LOWEST_SCORE_GIVEN}%` : `${score}%`,
      countOf(attempts, 'attempt'),
    ),
    signedOff && `Signed off by ${signatureInWords(signedOff)}`,
    otherPapers && `Given this quiz ${countOf(otherPapers, 'time')} in other training`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** One person's standing, or one completion record, with each required assessment. */
export function MarksSheet({ title, row, onClose }: MarksSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowBody
        leading={<Initials name={row.name} />}
        title={row.name}
        detail={[row.email, nameChangeOf(row)].filter(Boolean).join('\n')}
      />
      <Card>
        {Object.entries(factsOf(row)).map(([name, fact]) => (
          <Row key={name} wrap gap="xs" justify="space-between">
            <Text variant="small" tone="quiet">
              {name}
            </Text>
            <Text selectable variant="label">
              {fact}
            </Text>
          </Row>
        ))}
      </Card>
      {row.results.length > 0 && (
        <ListCard>
          {row.results.map((result, place) => (
            <ListRow
              key={place}
              icon={result.passed ? 'checkmark' : ASSESSMENT_LOOKS[result.type].icon}
              hue={result.passed ? 'good' : 'neutral'}
              title={result.title}
              detail={describeResult(result)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
