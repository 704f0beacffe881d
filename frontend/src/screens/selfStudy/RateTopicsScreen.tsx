import { RATINGS, type Rating } from '@stepwell/domain/selfStudy/ratings';
import { useState } from 'react';
import { Announced } from '../../components/kit/Announced';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Choice } from '../../components/kit/Choice';
import { Stack } from '../../components/kit/Layout';
import { Section } from '../../components/kit/Section';
import { StepBar } from '../../components/kit/StepBar';
import { useToast } from '../../components/kit/Toast';
import { KeyPoints } from '../../components/selfStudy/KeyPoints';
import { RATING_LOOKS } from '../../components/selfStudy/studyWords';
import { TopicHeading } from '../../components/selfStudy/TopicHeading';
import { WithNotebook } from '../../components/selfStudy/WithNotebook';
import { Screen } from '../../components/shell/Screen';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useNotebookChanges } from '../../hooks/selfStudy/useNotebookChanges';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const TITLE = 'Rate topics';
const QUESTION = 'How well do you know it?';

/** One topic at a time, from the first that has no rating. Each answer is saved at once. */
function Rater({ notebook }: { notebook: Notebook }) {
  const { topics } = notebook;
  const go = useGo();
  const toast = useToast();
  const { rate } = useNotebookChanges(notebook);
  const [place, setPlace] = useState(
    Math.max(
      0,
      topics.findIndex(({ rating }) => !rating),
    ),
  );
  const topic = topics[place];
  if (!topic) return null;

  async function choose(topicId: string, rating: Rating) {
    if (!(await rate(topicId, rating))) return;
    if (place + 1 < topics.length) return setPlace(place + 1);
    go.back();
    toast.show('Your ratings are saved. You can change them at any time.');
  }

  return (
    <Screen
      key={topic.id}
      title={TITLE}
      instruction="Choose how well you know this topic. The next one then appears. You can stop at any time."
      speech={[topic.label, ...(topic.keyPoints ?? []), QUESTION].join('\n')}
      back
      footer={<Button kind="secondary" label="Stop for now" onPress={go.back} />}
    >
      <StepBar count={`${place + 1} of ${topics.length}`} share={place / topics.length} />
      <Announced message={topic.label}>
        <TopicHeading topic={topic} />
      </Announced>
      <Section title={QUESTION}>
        <Stack gap="sm" role="radiogroup" aria-label={QUESTION}>
          {RATINGS.map((rating) => (
            <Choice
              key={rating}
              role="radio"
              {...RATING_LOOKS[rating]}
              selected={topic.rating === rating}
              onPress={() => void choose(topic.id, rating)}
            />
          ))}
        </Stack>
      </Section>
      <Section title="What it covers">
        <Card>
          <KeyPoints topic={topic} />
        </Card>
      </Section>
      {place > 0 && (
        <Button kind="quiet" icon="arrow-back" label="Previous topic" onPress={() => setPlace(place - 1)} />
      )}
    </Screen>
  );
}

export function RateTopicsScreen({ route: { params } }: PropsOf<'RateTopics'>) {
  return (
    <WithNotebook pathwayId={params.pathwayId} title={TITLE}>
      {(notebook) => <Rater notebook={notebook} />}
    </WithNotebook>
  );
}
