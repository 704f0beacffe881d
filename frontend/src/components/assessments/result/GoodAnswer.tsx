import type { Passage } from '@stepwell/domain/assessments/brief';
import { space } from '../../../theme/metrics';
import { ListCard } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { Markdown } from '../../markdown/Markdown';

export const spokenGoodAnswer = (passages: readonly Passage[]) =>
  passages.flatMap(({ text, note }, place) => [
    ...(place === 0 ? ['A good answer.'] : []),
    text,
    ...(note ? [`Why it works: ${note}`] : []),
  ]);

export function GoodAnswer({ passages }: { passages: readonly Passage[] }) {
  if (passages.length === 0) return null;
  return (
    <Section title="A good answer" detail="This AI-written example is one way to say it.">
      <ListCard>
        {passages.map(({ text, note }, place) => (
          <Stack key={place} gap="sm" style={{ padding: space.lg }}>
            <Markdown text={text} variant="body" />
            {!!note && (
              <Row gap="sm" align="flex-start">
                <Icon name="bulb" size={18} tone="good" />
                <Stack grow>
                  <Text variant="small" tone="good">
                    {note}
                  </Text>
                </Stack>
              </Row>
            )}
          </Stack>
        ))}
      </ListCard>
    </Section>
  );
}
