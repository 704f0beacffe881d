import { strengthSchema } from '@stepwell/domain/adaptation/answerTraits';
import { EMPTY_LEARNER_MODEL } from '@stepwell/domain/adaptation/learnerModel';
import { scoreOf } from '@stepwell/domain/adaptation/strengths';
import type { Profile } from '@stepwell/domain/profile/profile';
import { countOf } from '@stepwell/domain/core/wording';
import { useTeaching } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { CHOICE_WORDS } from '../adaptation/choiceWords';
import { ChoiceSwitch } from '../adaptation/ChoiceSwitch';
import { LessonPreview } from '../adaptation/LessonPreview';
import { STRENGTH_WORDS } from '../adaptation/strengthWords';
import { Button } from '../kit/Button';
import { HeroCard, ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ListRow, spokenRow, type RowWords } from '../kit/ListRow';
import { Screen } from '../shell/Screen';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';

const HEADING = 'Your profile is ready';

const WHAT_NEXT: RowWords[] = [
  {
    icon: 'speedometer',
    hue: 'good',
    title: 'Skip what you know',
    detail: 'If your goal has a skills check, it can shorten your pathway.',
  },
  {
    icon: 'help-buoy',
    hue: 'amber',
    title: 'Help when you are stuck',
    detail: 'Stepwell tries different kinds, and remembers which work for you.',
  },
];

/** One puzzle is no measure of anyone, so this says only what happened. */
function puzzlesSolved({ puzzleAnswers }: Profile): RowWords[] {
  return strengthSchema.options
    .filter((strength) => scoreOf(strength, puzzleAnswers, EMPTY_LEARNER_MODEL).puzzles.right > 0)
    .map((strength) => STRENGTH_WORDS[strength]);
}

export function DiscoverSummary({ onBack, onFinish }: { onBack: () => void; onFinish: () => void }) {
  const profile = useProfile();
  const { careerGoal } = profile;
  const solved = puzzlesSolved(profile);
  const { choices } = useTeaching();
  const reasoned = choices.filter(({ source }) => source !== 'none');
  const rows = choices.filter(({ on }) => on).map(({ key }) => CHOICE_WORDS[key]);
  const outcome =
    rows.length > 0
      ? `Stepwell has made ${countOf(rows.length, 'change')} for you. It learns more as you study.`
      : 'You start with the standard lessons. Stepwell adjusts them as you study.';
  return (
    <Screen
      title="Discover"
      instruction="Read your summary. Then press Find my goal."
      speech={[HEADING, outcome, ...rows.map(spokenRow)].join('\n\n')}
      autoplay
      back={onBack}
      footer={<Button label="Find my goal" icon="search" onPress={onFinish} />}
    >
      <HeroCard>
        <Stack gap="xs">
          <Text variant="title" tone="onFill" level={2}>
            {HEADING}
          </Text>
          <Text tone="onFill">{outcome}</Text>
        </Stack>
        {!!careerGoal && <Text variant="strong" tone="onFill">{`Aiming for: ${careerGoal}`}</Text>}
      </HeroCard>
      <LessonPreview />
      {reasoned.length > 0 && (
        <Section
          title="Your lessons"
          detail="Press a switch to see what it does. They are all in How I learn."
        >
          <ListCard>
            {reasoned.map((choice) => (
              <ChoiceSwitch key={choice.key} choice={choice} detail={CHOICE_WORDS[choice.key].detail} />
            ))}
          </ListCard>
        </Section>
      )}
      {solved.length > 0 && (
        <Section title="Puzzles that you solved" detail="Your lessons will show more of your strengths.">
          <Row wrap gap="sm">
            {solved.map(({ title, icon, hue }) => (
              <Tag key={title} label={title} icon={icon} hue={hue} />
            ))}
          </Row>
        </Section>
      )}
      <Section title="What happens next">
        <ListCard>
          {WHAT_NEXT.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
