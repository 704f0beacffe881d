import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { useGo } from '../../navigation/useGo';
import { collectionKey } from '../../services/account/queryCache';
import { useLearner } from '../app/useLearner';
import { useChoosePathway } from '../pathways/useChosenPathway';

/** Opens an assigned pathway. Someone who passed, left and came back has none, so their record opens. */
export function useOpenAssigned() {
  const go = useGo();
  const choose = useChoosePathway();
  const { queryClient } = useLearner();
  return (pathwayId: string | null) => {
    if (!pathwayId) return go.to('Record');
    // It may have been assigned or renewed since this phone last looked.
    void queryClient.invalidateQueries({ queryKey: collectionKey(PATHWAYS) });
    choose(pathwayId);
    go.to('Pathway');
  };
}
