import type { WrittenWork } from '@stepwell/domain/assessments/attempt';
import type { WrittenBrief } from '@stepwell/domain/assessments/brief';
import { promptsOf } from '@stepwell/domain/assessments/completeness';
import type { FileAccess } from '../../../hooks/assessments/useOwnFiles';
import { space } from '../../../theme/metrics';
import { Card, ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Bullets } from '../../kit/Bullets';
import { EvidenceList } from '../evidence/EvidenceList';

const PADDED = { padding: space.lg };

/** Work as it was submitted. Without its brief, as when offline on another device, only the answers show. */
export function HandedInWork({
  work,
  brief,
  files,
}: {
  work: Omit<WrittenWork, 'skillIds'>;
  brief?: WrittenBrief;
  files: FileAccess;
}) {
  const prompts = brief ? promptsOf(brief) : [];
  const steps =
    brief?.type === 'practical' ? brief.steps.filter(({ id }) => work.stepsDone.includes(id)) : [];
  const loose = work.evidence.filter(({ stepId }) => !steps.some(({ id }) => id === stepId));
  return (
    <>
      {steps.length > 0 && (
        <ListCard>
          {steps.map(({ id, text }) => (
            <Stack key={id} style={PADDED}>
              <Bullets items={[text]} icon="checkbox" tone="good" />
              <EvidenceList evidence={work.evidence.filter(({ stepId }) => stepId === id)} files={files} />
            </Stack>
          ))}
        </ListCard>
      )}
      {loose.length > 0 && (
        <Card>
          <EvidenceList evidence={loose} files={files} />
        </Card>
      )}
      <ListCard>
        {work.texts.map((text, place) => (
          <Stack key={place} gap="xs" style={PADDED}>
            {prompts[place] && (
              <Text variant="label" tone="quiet">
                {prompts[place]}
              </Text>
            )}
            <Text selectable>{text}</Text>
          </Stack>
        ))}
      </ListCard>
    </>
  );
}
