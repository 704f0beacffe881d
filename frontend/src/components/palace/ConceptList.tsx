import { isDue } from '@stepwell/domain/adaptation/revision';
import { countOf } from '@stepwell/domain/core/wording';
import { conceptsMatching } from '@stepwell/domain/palace/graph';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNow } from '../../hooks/app/useToday';
import type { HueOf } from '../../hooks/palace/useModuleHues';
import type { Replay } from '../../hooks/palace/useReplay';
import { Announced } from '../kit/Announced';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { EmptyState } from '../kit/EmptyState';
import { Row } from '../kit/Layout';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { ConceptRow } from './ConceptRow';
import { Timeline } from './Timeline';
import { DUE } from './wording';

const PAGE = 40;
const LONGEST_SEARCH = 100;

interface ConceptListProps {
  replay: Replay;
  hueOf: HueOf;
  onOpen: (conceptId: string) => void;
}

/** Everything that the map offers, without seeing or dragging it. */
export function ConceptList({ replay, hueOf, onOpen }: ConceptListProps) {
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [dueOnly, setDueOnly] = useState(false);
  const [limit, setLimit] = useState(PAGE);
  const search = useDeferredValue(typed);
  const palace = replay.shown;
  const matching = useMemo(() => conceptsMatching(palace, search), [palace, search]);
  const found = matching.filter((concept) => !dueOnly || isDue(concept, now));
  const listed = new Set(found.slice(0, limit));
  const count = `${countOf(found.length, 'concept')} listed`;

  function showAll() {
    setTyped('');
    setDueOnly(false);
    replay.goTo(replay.lastStep);
  }

  return (
    <>
      <TextField
        label="Search your concepts"
        placeholder="Search"
        hideLabel
        icon="search"
        returnKeyType="search"
        autoCorrect={false}
        maxLength={LONGEST_SEARCH}
        value={typed}
        onChangeText={setTyped}
      />
      <Timeline replay={replay} />
      <Row wrap justify="space-between">
        <Chip
          role="checkbox"
          icon="time-outline"
          label={DUE}
          selected={dueOnly}
          onPress={() => setDueOnly(!dueOnly)}
        />
        <Announced message={count}>
          <Text variant="small" tone="quiet">
            {count}
          </Text>
        </Announced>
      </Row>
      {palace.modules
        .filter(({ concepts }) => concepts.some((concept) => listed.has(concept)))
        .map(({ id, title, concepts }) => (
          <Section key={id} title={title}>
            <ListCard>
              {concepts
                .filter((concept) => listed.has(concept))
                .map((concept) => (
                  <ConceptRow key={concept.id} concept={concept} now={now} hueOf={hueOf} onOpen={onOpen} />
                ))}
            </ListCard>
          </Section>
        ))}
      {found.length > limit && (
        <Button kind="secondary" label="Show more concepts" onPress={() => setLimit(limit + PAGE)} />
      )}
      {found.length === 0 && (
        <EmptyState
          icon="search"
          hue="neutral"
          title="No concepts match"
          message="Try another word, or show all your concepts."
          action={{ label: 'Show all', onPress: showAll }}
        />
      )}
    </>
  );
}
