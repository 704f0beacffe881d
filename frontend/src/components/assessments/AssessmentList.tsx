import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { countOf } from '@stepwell/domain/core/wording';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { nextAssessment } from '@stepwell/domain/pathways/nextAssessment';
import { useRefreshOnReturn } from '../../hooks/app/useRefreshOnReturn';
import { useAttempts } from '../../hooks/assessments/useAttempts';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Card, ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { ProgressRing } from '../kit/ProgressRing';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { AssessmentRow } from './AssessmentRow';

function Overview({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { pathway, outline, progress } = livePathway;
  const isPassed = (id: string) => !!progress.assessments[id]?.passedOn;
  const all = assessmentsOf(outline);
  const passed = all.filter(({ id }) => isPassed(id)).length;
  const needed = pathway.requiredAssessmentIds.filter((id) => !isPassed(id)).length;
  const next = nextAssessment(livePathway);
  return (
    <Card>
      <Row stacks gap="lg">
        <ProgressRing
          label="Assessments passed"
          share={passed / Math.max(1, all.length)}
          figure={`${passed}/${all.length}`}
        />
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading" level={2}>
            {pathway.title}
          </Text>
          <Text variant="small" tone="quiet">
            {needed > 0
              ? `You need ${countOf(needed, 'more pass', 'more passes')} to finish.`
              : 'You have every pass that you need.'}
            {passed + needed < all.length && ' The rest are optional.'}
          </Text>
        </Stack>
      </Row>
      {next && (
        <Button
          label="Open next assessment"
          icon="ribbon"
          onPress={() => go.to('Assessment', { pathwayId: pathway.id, assessmentId: next.id })}
        />
      )}
    </Card>
  );
}

export function AssessmentList({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const attempts = useAttempts({ pathwayId: livePathway.pathway.id }).data ?? [];
  useRefreshOnReturn(ATTEMPTS);
  const { notice } = livePathway.outline.author;
  return (
    <>
      <Overview livePathway={livePathway} />
      {notice && <Notice message={notice} />}
      {livePathway.courseMap.modules.map(
        ({ id, title, concepts, assessments }, place) =>
          assessments.length > 0 && (
            <Section
              key={id}
              title={`${place + 1}. ${title}`}
              detail={concepts.map(({ label }) => label).join(' · ')}
            >
              <ListCard>
                {assessments.map((assessment) => (
                  <AssessmentRow
                    key={assessment.id}
                    {...{ livePathway, assessment }}
                    attempts={attempts.filter(({ assessmentId }) => assessmentId === assessment.id)}
                  />
                ))}
              </ListCard>
            </Section>
          ),
      )}
      <ListCard>
        <ListRow
          icon="document-text"
          title="My record"
          detail="Your passes, skills and evidence"
          onPress={() => go.to('Record')}
        />
      </ListCard>
    </>
  );
}
