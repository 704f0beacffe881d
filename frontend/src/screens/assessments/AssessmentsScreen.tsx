import { AssessmentList } from '../../components/assessments/AssessmentList';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/kit/Screen';
import { NoPathway } from '../../components/pathway/NoPathway';
import { PathwaySwitcher } from '../../components/pathway/PathwaySwitcher';
import { useChosenJourney } from '../../hooks/pathways/useChosenJourney';

export function AssessmentsScreen() {
  const chosen = useChosenJourney();
  return (
    <Screen
      title="Assessments"
      instruction="These are your assessments, module by module. Press one to read about it. It does not start until you choose."
    >
      <Loadable source={chosen} skeleton={[180, 260, 260]}>
        {({ journey, journeys }) =>
          journey ? (
            <>
              <PathwaySwitcher journey={journey} journeys={journeys} />
              <AssessmentList journey={journey} />
            </>
          ) : (
            <NoPathway
              icon="ribbon"
              title="Show what you can do"
              message="Choose a goal. Its quizzes, scenarios and practical tasks will be here."
            />
          )
        }
      </Loadable>
    </Screen>
  );
}
