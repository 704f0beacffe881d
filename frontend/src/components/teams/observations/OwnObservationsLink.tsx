import { countOf } from '@stepwell/domain/core/wording';
import { useLearner } from '../../../hooks/app/useLearner';
import { useSignOffs } from '../../../hooks/record/useSignOffs';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';

/** Nothing until the member has been observed, because most teams are not in care. */
export function OwnObservationsLink({ teamId }: { teamId: string }) {
  const go = useGo();
  const { uid } = useLearner();
  const own = useSignOffs().data?.find((signOffs) => signOffs.teamId === teamId);
  if (!own) return null;
  return (
    <ListCard>
      <ListRow
        icon="eye"
        hue="teal"
        title="Your observations at work"
        detail={`${countOf(own.standards.length, 'Care Certificate standard')} signed off`}
        onPress={() => go.to('Observations', { teamId, memberId: uid })}
      />
    </ListCard>
  );
}
