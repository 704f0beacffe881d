import { useCv } from '../../hooks/cv/useCv';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';

export function CvLink() {
  const go = useGo();
  // Read now, so that the CV opens if the connection goes.
  useCv({ whole: false });
  return (
    <ListCard>
      <ListRow
        icon="id-card"
        hue="teal"
        title="My CV"
        detail="Drawn from your record, for you to finish and send"
        onPress={() => go.to('Cv')}
      />
    </ListCard>
  );
}
