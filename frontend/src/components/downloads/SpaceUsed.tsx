import { sizeInWords } from '@stepwell/domain/core/bytes';
import { useDownloadedBytes } from '../../hooks/downloads/useDownloadedBytes';
import { useRemoval } from '../../hooks/downloads/useRemoval';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { ConfirmRemoval } from './ConfirmRemoval';

export function SpaceUsed() {
  const bytes = useDownloadedBytes();
  const removal = useRemoval(() => true);
  return (
    <Section title="On this device">
      <ListCard>
        <ListRow
          icon="flash"
          hue="amber"
          title="Always two sessions ahead"
          detail="Your next two sessions download by themselves."
        />
        <ListRow
          icon="phone-portrait"
          hue="teal"
          title={`${sizeInWords(bytes)} used`}
          detail="For all of your pathways."
        />
      </ListCard>
      <ConfirmRemoval title="Remove all downloads?" removal={removal}>
        {(ask) => <Button kind="quiet" icon="trash-outline" label="Remove all downloads" onPress={ask} />}
      </ConfirmRemoval>
    </Section>
  );
}
