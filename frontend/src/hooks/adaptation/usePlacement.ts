import { checkDraftSchema } from '@stepwell/domain/account/draftSchemas';
import { nextPlacementQuestion } from '@stepwell/domain/adaptation/placement';
import { localDateOf } from '@stepwell/domain/core/dates';
import { sumBy } from '@stepwell/domain/core/numbers';
import { hashText } from '@stepwell/domain/core/random';
import { markAnswer, type LogContext } from '@stepwell/domain/progress/sessionEvent';
import { MAX_SESSION_MINUTES, type LoggedAnswer } from '@stepwell/domain/progress/sessionLog';
import type { Question, Response } from '@stepwell/domain/questions/question';
import { DEFAULT_TUTOR } from '@stepwell/domain/tutors/tutorId';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { z } from 'zod';
import { useDraft } from '../app/useDraft';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useRecordSession } from '../progress/useRecordSession';

type Check = z.infer<typeof checkDraftSchema>;

const minutesOf = (answers: LoggedAnswer[]) => sumBy(answers, ({ seconds }) => seconds / 60);

/** Runs one check. Each answer is kept on the device, so the check resumes where it was left. */
export function usePlacement(context: LogContext, moduleId?: string) {
  const { outline, pathway, questions, checks } = context;
  const { uid } = useLearner();
  const { newId } = useServices();
  const recordSession = useRecordSession();
  const { draft: check, save } = useDraft(
    ['placement', outline.id, moduleId && hashText(moduleId)].filter(Boolean).join('-'),
    checkDraftSchema,
  );

  function questionAfter(answers: LoggedAnswer[]): Question | null {
    const marked = answers.flatMap((answer) =>
      questions.filter(({ id }) => id === answer.questionId).map((asked) => markAnswer(answer, asked)),
    );
    return nextPlacementQuestion(questions, marked, outline, checks);
  }

  const question = check ? questionAfter(check.answers) : null;
  const askedAt = useRef(0);
  useEffect(() => void (askedAt.current = Date.now()), [question?.id]);

  const finish = useMutation({
    async mutationFn(finished: Check) {
      const now = new Date();
      const { event } = await recordSession(
        {
          ...finished,
          v: 1,
          userId: uid,
          kind: 'placement',
          pathwayId: pathway?.id ?? null,
          courseId: outline.id,
          segmentId: null,
          characterId: pathway?.characterId ?? DEFAULT_TUTOR,
          endedAt: now.getTime(),
          localDate: localDateOf(now),
          localHour: now.getHours(),
          minutes: Math.min(MAX_SESSION_MINUTES, Math.ceil(minutesOf(finished.answers))),
          completed: true,
          lessonIds: [],
          revisitedConceptIds: [],
          messages: [],
          pendingSync: true,
        },
        context,
      );
      await save(null);
      return event;
    },
  });

  /** An empty response means "I do not know". */
  function answer(response: Response) {
    if (!check || !question) return;
    const { id: questionId, conceptId } = question;
    const seconds = Math.max(0, Date.now() - askedAt.current) / 1000;
    const atMinute = minutesOf(check.answers);
    const answers = [
      ...check.answers,
      { questionId, conceptId, response, seconds, atMinute, hints: 0, afterExample: false },
    ];
    void save({ ...check, answers });
    if (!questionAfter(answers)) finish.mutate({ ...check, answers });
  }

  return {
    check,
    question,
    answer,
    finish,
    start: () => save({ id: newId(), startedAt: Date.now(), answers: [] }),
  };
}
