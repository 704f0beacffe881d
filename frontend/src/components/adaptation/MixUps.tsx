import { hasRepeated, type MixUp } from '@stepwell/domain/adaptation/mixUps';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { localDateOf } from '@stepwell/domain/core/dates';
import type { Concept } from '@stepwell/domain/progress/state';
import { useState } from 'react';
import { useLearner } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useCourseParts } from '../../hooks/courses/useCourseParts';
import { useProfile } from '../../hooks/profile/useProfile';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';

const AT_A_TIME = 6;

/** Its name is in the concept's bank. Until that is on the device, the row names the concept alone. */
function MixUpRow({ concept, mixUp: { id, stage, at } }: { concept: Concept; mixUp: MixUp }) {
  const [bank] = useCourseParts(concept.courseId, [{ kind: 'bank', id: concept.id }]).data ?? [];
  const title = bank?.misconceptions?.find((listed) => listed.id === id)?.name ?? 'A mix-up';
  return (
    <ListRow title={title} detail={concept.label}>
      {stage === 'mended' ? (
        <Tag
          icon="checkmark-circle"
          hue="good"
          label={`Mended on ${dateInWords(localDateOf(new Date(at)), 'short')}`}
        />
      ) : (
        <Tag icon="construct" hue="amber" label="You are working on it" />
      )}
    </ListRow>
  );
}

export function MixUps() {
  const { resetAt } = useProfile();
  const { concepts } = useObservable(useLearner().progress);
  const [count, setCount] = useState(AT_A_TIME);
  const rows = Object.values(concepts)
    .flatMap((concept) => (concept.memory.mixUps ?? []).map((mixUp) => ({ concept, mixUp })))
    .filter(({ mixUp }) => hasRepeated(mixUp) && mixUp.at >= resetAt)
    .sort((a, b) => b.mixUp.at - a.mixUp.at);
  if (rows.length === 0) return null;
  return (
    <Section title="Mix-ups" detail="One is mended when you avoid it on a later day, with no hint.">
      <ListCard>
        {rows.slice(0, count).map((row) => (
          <MixUpRow key={`${row.concept.id}/${row.mixUp.id}`} {...row} />
        ))}
      </ListCard>
      {rows.length > count && (
        <Button kind="quiet" label="Show more mix-ups" onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </Section>
  );
}
