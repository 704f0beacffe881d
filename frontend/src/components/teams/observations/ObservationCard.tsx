import { standardName } from '@stepwell/domain/teams/careStandards';
import type { ObservationRow } from '@stepwell/domain/teams/observation';
import { signaturesOn } from '@stepwell/domain/teams/inspection';
import { Card } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { Text } from '../../kit/Text';
import { shortDate } from '../teamWords';
import { OutcomeTag } from './OutcomeTag';

interface ObservationCardProps {
  observation: ObservationRow;
  onStrikeOut?: () => void;
}

export function ObservationCard({ observation, onStrikeOut }: ObservationCardProps) {
  const { standard, observedOn, note } = observation;
  return (
    <Card>
      <RowBody title={standardName(standard)} detail={`Observed on ${shortDate(observedOn)}`}>
        <OutcomeTag observation={observation} />
      </RowBody>
      {note !== '' && <Text selectable>{note}</Text>}
      <Text variant="small" tone="quiet">
        {signaturesOn(observation).join('\n')}
      </Text>
      {onStrikeOut && (
        <Row>
          <Chip icon="close-circle-outline" label="Strike out" onPress={onStrikeOut} />
        </Row>
      )}
    </Card>
  );
}
