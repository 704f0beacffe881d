import { DEFAULT_CHARACTER, type CharacterId } from '@stepwell/domain/tutor/characterId';
import { CHARACTERS } from '@stepwell/domain/tutor/characters';
import { suggestTutors } from '@stepwell/domain/tutor/suggestions';
import { useEffect, useState } from 'react';
import { Button } from '../../components/kit/Button';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/kit/Screen';
import { Section } from '../../components/kit/Section';
import { useToast } from '../../components/kit/Toast';
import { PathwaySwitcher } from '../../components/pathway/PathwaySwitcher';
import { SuggestedTutors } from '../../components/tutors/SuggestedTutors';
import { TutorGrid } from '../../components/tutors/TutorGrid';
import { TutorIntroduction } from '../../components/tutors/TutorIntroduction';
import { TutorSample } from '../../components/tutors/TutorSample';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useChoosePathway, useChosenJourney } from '../../hooks/pathways/useChosenJourney';
import { useSavePathway } from '../../hooks/pathways/usePathwayActions';
import { useGo } from '../../navigation/useGo';
import type { TutorParams } from './routes';

export function TutorsScreen({ route }: { route: { params: TutorParams['Tutors'] } }) {
  const pathwayId = route.params?.pathwayId;
  const chosen = useChosenJourney();
  const choosePathway = useChoosePathway();
  const savePathway = useSavePathway();
  const suggestions = suggestTutors(useTeachingPlan());
  const toast = useToast();
  const go = useGo();
  const [picked, setPicked] = useState<CharacterId | null>(null);
  useEffect(() => (pathwayId ? choosePathway(pathwayId) : undefined), [pathwayId, choosePathway]);

  const pathway = chosen.data?.journey?.pathway;
  const selected = picked ?? pathway?.characterId ?? suggestions[0]?.id ?? DEFAULT_CHARACTER;
  const { name } = CHARACTERS[selected];

  async function learnWithSelected() {
    if (!pathway || !(await savePathway(pathway, { characterId: selected }))) return;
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
        ...suggestions.map(({ id, reason }) => `${CHARACTERS[id].name}. ${reason}`),
        'All twelve tutors.',
        ...Object.values(CHARACTERS).map((tutor) => `${tutor.name}. ${tutor.styleSummary}`),
      ].join('\n')}
      back
      footer={
        <TutorSample id={selected} autoplay={picked !== null}>
          {chosen.data && action}
        </TutorSample>
      }
    >
      <Loadable source={chosen} skeleton={[144]}>
        {({ journey, journeys }) =>
          journey ? (
            <>
              <PathwaySwitcher journey={journey} journeys={journeys} />
              <TutorIntroduction id={journey.pathway.characterId} pathwayTitle={journey.pathway.title} />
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
