import type { RubricMark } from '@stepwell/domain/assessments/attempt';
import { View } from 'react-native';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';

export function spokenCriteria({ criteria }: RubricMark): string[] {
  return criteria.map(
    ({ title, marks, outOf, nextStep }) =>
      `${title}: ${marks} out of ${outOf}. ${marks < outOf ? nextStep : ''}`,
  );
}

/** Each criterion, with the words that earned its marks and the next step for any that were missed. */
export function Criteria({ mark }: { mark: RubricMark }) {
  const { colours, cramped } = useTheme();
  const quoted = { borderLeftWidth: 3, borderColor: colours.hues.good.ink, paddingLeft: space.md };
  return (
    <Stack>
      {mark.ignoredInstructions && (
        <Notice
          kind="warning"
          message="Part of this answer told the marker what to do. That part was left out, and earned nothing."
        />
      )}
      {mark.criteria.map(({ id, title, marks, outOf, quotes, nextStep }) => (
        <Card key={id}>
          <Row align="flex-start">
            {!cramped && (
              <Icon
                name={marks === outOf ? 'checkmark-circle' : 'arrow-up-circle'}
                size={24}
                tone={marks === outOf ? 'good' : 'amber'}
              />
            )}
            <Stack grow gap="sm">
              <Row justify="space-between" align="flex-start">
                <Text variant="strong" level={3}>
                  {title}
                </Text>
                <Text tone="quiet" style={{ flexShrink: 0 }}>{`${marks}/${outOf}`}</Text>
              </Row>
              {quotes.map((quote) => (
                <View key={quote} style={quoted}>
                  <Text variant="small">{`“${quote}”`}</Text>
                </View>
              ))}
              {marks < outOf && <Text variant="small">{`Next time: ${nextStep}`}</Text>}
            </Stack>
          </Row>
        </Card>
      ))}
      {mark.marker.notice && <Notice message={mark.marker.notice} />}
    </Stack>
  );
}
