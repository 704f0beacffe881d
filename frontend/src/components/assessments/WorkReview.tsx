import { goodAnswerOf } from '@stepwell/domain/assessments/brief';
import type { WorkForReview } from '@stepwell/domain/assessments/review';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { factLine } from '@stepwell/domain/core/wording';
import type { FileAccess } from '../../hooks/assessments/useOwnFiles';
import { shareFile } from '../../services/device/share';
import { Card } from '../kit/Card';
import { RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Markdown } from '../markdown/Markdown';
import { REVIEW_REASONS } from './attemptWords';
import { Quote } from './Quote';
import { Corrections, Criteria } from './result/Criteria';
import { GoodAnswer } from './result/GoodAnswer';
import { HandedInWork } from './result/HandedInWork';
import { Rubric, spellingRule } from './Rubric';
import { Decisions, decisionsIn } from './staged/Decisions';
import { TaskCard } from './work/TaskCard';

interface WorkReviewProps {
  work: WorkForReview;
  loadFile: (fileId: string) => Promise<{ mime: string; base64: string }>;
}

const OPEN_ANSWERS =
  'This scenario shows its best choices as it is played, so a score proves little. Ask them to explain a choice in their own words before you sign it off.';

function EarlierComment({ returned }: Pick<WorkForReview, 'returned'>) {
  if (!returned) return null;
  const { number, reviewerName, at, comment } = returned;
  return (
    <Card>
      <RowBody
        icon="arrow-undo"
        hue="amber"
        title={`Comment on attempt ${number}`}
        detail={factLine(reviewerName, dateInWords(ukDateOf(at), 'short'))}
      />
      <Quote text={comment} hue="amber" />
    </Card>
  );
}

/** A team member's work as their manager sees it. */
export function WorkReview({ work, loadFile }: WorkReviewProps) {
  const { brief, mark, score, passMark, reviewReason, dispute } = work;
  const files: FileAccess = {
    addressOf: async ({ id, mime }) => `data:${mime};base64,${(await loadFile(id)).base64}`,
    async open(file) {
      const bytes = atob((await loadFile(file.id)).base64);
      await shareFile({
        ...file,
        content: new Uint8Array(bytes.length).map((_, place) => bytes.charCodeAt(place)),
      });
    },
  };
  if (brief.type === 'staged') {
    return (
      <>
        <Notice icon="eye" title="Why this needs you" message={OPEN_ANSWERS} />
        <Section title="The situation">
          <Card>
            <Markdown text={brief.situation} variant="body" />
          </Card>
        </Section>
        <Section title="Their decisions" detail={`Attempt ${work.number}`}>
          <EarlierComment returned={work.returned} />
          <Decisions decisions={decisionsIn(work)} />
        </Section>
      </>
    );
  }
  return (
    <>
      {reviewReason && reviewReason !== 'signOff' && (
        <Notice
          icon="eye"
          title="Why this needs you"
          message={[REVIEW_REASONS[reviewReason], dispute?.note && `They said: “${dispute.note}”`]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      <TaskCard title="The task" brief={brief} />
      <Section title="Their work" detail={factLine(`Attempt ${work.number}`, ...work.skills)}>
        <EarlierComment returned={work.returned} />
        <HandedInWork work={work} brief={brief} files={files} />
      </Section>
      <Section title="What to look for" detail={spellingRule(brief.rubric)}>
        <Rubric rubric={brief.rubric} />
      </Section>
      <GoodAnswer passages={goodAnswerOf(brief)} />
      {mark?.kind === 'rubric' && (
        <Section
          title="What the marker gave"
          detail={`${score}%, against a pass mark of ${passMark}%. You decide.`}
        >
          <Corrections mark={mark} />
          <Criteria mark={mark} />
        </Section>
      )}
    </>
  );
}
