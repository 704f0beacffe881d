import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { MockDraft } from '@stepwell/domain/exams/mockDraft';
import { markOf } from '@stepwell/domain/questions/score';
import { useState } from 'react';
import { AnswerReview } from '../assessments/result/AnswerReview';
import { ListCard } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { Section } from '../kit/Section';
import type { MockContext } from './WithExam';

/** The questions that were handed in, with those that lost marks first. */
export function MockAnswers({ livePathway, exam, draft }: MockContext & { draft: MockDraft }) {
  const [showsRight, setShowsRight] = useState(false);
  const marked = draft.sections
    .slice(0, draft.handedIn)
    .flatMap(({ questions }) => questions)
    .map((question, place) => {
      const response = draft.given[question.id] ?? [];
      const { right, marks, outOf } = markOf(question, response);
      const miss = marks > 0 ? 'partly' : 'wrong';
      const row = (
        <AnswerReview
          key={question.id}
          {...{ question, response }}
          number={place + 1}
          outcome={right ? 'right' : miss}
          topic={factLine(
            exam.topics.find(({ conceptIds }) => conceptIds.includes(question.conceptId))?.title,
            response.some(Boolean) ? outOf > 1 && `${marks} of ${outOf} marks` : 'left blank',
          )}
          working={draft.working[question.id]}
          seed={draft.id}
          courseId={livePathway.outline.id}
        />
      );
      return { right, row };
    });
  const rowsOf = (wanted: boolean) => marked.filter(({ right }) => right === wanted).map(({ row }) => row);
  const right = rowsOf(true);
  return (
    <Section title="Your answers" detail="Open one to see the right answer, and why.">
      <ListCard>
        {rowsOf(false)}
        {right.length > 0 && (
          <FoldingRow
            icon="checkmark-done"
            hue="good"
            title={countOf(right.length, 'right answer')}
            open={showsRight}
            onChange={setShowsRight}
          />
        )}
        {showsRight && right}
      </ListCard>
    </Section>
  );
}
