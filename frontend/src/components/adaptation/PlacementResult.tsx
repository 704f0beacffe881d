import { countOf, durationOf, listOf } from '@stepwell/domain/core/wording';
import { conceptsOf, LESSON_MINUTES, type CourseOutline } from '@stepwell/domain/courses/outline';
import type { SessionEvent } from '@stepwell/domain/progress/event';
import { Button } from '../kit/Button';
import { Card, ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { ProgressRing } from '../kit/ProgressRing';
import { Screen } from '../shell/Screen';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { PLACEMENT_TITLE } from './PlacementIntro';

const NONE_SHOWN = {
  title: 'No lessons are left out',
  message:
    'This check did not show a new skill. That is normal at the start. Your lessons will teach each one.',
};

interface PlacementResultProps {
  outline: CourseOutline;
  check: SessionEvent;
  done: { label: string; onPress: () => void };
  /** Given when some skills were not asked about. */
  onCheckMore?: () => void;
}

export function PlacementResult({
  outline,
  check: { shownIds, answers },
  done,
  onCheckMore,
}: PlacementResultProps) {
  const concepts = conceptsOf(outline);
  const shown = concepts.filter(({ id }) => shownIds.includes(id));
  const lessons = shown.flatMap((concept) => concept.lessons).length;
  const { title, message } =
    shown.length === 0
      ? NONE_SHOWN
      : {
          title: `You showed ${countOf(shown.length, 'skill')}`,
          message: `You can leave out ${countOf(lessons, 'lesson')}. That saves about ${durationOf(lessons * LESSON_MINUTES)}.`,
        };
  const askedCount = new Set(answers.map(({ conceptId }) => conceptId)).size;
  const mayKnowMore = onCheckMore && shown.length > askedCount / 2;

  return (
    <Screen
      title={PLACEMENT_TITLE}
      instruction={`Read your result. Then press ${done.label}.`}
      speech={[title, message, listOf(shown.map(({ label }) => label))].join('\n\n')}
      autoplay
      footer={<Button {...done} />}
    >
      {shown.length === 0 ? (
        <EmptyState icon="footsteps" {...NONE_SHOWN} />
      ) : (
        <>
          <Card>
            <Row stacks gap="lg">
              <ProgressRing
                label="Skills shown in this check"
                figure={`${shown.length}/${concepts.length}`}
                share={shown.length / concepts.length}
              />
              <Stack gap="xs" style={{ flexShrink: 1 }}>
                <Text variant="heading" level={2}>
                  {title}
                </Text>
                <Text tone="quiet">{message}</Text>
              </Stack>
            </Row>
          </Card>
          {mayKnowMore && (
            <Notice
              message="You knew most of those. You may know other skills too."
              action={{ label: 'Check more skills', onPress: onCheckMore }}
            />
          )}
          <Section title="Shown">
            <ListCard>
              {shown.map(({ id, label }) => (
                <ListRow key={id} title={label} leading={<Icon name="checkmark-circle" tone="good" />} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
