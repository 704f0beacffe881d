import { countOf } from '@stepwell/domain/core/wording';
import { holdingsOf, tickChanges, type Holdings } from '@stepwell/domain/goals/holdings';
import {
  DECLARED_SKILLS_PATH,
  declaredSkillsSchema,
  MAX_DECLARED_SKILLS,
} from '@stepwell/domain/profile/declaredSkills';
import { useMemo } from 'react';
import { useToast } from '../../components/kit/Toast';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useOwnDocument } from '../app/useOwnData';
import { useSave } from '../app/useSave';
import { useProgress } from '../progress/useProgress';

const TOO_MANY = `That was not saved. Stepwell keeps your answers for up to ${countOf(MAX_DECLARED_SKILLS, 'skill')}.`;

export function useDeclaredSkills(wanted = true) {
  return useOwnDocument(wanted ? DECLARED_SKILLS_PATH : null, declaredSkillsSchema);
}

/** The skills that the learner has ticked or shown, on any goal. They are not read until they are wanted. */
export function useHoldings(wanted = true): Loading<Holdings> {
  const declared = useDeclaredSkills(wanted);
  const progress = useProgress();
  const ticks = declared.data?.held;
  const concepts = progress.data?.concepts;
  const holdings = useMemo(() => ticks && concepts && holdingsOf(ticks, concepts), [ticks, concepts]);
  return loadingFrom([declared, progress], holdings);
}

export type TickSkills = (skillIds: string[], ticked: boolean) => void;

export function useTickSkills(): TickSkills {
  const declared = useDeclaredSkills();
  const save = useSave();
  const toast = useToast();
  return (skillIds, ticked) => {
    const held = tickChanges(declared.data?.held ?? {}, skillIds, ticked);
    if (!held) return toast.show(TOO_MANY);
    // Saving an empty map would clear every tick.
    if (Object.keys(held).length > 0) void save('Your skills', DECLARED_SKILLS_PATH, { held });
  };
}
