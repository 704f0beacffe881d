import { spokenLine } from '../../components/goals/goalWords';
import { SkillView } from '../../components/goals/skills/SkillView';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { useSkill } from '../../hooks/goals/useCatalogue';
import type { PropsOf } from '../../navigation/params';

export function SkillDetailScreen({ route }: PropsOf<'SkillDetail'>) {
  const skill = useSkill(route.params.skillId);
  return (
    <Screen
      title="Skill"
      instruction="Tick the box if you can already do this. Press a job or a qualification to read about it."
      speech={skill.data && spokenLine(skill.data.name, skill.data.description)}
      back
    >
      <Loadable source={skill} skeleton={[120, 62, 240]}>
        {(loaded) => <SkillView skill={loaded} />}
      </Loadable>
    </Screen>
  );
}
