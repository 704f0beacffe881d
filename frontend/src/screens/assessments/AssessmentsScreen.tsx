import { AssessmentList } from '../../components/assessments/AssessmentList';
import { Loadable } from '../../components/kit/Loadable';
import { SelfStudyAssessments } from '../../components/selfStudy/SelfStudyAssessments';
import { Screen } from '../../components/shell/Screen';
import { NoPathway } from '../../components/pathways/NoPathway';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';

export function AssessmentsScreen() {
  const chosen = useChosenPathway();
  return (
    <Screen
      title="Assessments"
      instruction="These are your assessments, module by module. Press one to read about it. It does not start until you choose."
    >
      <Loadable source={chosen} skeleton={[180, 260, 260]}>
        {({ livePathway, livePathways }) =>
          livePathway ? (
            <>
              <PathwaySwitcher livePathway={livePathway} livePathways={livePathways} />
              {livePathway.selfStudy ? (
                <SelfStudyAssessments livePathway={livePathway} />
              ) : (
                <AssessmentList livePathway={livePathway} />
              )}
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
