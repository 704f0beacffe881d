import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { useState } from 'react';
import { useRefreshOnReturn } from '../../../hooks/app/useRefreshOnReturn';
import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useAttempts } from '../../../hooks/assessments/useAttempts';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { lookOf } from '../attemptWords';

const SHOWN_AT_FIRST = 2;

export function PastAttempts({ context: { ids } }: { context: AssessmentContext }) {
  const go = useGo();
  const [expanded, setExpanded] = useState(false);
  const attempts = useAttempts(ids).data ?? [];
  useRefreshOnReturn(ATTEMPTS);
  if (attempts.length === 0) return null;
  const listed = expanded ? attempts : attempts.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title="Your attempts">
      <ListCard>
        {listed.map((attempt) => {
          const { label, ...look } = lookOf(attempt);
          return (
            <ListRow
              key={attempt.id}
              {...look}
              title={attempt.score === null ? label : `${label} · ${attempt.score}%`}
              detail={`Attempt ${attempt.number} · ${dateInWords(attempt.localDate, 'short')}`}
              onPress={() => go.to('AttemptResult', { ...ids, attemptId: attempt.id })}
            />
          );
        })}
        {listed.length < attempts.length && (
          <Button kind="quiet" label="Show earlier attempts" onPress={() => setExpanded(true)} />
        )}
      </ListCard>
    </Section>
  );
}
