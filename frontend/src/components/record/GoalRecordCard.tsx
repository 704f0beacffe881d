import { BASIS_NAMES } from '@stepwell/domain/assessments/basis';
import { isShown } from '@stepwell/domain/assessments/coverage';
import type { GoalRecord, Pass } from '@stepwell/domain/assessments/record';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { factLine } from '@stepwell/domain/core/wording';
import { useOwnFiles } from '../../hooks/assessments/useOwnFiles';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { SELF_MARKED } from '../assessments/attemptWords';
import { EvidenceList } from '../assessments/evidence/EvidenceList';
import { Button } from '../kit/Button';
import { Card, ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { assessmentLookOf } from '../pathways/assessmentLooks';
import { CoverageGrid } from './CoverageGrid';
import { EntryCard } from './EntryCard';

const BASIS_LOOKS = {
  marked: { hue: 'good', icon: 'checkmark' },
  self: { hue: 'teal', icon: 'person' },
  selfMarked: { hue: SELF_MARKED.hue, icon: SELF_MARKED.icon },
  unknown: { hue: 'neutral', icon: 'cloud-offline' },
} as const;

function PassRow({ pass, pathwayId }: { pass: Pass; pathwayId: string }) {
  const { assessment, passedOn, score, basis, evidence } = pass;
  const go = useGo();
  const files = useOwnFiles();
  const { name, icon, hue } = assessmentLookOf(assessment);
  const detail = factLine(name, dateInWords(passedOn, 'short'), score !== null && `${score}%`);
  const look =
    BASIS_LOOKS[basis === 'self' || basis === 'selfMarked' || basis === 'unknown' ? basis : 'marked'];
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
  const { pathwayId, title, standing, skills, passes, entries, notices } = goal;
  const go = useGo();
  return (
    <Section title={title} detail={standing}>
      <Card>
        <Text
          variant="strong"
          level={3}
        >{`${skills.filter(isShown).length} of ${skills.length} skills shown`}</Text>
        <CoverageGrid rows={skills} />
        <Button
          kind="secondary"
          icon="grid"
          label="See each skill"
          about={title}
          onPress={() => go.to('Coverage', { pathwayId })}
        />
      </Card>
      {passes.length > 0 && (
        <ListCard>
          {passes.map((pass) => (
            <PassRow key={pass.assessment.id} pass={pass} pathwayId={pathwayId} />
          ))}
        </ListCard>
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} skills={skills} />
      ))}
      {notices.length > 0 && <Notice title="About this record" message={notices.join('\n\n')} />}
    </Section>
  );
}
