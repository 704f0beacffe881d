import { goodAnswerOf } from '@stepwell/domain/assessments/brief';
import type { WorkForReview } from '@stepwell/domain/assessments/review';
import { factLine } from '@stepwell/domain/core/wording';
import type { FileAccess } from '../../hooks/assessments/useOwnFiles';
import { shareFile } from '../../services/device/share';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { REVIEW_REASONS } from './attemptWords';
import { Corrections, Criteria } from './result/Criteria';
import { GoodAnswer } from './result/GoodAnswer';
import { HandedInWork } from './result/HandedInWork';
import { Rubric, spellingRule } from './Rubric';
import { TaskCard } from './work/TaskCard';

interface WorkReviewProps {
  work: WorkForReview;
  loadFile: (fileId: string) => Promise<{ mime: string; base64: string }>;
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
