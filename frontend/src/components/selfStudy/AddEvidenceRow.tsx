import { useChoosePathway } from '../../hooks/pathways/useChosenPathway';
import { useGo } from '../../navigation/useGo';
import { ListRow } from '../kit/ListRow';

export function AddEvidenceRow({ pathwayId }: { pathwayId: string }) {
  const go = useGo();
  const choose = useChoosePathway();
  return (
    <ListRow
      icon="attach"
      hue="good"
      title="Add evidence"
      detail="Photos, files and notes."
      onPress={() => {
        choose(pathwayId);
        go.to('AddEvidence');
      }}
    />
  );
}
