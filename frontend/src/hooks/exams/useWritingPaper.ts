import { ATTEMPTS, attemptSchema, newSubmission, NO_WORK } from '@stepwell/domain/assessments/attempt';
import type { BriefOf } from '@stepwell/domain/assessments/brief';
import { briefVersionOf } from '@stepwell/domain/assessments/briefVersion';
import { afterDispute, afterSelfMark } from '@stepwell/domain/assessments/wayForward';
import { localDateOf } from '@stepwell/domain/core/dates';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { running, stopped } from '@stepwell/domain/exams/mockDraft';
import { isWritten, writingResultOf, type WritingPaper } from '@stepwell/domain/exams/writingPaper';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { stepsToSend } from '../../services/assessments/sending';
import { useLearner } from '../app/useLearner';
import { useOwnCollection } from '../app/useOwnData';
import { nextNumberOf } from '../assessments/useAssessment';
import { useUnsentAttempts } from '../assessments/useAttempts';
import { useEditable } from '../assessments/useEditable';
import { useSecondsLeft } from '../assessments/useSecondsLeft';
import { useCourseParts } from '../courses/useCourseParts';
import { useProfile } from '../profile/useProfile';
import { useWritingPaperDraft } from './useMockDrafts';

export function useWritingBriefs({ outline }: LivePathway, assessmentIds: string[]) {
  const parts = useCourseParts(
    outline.id,
    assessmentIds.map((id) => ({ kind: 'brief' as const, id })),
  );
  return { ...parts, data: parts.data?.flatMap(({ brief }) => (brief.type === 'writing' ? brief : [])) };
}

/** Moves through a writing paper under one timer. Every change is saved on the device as it is made. */
export function useWritingRun(
  livePathway: LivePathway,
  partId: string,
  opened: WritingPaper,
  briefs: BriefOf<'writing'>[],
) {
  const { pathway, outline } = livePathway;
  const { outbox } = useLearner();
  const { aiConsent } = useProfile();
  const [paper, edit] = useEditable(() => opened, useWritingPaperDraft({ pathwayId: pathway.id, partId }));
  // A second tap can land before the button has redrawn as busy.
  const begun = useRef(false);

  const handing = useMutation({
    async mutationFn() {
      const now = new Date();
      for (const { assessmentId, attemptId, text } of paper.tasks.filter(isWritten)) {
        const assessment = assessmentsOf(outline).find(({ id }) => id === assessmentId);
        const brief = briefs.find(({ id }) => id === assessmentId);
        if (!assessment || !brief) continue;
        const submission = newSubmission(pathway, assessment, {
          ...NO_WORK,
          id: attemptId,
          texts: [text],
          number: nextNumberOf({ livePathway, assessment }),
          briefVersion: briefVersionOf(brief),
          submittedAt: now.getTime(),
          localDate: localDateOf(now),
        });
        await outbox.add({
          label: assessment.title,
          steps: stepsToSend(submission, [], aiConsent),
          earns: true,
        });
      }
      edit({ finished: true, timer: null });
    },
    onError: () => (begun.current = false),
  });

  return {
    paper,
    secondsLeft: useSecondsLeft(paper.timer && 'endsAt' in paper.timer ? paper.timer.endsAt : null),
    goTo: (place: number) => edit({ place }),
    write: (assessmentId: string, text: string) =>
      edit(({ tasks }) => ({
        tasks: tasks.map((task) => (task.assessmentId === assessmentId ? { ...task, text } : task)),
      })),
    takeBreak: () => edit(({ timer }) => ({ timer: stopped(timer, Date.now()) })),
    runTimer: (timer: WritingPaper['timer']) => edit(() => ({ timer: running(timer, Date.now()) })),
    handIn() {
      if (!begun.current) handing.mutate();
      begun.current = true;
    },
    busy: handing.isPending,
    error: handing.error,
  };
}

export function useWritingResult({ pathway, outline }: LivePathway, paper: WritingPaper) {
  const wanted = useMemo(
    () => ({ where: { id: paper.tasks.map(({ attemptId }) => attemptId) }, limit: paper.tasks.length }),
    [paper.tasks],
  );
  const { data: stored = [], error, refetch } = useOwnCollection(ATTEMPTS, wanted, attemptSchema);
  const unsent = useUnsentAttempts().map(({ attempt }) => attempt);
  const attempts = [...stored, ...unsent].map((attempt) => {
    const assessment = assessmentsOf(outline).find(({ id }) => id === attempt.assessmentId);
    return assessment
      ? afterSelfMark(afterDispute(attempt), pathway.assignment !== null, assessment.passMark)
      : attempt;
  });
  return { ...writingResultOf(paper, attempts), error, refetch };
}
