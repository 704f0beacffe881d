import type { StagedBrief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf } from '@stepwell/domain/assessments/briefVersion';
import type { StagedDraft } from '@stepwell/domain/assessments/scenarioDrafts';
import { answerFor, markStages, pathOf } from '@stepwell/domain/assessments/stages';
import { useServices } from '../app/useServices';
import { isForTeam, nextNumberOf, type AssessmentContext } from './useAssessment';
import { useAttempts } from './useAttempts';
import { useStagedDraft } from './useDrafts';
import { useEditable } from './useEditable';
import { useHandIn } from './useHandIn';

/** Plays a scenario in stages. A decision is saved as it is made, and cannot be taken back. */
export function useStagedRun(context: AssessmentContext, brief: StagedBrief) {
  const { newId } = useServices();
  const stored = useStagedDraft(context.ids);
  const attempts = useAttempts(context.ids).data ?? [];
  const briefVersion = briefVersionOf(brief);
  const [{ id, answers, read }, edit] = useEditable<StagedDraft>(() => {
    const saved = stored.draft;
    const stillOpen =
      saved?.briefVersion === briefVersion && !attempts.some((other) => other.id === saved.id);
    return stillOpen ? saved : { id: newId(), briefVersion, answers: [], read: 0 };
  }, stored);
  const { handIn, ...handing } = useHandIn(context, () => stored.save(null));
  const { made, ahead } = pathOf(brief, answers);

  return {
    ...handing,
    id,
    made,
    ahead,
    /** The decision whose consequence is showing. */
    justMade: read < made.length || !ahead ? made.at(-1) : undefined,
    decide: (choiceId: string) =>
      ahead &&
      edit({ answers: [...answers.slice(0, made.length), answerFor(ahead, choiceId)], read: made.length }),
    carryOn() {
      if (ahead) return edit({ read: made.length });
      const verdict = markStages(brief, answers, context.assessment.passMark, isForTeam(context));
      handIn({ id, number: nextNumberOf(context), briefVersion, answers, verdict });
    },
  };
}
