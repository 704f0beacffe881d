import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { usualTutorOf, withUsualTutor } from '@stepwell/domain/session/machine';
import { sessionSchema } from '@stepwell/domain/session/state';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { useToast } from '../../components/kit/Toast';
import { draftKey, openDraft, saveDraft } from '../../services/account/drafts';
import { useLearner } from '../app/useLearner';
import { useSavePathway } from '../pathways/usePathwayActions';
import { chosenLessonName, nextSessionName } from '../session/useSavedSession';

/** Chooses a pathway's tutor. Even if it is the same one as before, it replaces a tutor picked inside a saved session. */
export function useChooseTutor() {
  const { store, outbox, queryClient } = useLearner();
  const savePathway = useSavePathway();
  const toast = useToast();

  async function undoSwitchIn(name: string) {
    const saved = await openDraft({ store, outbox }, name, sessionSchema);
    if (!saved || saved.characterId === usualTutorOf(saved)) return;
    const session = withUsualTutor(saved);
    queryClient.setQueryData(draftKey(name), session);
    await saveDraft(store, name, session);
  }

  return async (pathway: Pathway, characterId: TutorId) => {
    if (!(await savePathway(pathway, { characterId }))) return false;
    const names = [nextSessionName(pathway.id), chosenLessonName(pathway.id)];
    await Promise.all(names.map(undoSwitchIn)).catch(toast.failure);
    return true;
  };
}
