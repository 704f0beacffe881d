import { helpRanking } from '@stepwell/domain/adaptation/struggle';
import { useLearnerModel } from '../../hooks/adaptation/useTeachingPlan';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { HELP_LOOKS } from './helpWords';

export function WhatHelps() {
  const ranking = helpRanking(useLearnerModel().help);
  if (ranking.length === 0) return null;
  return (
    <Section
      title="When you were stuck"
      detail="How your next answer went after each kind of help. A few tries are only a guide."
    >
      <ListCard>
        {ranking.map(({ kind, tried, worked, comesFirst }) => {
          const { label, ...look } = HELP_LOOKS[kind];
          return (
            <ListRow key={kind} {...look} title={label} detail={`${worked} of ${tried} right with no hint`}>
              {comesFirst && <Tag icon="checkmark-circle" hue="good" label="Now tried sooner" />}
            </ListRow>
          );
        })}
      </ListCard>
    </Section>
  );
}
