import type { Feedback } from '@stepwell/domain/questions/feedback';
import { verdictOf } from '@stepwell/domain/questions/spoken';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Announced } from '../kit/Announced';
import { Appear } from '../kit/Appear';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';

export function FeedbackCard({ feedback }: { feedback: Feedback }) {
  const { colours } = useTheme();
  const { right, notes, answer, explanation } = feedback;
  const hue = right ? 'good' : 'amber';
  return (
    <Announced message={verdictOf(feedback)}>
      <Card hue={hue} style={{ gap: space.sm, padding: space.md }}>
        <Row gap="sm">
          <Appear pop={right} rise={0}>
            <Icon name={right ? 'checkmark-circle' : 'bulb'} size={28} tone={hue} />
          </Appear>
          <Text variant="subheading" tone={hue}>
            {verdictOf(feedback)}
          </Text>
        </Row>
        {notes.length > 0 && <Markdown text={notes.join('\n\n')} variant="body" />}
        {!right && (
          <Stack
            gap="xs"
            style={{ padding: space.md, borderRadius: radius.md, backgroundColor: colours.card }}
          >
            <Text variant="caption" tone="good">
              The answer
            </Text>
            <Markdown text={answer} variant="body" />
          </Stack>
        )}
        <Markdown text={explanation} variant="body" />
      </Card>
    </Announced>
  );
}
