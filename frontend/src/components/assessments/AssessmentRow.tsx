import { knownBestScore } from '@stepwell/domain/assessments/bestScore';
import { isWaiting, type Attempt } from '@stepwell/domain/assessments/attempt';
import { quizLength } from '@stepwell/domain/assessments/draw';
import { MINUTES_PER_QUESTION } from '@stepwell/domain/assessments/quizDraft';
import { readinessFor } from '@stepwell/domain/assessments/readiness';
import { countOf } from '@stepwell/domain/core/wording';
import { sealedPaperLength } from '@stepwell/domain/assessments/sealedPaper';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useProgress } from '../../hooks/progress/useProgress';
import { useGo } from '../../navigation/useGo';
import { Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Tag } from '../kit/Tag';
import { assessmentLookOf } from '../pathways/assessmentLooks';
import { lookOf, READINESS_LOOKS, SELF_MARKED } from './attemptWords';

/** A task's own time is in its brief, which may not be written yet. */
const USUAL_TIME = {
  staged: '5 to 10 min',
  writing: '15 to 45 min',
  scenario: '10 to 25 min',
  portfolio: '20 to 30 min',
  practical: '15 to 40 min',
};

interface AssessmentRowProps {
  livePathway: LivePathway;
  assessment: AssessmentOutline;
  /** Its own, newest first. */
  attempts: Attempt[];
}

/** A pass stands, so it is shown whatever came after it. */
function outcomeOf({ livePathway, assessment: { id, type, form }, attempts }: AssessmentRowProps) {
  const result = livePathway.progress.assessments[id];
  const [latest] = attempts;
  if (result?.selfMarked) return SELF_MARKED;
  if (result?.passedOn)
    return lookOf(
      attempts.find(({ status, mark }) => status === 'passed' && mark?.kind !== 'self') ?? {
        type,
        status: 'passed',
      },
    );
  const markedOnDevice =
    (type === 'quiz' || form === 'staged') &&
    latest &&
    isWaiting(latest) &&
    latest.number <= (result?.attempts ?? 0);
  if (latest && !markedOnDevice) return lookOf(latest);
  return result && lookOf({ type, status: 'failed' });
}

export function AssessmentRow(props: AssessmentRowProps) {
  const { livePathway, assessment } = props;
  const { id, type, title, passMark, conceptIds } = assessment;
  const go = useGo();
  const concepts = useProgress().data?.concepts ?? {};
  const { name, icon, hue } = assessmentLookOf(assessment);
  const result = livePathway.progress.assessments[id];

  const score = knownBestScore(livePathway, assessment);
  const lengthOf = livePathway.pathway.assignment ? sealedPaperLength : quizLength;
  const time =
    type === 'quiz'
      ? `${lengthOf(conceptIds.length) * MINUTES_PER_QUESTION} min`
      : USUAL_TIME[assessment.form ?? type];
  const detail = `${name} · ${time}\nPass mark ${passMark}%`;
  const standing = outcomeOf(props) ?? READINESS_LOOKS[readinessFor(livePathway, assessment, concepts).level];
  const notes = [
    result && countOf(result.attempts, 'attempt') + (score === null ? '' : `, best ${score}%`),
    !result?.passedOn && livePathway.pathway.requiredAssessmentIds.includes(id) && 'Needed to finish',
  ].filter((note) => typeof note === 'string');

  return (
    <ListRow
      {...{ title, detail, icon, hue }}
      label={[title, detail, standing.label, ...notes].join('. ')}
      onPress={() => go.to('Assessment', { pathwayId: livePathway.pathway.id, assessmentId: id })}
    >
      <Row wrap gap="xs">
        <Tag label={standing.label} hue={standing.hue} icon={standing.icon} />
        {notes.map((note) => (
          <Tag key={note} label={note} />
        ))}
      </Row>
    </ListRow>
  );
}
