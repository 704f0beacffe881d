import { isDue } from '@stepwell/domain/adaptation/revision';
import { localDateOf } from '@stepwell/domain/core/dates';
import { whenInWords } from '@stepwell/domain/core/dateWords';
import { countOf, percent } from '@stepwell/domain/core/wording';
import { linkedTo, moduleKeyOf, type Palace } from '@stepwell/domain/palace/graph';
import type { Concept } from '@stepwell/domain/progress/state';
import { useNow, useToday } from '../../hooks/app/useToday';
import { useFirstFew } from '../../hooks/app/useFirstFew';
import type { HueOf } from '../../hooks/palace/useModuleHues';
import { useGo } from '../../navigation/useGo';
import { useTheme } from '../../theme/useTheme';
import { Announced } from '../kit/Announced';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Sheet } from '../kit/Sheet';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { ConceptRow } from './ConceptRow';
import { conceptInWords, DUE } from './wording';

const LINKS_AT_FIRST = 2;

interface ConceptSheetProps {
  concept: Concept;
  palace: Palace;
  hueOf: HueOf;
  onOpen: (conceptId: string) => void;
  onSeek: () => void;
  onClose: () => void;
}

export function ConceptSheet({ concept, palace, hueOf, onOpen, onSeek, onClose }: ConceptSheetProps) {
  const { cramped } = useTheme();
  const go = useGo();
  const now = useNow();
  const today = useToday();
  const hue = hueOf(moduleKeyOf(concept));
  const linked = linkedTo(palace, concept.id);
  const [listed, more] = useFirstFew(linked, LINKS_AT_FIRST, 'links');
  const due = isDue(concept, now);
  const { card } = concept.memory;
  const when = (instant: number) => whenInWords(localDateOf(new Date(instant)), today);
  const sharing = !cramped && { flexGrow: 1 };

  function revise() {
    onClose();
    go.to('Revise', { conceptIds: concept.id });
  }

  return (
    <Sheet
      title={concept.label}
      onClose={onClose}
      footer={
        <Row stacks wrap gap="sm">
          <Button kind="secondary" label="Show on map" onPress={onSeek} style={sharing} />
          <Button label="Revise now" onPress={revise} style={sharing} />
        </Row>
      }
    >
      <Row wrap gap="sm">
        <Tag hue={hue} label={concept.moduleTitle} />
        {due && <Tag hue="amber" icon="time" label={DUE} />}
      </Row>
      <Stack gap="sm">
        <Announced message={conceptInWords(concept, now)}>
          <Text variant="strong">{`Mastery ${percent(concept.mastery)}`}</Text>
        </Announced>
        <ProgressBar label={`Mastery of ${concept.label}`} share={concept.mastery} hue={hue} />
        <Text variant="small" tone="quiet">
          {`You last studied this ${when(concept.lastReviewed)}.`}
          {card && !due && ` Revise it ${when(card.dueAt)}.`}
        </Text>
      </Stack>
      <Text variant="label" level={3}>
        {linked.length > 0 ? `Linked to ${countOf(linked.length, 'concept')}` : 'No links yet'}
      </Text>
      {linked.length > 0 ? (
        <ListCard>
          {listed.map((link) => (
            <ConceptRow key={link.concept.id} {...link} now={now} hueOf={hueOf} onOpen={onOpen} />
          ))}
          {more && <Button kind="quiet" {...more} />}
        </ListCard>
      ) : (
        <Text variant="small" tone="quiet">
          A link forms when you study two concepts in one session.
        </Text>
      )}
    </Sheet>
  );
}
