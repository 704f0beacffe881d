import { toggled } from '@stepwell/domain/core/lists';
import { TIMES_OF_DAY } from '@stepwell/domain/pathways/schedule';
import { useState } from 'react';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { DateTimeField } from '../../kit/DateTimeField';
import { Row } from '../../kit/Layout';
import { Sheet } from '../../kit/Sheet';

const NAMES = {
  [TIMES_OF_DAY.morning]: 'Morning',
  [TIMES_OF_DAY.afternoon]: 'Midday',
  [TIMES_OF_DAY.evening]: 'Evening',
};

export function TimePicker({ value, onChange }: { value: string[]; onChange: (times: string[]) => void }) {
  const [adding, setAdding] = useState(false);
  const [ownTime, setOwnTime] = useState<string | null>('18:00');

  function add(time: string) {
    onChange([...new Set([...value, time])].sort());
    setAdding(false);
  }

  return (
    <Row wrap gap="sm" role="group" aria-label="Times">
      {[...new Set([...Object.keys(NAMES), ...value])].sort().map((time) => (
        <Chip
          key={time}
          role="checkbox"
          label={[NAMES[time], time].filter(Boolean).join(' ')}
          selected={value.includes(time)}
          onPress={() => onChange(toggled(value, time).sort())}
        />
      ))}
      <Chip icon="add" label="Another time" onPress={() => setAdding(true)} />
      {adding && (
        <Sheet
          title="Add a time"
          onClose={() => setAdding(false)}
          footer={
            <Button label="Add this time" disabled={!ownTime} onPress={() => ownTime && add(ownTime)} />
          }
        >
          <DateTimeField mode="time" label="Time of day" value={ownTime} onChange={setOwnTime} />
        </Sheet>
      )}
    </Row>
  );
}
