import { holdingsOf, type Holdings } from '@stepwell/domain/goals/holdings';
import { DECLARED_SKILLS_PATH, declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import { useMemo } from 'react';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useOwnDocument } from '../app/useOwnData';
import { useProgress } from '../progress/useProgress';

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
