import type { QualificationDetail, QualificationVersion } from '@stepwell/domain/catalogue/detail';
import type { Tier } from '@stepwell/domain/catalogue/goalRef';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { isCourseGoal } from '@stepwell/domain/courses/courseGoal';
import { useState } from 'react';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { Field } from '../../kit/Field';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { Segmented } from '../../kit/Segmented';
import { ChoiceSheet } from '../../kit/ChoiceSheet';
import { AVAILABILITY_NAMES } from '../goalWords';

const TIER_WORDS: Record<Tier, { label: string; hint: string }> = {
  foundation: { label: 'Foundation', hint: 'Foundation tier leads to grades 1 to 5.' },
  higher: { label: 'Higher', hint: 'Higher tier leads to grades 4 to 9, and has harder topics.' },
};

export interface ChoiceProps {
  goal: QualificationDetail;
  /** Each tier and each awarding body's version is a goal of its own. */
  onSwitch: (goalRef: string) => void;
}

export function TierChoice({ goal: { tier, tiers }, onSwitch }: ChoiceProps) {
  const chosen = tiers.find((option) => option.tier === tier);
  if (!chosen) return null;
  return (
    <Field label="Tier" hint={TIER_WORDS[chosen.tier].hint}>
      <Segmented
        label="Tier"
        options={tiers.map((option) => ({ value: option.goalRef, label: TIER_WORDS[option.tier].label }))}
        value={chosen.goalRef}
        onChange={onSwitch}
      />
    </Field>
  );
}

function describeVersion({ officialTitle, qualNumber, guidedHours, availability }: QualificationVersion) {
  const facts = factLine(
    qualNumber && `Number ${qualNumber}`,
    guidedHours !== null && countOf(guidedHours, 'guided hour'),
    AVAILABILITY_NAMES[availability],
  );
  return facts ? `${officialTitle}\n${facts}` : officialTitle;
}

export function AwardingBodyChoice({ goal, onSwitch }: ChoiceProps) {
  const [choosing, setChoosing] = useState(false);
  const { versions } = goal;
  if (isCourseGoal(goal)) return null;
  return (
    <Section
      title="Awarding body"
      detail="To get the certificate, you book the real assessment at a college or test centre."
    >
      <ListCard>
        <ListRow
          icon="ribbon"
          hue="amber"
          title={goal.awardingBody}
          detail={describeVersion({ ...goal, guidedHours: null })}
        />
        {versions.length > 1 && (
          <Button
            kind="quiet"
            icon="swap-horizontal"
            label={`Choose from ${versions.length} versions`}
            onPress={() => setChoosing(true)}
          />
        )}
      </ListCard>
      {choosing && (
        <ChoiceSheet
          title="Awarding body"
          message="If you are not sure, ask your college or employer which one they use."
          options={versions.map((version) => ({
            value: version.goalRef,
            title: version.awardingBody,
            detail: describeVersion(version),
          }))}
          value={goal.goalRef}
          onChange={onSwitch}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
