import { toggled } from '@stepwell/domain/core/lists';
import {
  afterHandingIn,
  openSectionOf,
  running,
  sectionLogOf,
  stopped,
  touched,
  type MockDraft,
} from '@stepwell/domain/exams/mockDraft';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { isComplete } from '@stepwell/domain/questions/complete';
import type { Response } from '@stepwell/domain/questions/question';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { useMutation } from '@tanstack/react-query';
import { useGo } from '../../navigation/useGo';
import { useEditable } from '../assessments/useEditable';
import { useSecondsLeft } from '../assessments/useSecondsLeft';
import { useRecordSession } from '../progress/useRecordSession';
import { useMockDraft } from './useMockDrafts';

/** Moves through the open section of a mock. Every change is saved on the device as it is made. */
export function useMockRun({ pathway, outline }: LivePathway, opened: MockDraft) {
  const go = useGo();
  const key = { pathwayId: pathway.id, partId: opened.partId };
  const [draft, edit] = useEditable(() => opened, useMockDraft(key));
  const change = (changed: (current: MockDraft) => Partial<MockDraft>) =>
    edit((current) => ({ ...touched(current, Date.now()), ...changed(current) }));
  const recordSession = useRecordSession();
  const asked = openSectionOf(draft)?.questions ?? [];

  const handing = useMutation({
    async mutationFn() {
      await recordSession(sectionLogOf(draft, pathway, new Date()), { outline, pathway, questions: asked });
      edit(afterHandingIn(draft));
      go.instead('MockResult', { ...key, paperId: draft.id });
    },
  });

  return {
    draft,
    questions: asked.map((question) => {
      const { id } = question;
      const shown = showQuestion(question, draft.id);
      const response = draft.given[id] ?? [];
      return {
        id,
        shown,
        response,
        answered: isComplete(shown, response),
        flagged: draft.flagged.includes(id),
      };
    }),
    secondsLeft: useSecondsLeft(draft.timer && 'endsAt' in draft.timer ? draft.timer.endsAt : null),
    goTo: (place: number) => change(() => ({ place })),
    answer: (id: string, response: Response) =>
      change(({ given }) => ({ given: { ...given, [id]: response } })),
    write: (id: string, text: string) => change(({ working }) => ({ working: { ...working, [id]: text } })),
    toggleFlag: (id: string) => change(({ flagged }) => ({ flagged: toggled(flagged, id) })),
    takeBreak: () => change(({ timer }) => ({ timer: stopped(timer, Date.now()) })),
    runTimer: (timer: MockDraft['timer']) => change(() => ({ timer: running(timer, Date.now()) })),
    handIn: () => handing.mutate(),
    busy: handing.isPending,
    error: handing.error,
  };
}
export type MockRun = ReturnType<typeof useMockRun>;
