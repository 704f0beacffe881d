import { DEFAULT_TUTOR, type TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { suggestTutors } from '@stepwell/domain/tutors/suggestions';
import { useEffect, useState } from 'react';
import { Button } from '../../components/kit/Button';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { useToast } from '../../components/kit/Toast';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { SuggestedTutors } from '../../components/tutors/SuggestedTutors';
import { TutorGrid } from '../../components/tutors/TutorGrid';
import { TutorIntroduction } from '../../components/tutors/TutorIntroduction';
import { TutorSample } from '../../components/tutors/TutorSample';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useChoosePathway, useChosenPathway } from '../../hooks/pathways/useChosenPathway';
import { useChooseTutor } from '../../hooks/tutors/useChooseTutor';
import { useGo } from '../../navigation/useGo';
import type { PropsOf } from '../../navigation/params';

export function TutorsScreen({ route }: PropsOf<'Tutors'>) {
  const pathwayId = route.params?.pathwayId;
  const chosen = useChosenPathway();
  const choosePathway = useChoosePathway();
  const chooseTutor = useChooseTutor();
  const suggestions = suggestTutors(useTeachingPlan());
  const toast = useToast();
  const go = useGo();
  const [picked, setPicked] = useState<TutorId | null>(null);
  useEffect(() => (pathwayId ? choosePathway(pathwayId) : undefined), [pathwayId, choosePathway]);

  const pathway = chosen.data?.livePathway?.pathway;
  const selected = picked ?? pathway?.characterId ?? suggestions[0]?.id ?? DEFAULT_TUTOR;
  const { name } = TUTORS[selected];

  async function learnWithSelected() {
    if (!pathway || !(await chooseTutor(pathway, selected))) return;
    toast.show(`${name} is now your tutor for ${pathway.title}.`);
    go.back();
  }

  const action = pathway ? (
    <Button label={`Learn with ${name}`} onPress={() => void learnWithSelected()} />
  ) : (
    <Button label="Find a goal" onPress={() => go.to('GoalSearch')} />
  );
  return (
    <Screen
      title="Choose your tutor"
      instruction="Press a tutor to see how they talk. Then press the button at the bottom."
      speech={[
        'Suggested for you.',
        ...suggestions.map(({ id, reason }) => `${TUTORS[id].name}. ${reason}`),
        'All twelve tutors.',
        ...Object.values(TUTORS).map((tutor) => `${tutor.name}. ${tutor.styleSummary}`),
      ].join('\n')}
      back
      footer={
        <TutorSample id={selected} autoplay={picked !== null}>
          {chosen.data && action}
        </TutorSample>
      }
    >
      <Loadable source={chosen} skeleton={[144]}>
        {({ livePathway, livePathways }) =>
          livePathway ? (
            <>
              <PathwaySwitcher livePathway={livePathway} livePathways={livePathways} />
              <TutorIntroduction
                id={livePathway.pathway.characterId}
                pathwayTitle={livePathway.pathway.title}
              />
            </>
          ) : (
            <Notice message="Meet the tutors now. When you have a goal, you can choose one to teach it." />
          )
        }
      </Loadable>
      <Section title="Suggested for you">
        <SuggestedTutors suggestions={suggestions} selected={selected} onSelect={setPicked} />
      </Section>
      <Section
        title="All twelve tutors"
        detail="They are AI characters. Each teaches in a different way. The facts and your marks stay the same."
      >
        <TutorGrid selected={selected} onSelect={setPicked} />
      </Section>
    </Screen>
  );
}
