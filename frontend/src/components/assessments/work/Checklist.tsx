import type { Brief } from '@stepwell/domain/assessments/brief';
import { toggled } from '@stepwell/domain/core/lists';
import type { EvidenceEditor } from '../../../hooks/assessments/useEvidence';
import { radius } from '../../../theme/metrics';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { ProgressBar } from '../../kit/ProgressBar';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { EvidenceAdvice, EvidenceBox } from '../evidence/EvidenceBox';

interface ChecklistProps {
  steps: Extract<Brief, { type: 'practical' }>['steps'];
  done: string[];
  onChange: (done: string[]) => void;
  editor: EvidenceEditor;
}

export function Checklist({ steps, done, onChange, editor }: ChecklistProps) {
  const count = steps.filter(({ id }) => done.includes(id)).length;
  return (
    <Section title="Checklist" detail={`${count} of ${steps.length} steps done`}>
      <ProgressBar label="Steps done" hue="good" share={count / steps.length} />
      <EvidenceAdvice />
      {editor.items.some(({ stepId }) => stepId === null) && (
        <Card>
          <EvidenceBox editor={editor} />
        </Card>
      )}
      {steps.map(({ id, text, needsEvidence }, place) => {
        const ticked = done.includes(id);
        return (
          <Card key={id}>
            <Touchable
              role="checkbox"
              aria-checked={ticked}
              label={`Step ${place + 1}. ${text}`}
              onPress={() => onChange(toggled(done, id))}
              style={{ borderRadius: radius.sm }}
            >
              <Row align="flex-start">
                <Icon
                  name={ticked ? 'checkbox' : 'square-outline'}
                  size={28}
                  tone={ticked ? 'good' : 'quiet'}
                />
                <Stack grow gap="xs">
                  <Text
                    variant="caption"
                    tone="quiet"
                  >{`Step ${place + 1}${needsEvidence ? ' · Needs evidence' : ''}`}</Text>
                  <Text>{text}</Text>
                </Stack>
              </Row>
            </Touchable>
            {needsEvidence && <EvidenceBox editor={editor} step={{ id, number: place + 1 }} />}
          </Card>
        );
      })}
    </Section>
  );
}
