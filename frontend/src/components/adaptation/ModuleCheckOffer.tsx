import { MAX_PLACEMENT_QUESTIONS, moduleToCheck } from '@stepwell/domain/adaptation/placement';
import { listOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { isPartwayTo } from '@stepwell/domain/session/resume';
import { sessionSchema } from '@stepwell/domain/session/state';
import { useState, type ReactNode } from 'react';
import { useDraft } from '../../hooks/app/useDraft';
import { useLearner } from '../../hooks/app/useLearner';
import { nextSessionName } from '../../hooks/session/useSavedSession';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { HeroCard, ListCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { Screen } from '../shell/Screen';

const HEADING = 'Do you know some of this already?';
const OFFER = `A check of up to ${MAX_PLACEMENT_QUESTIONS} questions leaves out each skill that you show.`;

/** Comes before a session that begins a module, for someone who has done well in a check. `children` is the session. */
export function ModuleCheckOffer({
  livePathway,
  children,
}: {
  livePathway: LivePathway;
  children: ReactNode;
}) {
  const { pathway, segments } = livePathway;
  const go = useGo();
  const { progress } = useLearner();
  // Decided once, because each finished lesson changes which lessons come next.
  const [module, setModule] = useState(() =>
    moduleToCheck(segments[0]?.lessons ?? [], livePathway, progress.get().summary.checks),
  );
  const saved = useDraft(nextSessionName(pathway.id), sessionSchema, { subscribed: !!module }).draft;
  if (!module) return children;
  if (saved && isPartwayTo(segments[0]?.id ?? '', saved)) setModule(undefined);
  if (saved === undefined) return null;

  const skills = module.concepts
    .filter(({ id }) =>
      module.lessons.some(({ conceptId, state }) => conceptId === id && state === 'toLearn'),
    )
    .map(({ label }) => label);
  const check = () =>
    go.instead('Placement', {
      courseId: pathway.courseId,
      pathwayId: pathway.id,
      moduleId: module.id,
      next: 'session',
    });
  return (
    <Screen
      back
      title="A new module"
      instruction="Press Check what I know, or press Start the lessons."
      speech={[module.title, HEADING, OFFER, listOf(skills)].join('\n\n')}
      autoplay
      footer={
        <>
          <Button label="Check what I know" icon="speedometer" onPress={check} />
          <Button kind="quiet" label="Start the lessons" onPress={() => setModule(undefined)} />
        </>
      }
    >
      <HeroCard>
        <Stack gap="xs">
          <Text variant="title" tone="onFill" level={2}>
            {HEADING}
          </Text>
          <Text tone="onFill">{OFFER}</Text>
        </Stack>
      </HeroCard>
      <Section title={module.title}>
        <ListCard>
          {skills.map((label) => (
            <ListRow key={label} title={label} leading={<Icon name="help-circle" tone="accent" />} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
