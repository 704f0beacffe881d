import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { countOf } from '@stepwell/domain/core/wording';
import { isSameGoal, relatedGoals } from '@stepwell/domain/goals/suggestions';
import { ComparisonTable } from '../../components/goals/compare/ComparisonTable';
import { describeOutcome, spokenComparison } from '../../components/goals/compare/measures';
import { CourseReadyGoals } from '../../components/goals/CourseReadyGoals';
import { GoalSection } from '../../components/goals/GoalList';
import { GoalPicker } from '../../components/goals/GoalPicker';
import { Button } from '../../components/kit/Button';
import { HeroCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { useToast } from '../../components/kit/Toast';
import { loadingFrom } from '../../utils/loading';
import { useGoal } from '../../hooks/goals/useCatalogue';
import { useComparedGoal } from '../../hooks/goals/useComparedGoal';
import { useOwnRhythm } from '../../hooks/goals/useOwnRhythm';
import { useSetParams } from '../../navigation/useSetParams';
import type { PropsOf } from '../../navigation/params';

const FRAME = { title: 'Compare goals', back: true };
const ABOUT_ROUTES = 'A job’s time, cost and entry needs are for the way in that fits you best, in England.';

function ChooseSecond({ first, onPick }: { first: GoalKey; onPick: (second: GoalKey) => void }) {
  const toast = useToast();
  const pick = (second: GoalKey) =>
    isSameGoal(first, second) ? toast.show('That is the same goal. Choose a different one.') : onPick(second);
  return (
    <Screen {...FRAME} instruction="Search for a second goal, or look in the lists. Then press it.">
      <Loadable source={useGoal(first)}>
        {(goal) => (
          <>
            <Text variant="heading" level={2}>
              Choose a goal to compare with {goal.title}
            </Text>
            <GoalPicker onPick={pick}>
              <Stack gap="xl">
                <GoalSection title="Related goals" goals={relatedGoals(goal)} onPick={pick} />
                <CourseReadyGoals except={[goal, ...relatedGoals(goal)]} onPick={pick} />
              </Stack>
            </GoalPicker>
          </>
        )}
      </Loadable>
    </Screen>
  );
}

function Comparison({ keys, onChange }: { keys: [GoalKey, GoalKey]; onChange: () => void }) {
  const { rhythm, planTitle } = useOwnRhythm();
  const first = useComparedGoal(keys[0], rhythm);
  const second = useComparedGoal(keys[1], rhythm);
  const both = loadingFrom(
    [first, second],
    first.data && second.data && ([first.data, second.data] as const),
  );
  const plan = planTitle
    ? `Your pace comes from your plan for ${planTitle}`
    : 'You have no plan yet, so this uses the usual one';
  return (
    <Screen
      {...FRAME}
      instruction="Read the two goals side by side. Press the name of a goal to open it."
      speech={both.data && spokenComparison(both.data)}
    >
      <Loadable source={both} skeleton={[140, 140, 400]}>
        {(pair) => (
          <>
            <HeroCard>
              <Stack gap="xs">
                <Text variant="subheading" tone="onFill">
                  {describeOutcome(pair)}
                </Text>
                <Text variant="small" tone="onFill">
                  {pair.some(({ goal }) => goal.goalType === 'job')
                    ? ABOUT_ROUTES
                    : `${plan}: ${rhythm.sessionMinutes} minutes, ${countOf(rhythm.weekdays.length, 'day')} a week, ${rhythm.pace} pace.`}
                </Text>
              </Stack>
            </HeroCard>
            <ComparisonTable pair={pair} />
            {pair.some(({ goal }) => goal.goalType === 'qualification') && (
              <Text variant="small" tone="quiet">
                “At your pace” counts Stepwell’s lessons only. Getting the real qualification takes longer.
              </Text>
            )}
          </>
        )}
      </Loadable>
      <Button kind="secondary" icon="swap-horizontal" label="Change the second goal" onPress={onChange} />
    </Screen>
  );
}

export function CompareGoalsScreen({ route }: PropsOf<'CompareGoals'>) {
  const setParams = useSetParams<'CompareGoals'>();
  const { secondType, secondRef, ...first } = route.params;
  const choose = (second?: GoalKey) =>
    setParams({ secondType: second?.goalType, secondRef: second?.goalRef });
  if (!secondType || !secondRef) return <ChooseSecond first={first} onPick={choose} />;
  return (
    <Comparison keys={[first, { goalType: secondType, goalRef: secondRef }]} onChange={() => choose()} />
  );
}
