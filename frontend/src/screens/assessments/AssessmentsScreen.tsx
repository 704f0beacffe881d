import { examReadinessOf } from '@stepwell/domain/exams/readiness';
import { AssessmentList } from '../../components/assessments/AssessmentList';
import { HalfDone } from '../../components/assessments/HalfDone';
import { NextStep } from '../../components/assessments/NextStep';
import { ExamLinks } from '../../components/exams/ExamLinks';
import { spokenReadiness } from '../../components/exams/examWords';
import { ReadinessCards } from '../../components/exams/ReadinessCards';
import { Waiting } from '../../components/kit/Loadable';
import { SelfStudyAssessments } from '../../components/selfStudy/SelfStudyAssessments';
import { Screen } from '../../components/shell/Screen';
import { NoPathway } from '../../components/pathways/NoPathway';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { useNow } from '../../hooks/app/useToday';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';

const INSTRUCTION = 'The card that says Next is your next step. Nothing starts until you choose.';

export function AssessmentsScreen() {
  const chosen = useChosenPathway();
  const now = useNow();
  const { livePathway, livePathways = [] } = chosen.data ?? {};
  const exam = livePathway?.outline.exam;
  const standing = exam && { livePathway, exam, readiness: examReadinessOf(exam, livePathway, now) };
  return (
    <Screen
      title="Assessments"
      instruction={INSTRUCTION}
      speech={standing && `${spokenReadiness(standing.exam, standing.readiness)}\n${INSTRUCTION}`}
    >
      {livePathway === undefined && <Waiting source={chosen} skeleton={[260, 180, 150]} />}
      {livePathway === null && (
        <NoPathway
          icon="ribbon"
          title="Show what you can do"
          message="Choose a goal. Its quizzes, scenarios and practical tasks will be here."
        />
      )}
      {livePathway && <PathwaySwitcher livePathway={livePathway} livePathways={livePathways} />}
      {livePathway?.selfStudy && <SelfStudyAssessments livePathway={livePathway} />}
      {livePathway?.selfStudy === false && (
        <>
          {standing && <ReadinessCards {...standing} />}
          <NextStep livePathway={livePathway} />
          <HalfDone livePathway={livePathway} />
          {standing && <ExamLinks {...standing} />}
          <AssessmentList livePathway={livePathway} />
        </>
      )}
    </Screen>
  );
}
