import { countOf, factLine, percent } from '@stepwell/domain/core/wording';
import { letterOf } from '@stepwell/domain/questions/shown';
import { outcomeOf } from '@stepwell/domain/session/outcome';
import type { SessionSummary } from '@stepwell/domain/session/summary';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useLearner } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useGo } from '../../navigation/useGo';
import { seriesHue } from '../../theme/colours';
import { space } from '../../theme/metrics';
import { WeekDots } from '../achievements/WeekDots';
import { Button } from '../kit/Button';
import { Card, ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow, RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { PictureCard } from '../pictures/PictureCard';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { Burst } from './Burst';
import { LinkDrawing } from './LinkDrawing';

type Props = { summary: SessionSummary };

export function SummaryHero({ summary }: Props) {
  const { kind, characterId, lessons, concepts, minutes, stars } = summary;
  const go = useGo();
  const { noTimePressure, smallRewards } = useTeachingPlan();
  const facts = [
    kind === 'revision' ? countOf(concepts.length, 'concept') : countOf(lessons, 'lesson'),
    !noTimePressure && countOf(minutes, 'minute'),
    smallRewards && countOf(stars, 'star'),
  ];
  const { wasHard, heading, score, advice, conceptIdsToRevise } = outcomeOf(summary);
  const tutor = <TutorPortrait id={characterId} size={100} mood={wasHard ? 'calm' : 'pleased'} />;
  return (
    <PictureCard
      hero
      name={wasHard ? 'meadow' : 'fair'}
      height={168}
      figure={
        wasHard ? (
          <Stack align="center" style={{ padding: space.lg }}>
            {tutor}
          </Stack>
        ) : (
          <Burst onHero>{tutor}</Burst>
        )
      }
    >
      <Stack gap="none">
        <Text variant="title" tone="onFill" level={2} centred>
          {heading}
        </Text>
        <Text tone="onFill" centred>
          {factLine(...facts)}
          {score && `\n${score}`}
        </Text>
      </Stack>
      {advice && (
        <>
          <Text tone="onFill" centred>
            {advice}
          </Text>
          <Button
            kind="onHero"
            icon="refresh"
            label="Go over it again"
            onPress={() => go.instead('Revise', { conceptIds: conceptIdsToRevise.join() })}
          />
        </>
      )}
    </PictureCard>
  );
}

export function SyncState({ summary }: Props) {
  const item = useObservable(useLearner().outbox.items).find(({ event }) => event?.id.startsWith(summary.id));
  if (!item) return null;
  if (item.refusal)
    return <Notice kind="warning" title="This session could not be saved" message={item.refusal} />;
  return <Notice kind="offline" icon="cloud-upload" message="Saved on this device, and waiting to sync." />;
}

function streakChange({ before, after }: SessionSummary['streak']): string {
  if (after === before) return 'Today was already counted.';
  return before === 0 ? 'A new streak starts today.' : `Up from ${countOf(before, 'day')}.`;
}

export function StreakChange({ summary: { streak } }: Props) {
  const progress = useObservable(useLearner().progress);
  return (
    <Card>
      <RowBody
        icon="flame"
        hue="amber"
        title={`${streak.after}-day streak`}
        detail={streakChange(streak)}
        trailing={
          streak.after > streak.before && (
            <Text variant="heading" tone="amber" style={{ flexShrink: 0 }}>
              +{streak.after - streak.before}
            </Text>
          )
        }
      />
      <WeekDots streak={progress.summary.streak} />
    </Card>
  );
}

export function ConceptsCovered({ summary: { concepts, links } }: Props) {
  return (
    <Section title="Concepts covered" detail="New lessons raise mastery a little. Quizzes raise it most.">
      <ListCard>
        {concepts.map(({ id, label, isNew, before, after }, place) => {
          const change = isNew ? 'new' : `up from ${percent(before)}`;
          const letter = (
            <Stack>
              <Tag hue={seriesHue(place)} label={letterOf(place)} />
            </Stack>
          );
          return (
            <ListRow
              key={id}
              leading={links.length > 0 && letter}
              title={label}
              detail={`Mastery ${percent(after)} · ${after > before ? change : 'revisited'}`}
            >
              <ProgressBar label={`Mastery of ${label}`} share={after} hue={seriesHue(place)} />
            </ListRow>
          );
        })}
      </ListCard>
    </Section>
  );
}

export function NewLinks({ summary }: Props) {
  const go = useGo();
  const made = summary.links.filter(({ isNew }) => isNew).length;
  const stronger = summary.links.length - made;
  const changes = [made > 0 && countOf(made, 'new link'), stronger > 0 && countOf(stronger, 'stronger link')];
  return (
    <Section
      title="Mind Palace"
      detail={
        changes.filter(Boolean).join(' and ') ||
        'No new links yet. A link forms when a session covers two concepts.'
      }
    >
      {summary.links.length > 0 && (
        <Card>
          <LinkDrawing {...summary} />
        </Card>
      )}
      <Button
        kind="secondary"
        icon="git-network"
        label="Open my Mind Palace"
        onPress={() => go.to('MindPalace')}
      />
    </Section>
  );
}
