import { countOf } from '@stepwell/domain/core/wording';
import { tickChanges } from '@stepwell/domain/goals/holdings';
import { DECLARED_SKILLS_PATH, MAX_DECLARED_SKILLS } from '@stepwell/domain/profile/declaredSkills';
import { useToast } from '../../components/kit/Toast';
import { useSave } from '../app/useSave';
import { useSavePathway } from '../pathways/usePathwayActions';
import { useOpenPathways } from '../pathways/usePathways';
import { useDeclaredSkills } from './useHoldings';

const TOO_MANY = `That was not saved. Stepwell keeps your answers for up to ${countOf(MAX_DECLARED_SKILLS, 'skill')}.`;

export type TickSkills = (skillIds: string[], ticked: boolean) => void;

export function useTickSkills(): TickSkills {
  const declared = useDeclaredSkills();
  const pathways = useOpenPathways().data ?? [];
  const save = useSave();
  const savePathway = useSavePathway();
  const toast = useToast();

  /** A draft follows the ticks by itself. */
  async function bringLessonsBack(skillIds: string[]) {
    for (const pathway of pathways.filter(({ status }) => status !== 'draft')) {
      const heldConceptIds = pathway.heldConceptIds.filter((id) => !skillIds.includes(id));
      if (
        heldConceptIds.length < pathway.heldConceptIds.length &&
        (await savePathway(pathway, { heldConceptIds }))
      )
        toast.show(`That is back in your pathway for ${pathway.title}.`);
    }
  }

  return (skillIds, ticked) => {
    const held = tickChanges(declared.data?.held ?? {}, skillIds, ticked);
    if (!held) return toast.show(TOO_MANY);
    // Saving an empty map would clear every tick.
    if (Object.keys(held).length > 0) void save('Your skills', DECLARED_SKILLS_PATH, { held });
    if (!ticked) void bringLessonsBack(Object.keys(held));
  };
}
