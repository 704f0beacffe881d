import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import { handedIn, questionsOf, type QuizDraft } from '@stepwell/domain/assessments/quizDraft';
import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { toggled } from '@stepwell/domain/core/lists';
import { whatIsMissing } from '@stepwell/domain/questions/complete';
import type { Response } from '@stepwell/domain/questions/question';
import { useState } from 'react';
import type { AssessmentContext } from './useAssessment';
import { useQuizDraft } from './useDrafts';
import { useEditable } from './useEditable';
import { useHandIn } from './useHandIn';
import { useSecondsLeft } from './useSecondsLeft';

/** Moves through a quiz. Every change is saved on the device as it is made. */
export function useQuizRun(context: AssessmentContext, opened: QuizDraft) {
  const stored = useQuizDraft(context.ids);
  const [draft, edit] = useEditable(() => opened, stored);
  const { handIn, ...handing } = useHandIn(context, () => stored.save(null));
  const [prompted, setPrompted] = useState(false);
  const secondsLeft = useSecondsLeft(draft.endsAt);

  const questions = questionsOf(draft).map((shown) => {
    const response = draft.responses[shown.id] ?? [];
    const missing = whatIsMissing(shown, response);
    return {
      id: shown.id,
      shown,
      response,
      missing,
      answered: missing === null,
      flagged: draft.flagged.includes(shown.id),
    };
  });
  const place = secondsLeft === 0 ? questions.length : draft.place;
  const current = questions[place];

  function goTo(next: number) {
    setPrompted(false);
    edit({ place: next });
  }

  return {
    ...handing,
    questions,
    place,
    /** Undefined on the review page. */
    current,
    secondsLeft,
    visual: draft.visual,
    prompt: prompted ? current?.missing : null,
    goTo,
    /** A half-given answer, such as "3x", is pointed out once. It can still be left for later. */
    next: () =>
      current?.missing && current.response.some(Boolean) && !prompted ? setPrompted(true) : goTo(place + 1),
    answer: (id: string, response: Response) =>
      edit(({ responses }) => ({ responses: { ...responses, [id]: response } })),
    toggleFlag: (id: string) => edit(({ flagged }) => ({ flagged: toggled(flagged, id) })),
    addTime: (minutes: number) => edit({ endsAt: Date.now() + minutes * MINUTE_MS }),
    stopTimer: () => edit({ endsAt: null }),
    setVisual: (visual: boolean) => edit({ visual }),
    submit() {
      const { paper } = draft;
      const handed = handedIn(draft);
      const { passMark } = context.assessment;
      const verdict = paper.sealed
        ? undefined
        : markPaper({ asked: paper.questions, answers: handed.answers, passMark });
      handIn({ ...handed, verdict });
    },
  };
}
