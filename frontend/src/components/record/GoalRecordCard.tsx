import { BASIS_NAMES, type GoalRecord, type Pass } from '@stepwell/domain/assessments/record';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { factLine } from '@stepwell/domain/core/wording';
import { useOwnFiles } from '../../hooks/assessments/useOwnFiles';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { EvidenceList } from '../assessments/evidence/EvidenceList';
import { Card, ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { ASSESSMENT_LOOKS } from '../pathways/assessmentLooks';

const BASIS_LOOKS = {
  marked: { hue: 'good', icon: 'checkmark' },
  self: { hue: 'teal', icon: 'person' },
  unknown: { hue: 'neutral', icon: 'cloud-offline' },
} as const;

function PassRow({ pass, pathwayId }: { pass: Pass; pathwayId: string }) {
  const { assessment, passedOn, score, basis, evidence } = pass;
  const go = useGo();
  const files = useOwnFiles();
  const { name, icon, hue } = ASSESSMENT_LOOKS[assessment.type];
  const detail = factLine(name, dateInWords(passedOn, 'short'), score !== null && `${score}%`);
  const look = BASIS_LOOKS[basis === 'self' || basis === 'unknown' ? basis : 'marked'];
  return (
    <>
      <ListRow
        {...{ icon, hue, detail }}
        title={assessment.title}
        label={`${assessment.title}. ${detail}. ${BASIS_NAMES[basis]}`}
        onPress={() => go.to('Assessment', { pathwayId, assessmentId: assessment.id })}
      >
        <Tag label={BASIS_NAMES[basis]} {...look} />
      </ListRow>
      {evidence.length > 0 && (
        <Stack style={{ padding: space.lg, paddingTop: 0 }}>
          <Text variant="caption" tone="quiet">
            Evidence
          </Text>
          <EvidenceList evidence={evidence} files={files} />
        </Stack>
      )}
    </>
  );
}

export function GoalRecordCard({ goal }: { goal: GoalRecord }) {
  const { pathwayId, title, standing, skillCount, shownSkills, passes, notices } = goal;
  return (
    <Section title={title} detail={standing}>
      <Card>
        <Text variant="strong" level={3}>{`${shownSkills.length} of ${skillCount} skills shown`}</Text>
        <ProgressBar label="Skills shown" hue="good" share={shownSkills.length / skillCount} />
        <Row wrap gap="sm">
          {shownSkills.map(({ id, label }) => (
            <Tag key={id} label={label} hue="accent" />
          ))}
        </Row>
      </Card>
      {passes.length > 0 && (
        <ListCard>
          {passes.map((pass) => (
            <PassRow key={pass.assessment.id} pass={pass} pathwayId={pathwayId} />
          ))}
        </ListCard>
      )}
      {notices.map((notice) => (
        <Notice key={notice} title="About your written work" message={notice} />
      ))}
    </Section>
  );
}
