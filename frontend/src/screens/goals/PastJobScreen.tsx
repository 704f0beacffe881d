import { essentialSkills } from '@stepwell/domain/goals/gap';
import { SkillsThatCarry } from '../../components/goals/career/SkillsThatCarry';
import { spokenLine } from '../../components/goals/goalWords';
import { Headline } from '../../components/goals/Headline';
import { SkillChecklist } from '../../components/goals/skills/SkillChecklist';
import { TickAll } from '../../components/goals/skills/TickAll';
import { Button } from '../../components/kit/Button';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { loadingFrom } from '../../utils/loading';
import { useGoal } from '../../hooks/goals/useCatalogue';
import { useHoldings } from '../../hooks/goals/useHoldings';
import { useTickSkills } from '../../hooks/goals/useTickSkills';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const ASK = 'People in this job often have these skills. Tick the ones that you can do. Each tick is saved.';

export function PastJobScreen({ route }: PropsOf<'PastJob'>) {
  const go = useGo();
  const job = useGoal({ goalType: 'job', goalRef: route.params.goalRef });
  const held = useHoldings();
  const onTick = useTickSkills();
  return (
    <Screen
      title="Past job"
      instruction="Tick each skill that you can do. Then press See jobs close to me."
      speech={
        job.data &&
        spokenLine(job.data.title, ASK, ...essentialSkills(job.data.skills).map(({ name }) => name))
      }
      back
      footer={<Button label="See jobs close to me" onPress={() => go.backTo('CareerChange')} />}
    >
      <Loadable
        source={loadingFrom([job, held], job.data && held.data && { goal: job.data, holdings: held.data })}
      >
        {({ goal, holdings }) => (
          <>
            <Stack gap="sm">
              <Headline>{goal.title}</Headline>
              <Text tone="quiet">{ASK}</Text>
            </Stack>
            {goal.goalType === 'job' && !goal.career && <SkillsThatCarry job={goal} holdings={holdings} />}
            <TickAll
              kind="secondary"
              about="essential skills"
              skills={essentialSkills(goal.skills)}
              holdings={holdings}
              onTick={onTick}
            />
            <SkillChecklist goal={goal} holdings={holdings} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
