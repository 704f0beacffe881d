import type { QualificationDetail } from '@stepwell/domain/catalogue/detail';
import { fundingMayApply } from '@stepwell/domain/catalogue/funding';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { useToday } from '../../../hooks/app/useToday';
import { Bullets } from '../../kit/Bullets';
import { Card, ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { OutsideLink } from '../../kit/OutsideLink';
import { Section } from '../../kit/Section';
import { FUNDING_MAY_APPLY } from '../goalWords';
import { ShortList } from '../ShortList';
import { describeMethod, USUAL_ASSESSMENT, whatItOpens } from './qualificationWords';

interface FactsProps {
  goal: QualificationDetail;
}

export function EntryNeeds({ goal: { terms } }: FactsProps) {
  if (!terms) return null;
  return (
    <Section
      title="What you need to start"
      detail="This is usual. Each college or trainer sets its own rules."
    >
      <Card>
        <Bullets items={terms.entry} icon="enter-outline" />
      </Card>
    </Section>
  );
}

export function HowAssessed({ goal: { kind, assessmentMethods, specificationUrl } }: FactsProps) {
  const methods = (assessmentMethods ?? []).map(describeMethod);
  const detail =
    methods.length > 0
      ? 'Ofqual’s register lists these. Your course may not use them all.'
      : (USUAL_ASSESSMENT[kind] ?? 'Each awarding body sets this out in its specification.');
  return (
    <Section title="How it is assessed" detail={detail}>
      <ListCard>
        {methods.map((method) => (
          <ListRow key={method.title} hue="blue" {...method} />
        ))}
        {specificationUrl ? (
          <OutsideLink label="Read the specification" url={specificationUrl} />
        ) : (
          <OutsideLink
            label="Look it up on the register"
            url="https://www.gov.uk/find-a-regulated-qualification"
          />
        )}
      </ListCard>
    </Section>
  );
}

export function Cost({ goal: { terms } }: FactsProps) {
  if (!terms?.cost) return null;
  const { cases, link } = terms.cost;
  const month = dateInWords(`${terms.checked}-01`, 'month');
  return (
    <Section
      title="What it may cost"
      detail={`The usual rules in England for this kind of course, in ${month}. Ask before you enrol.`}
    >
      <ListCard>
        {cases.map(({ label, text }) => (
          <ListRow key={label} title={label} detail={text} />
        ))}
        {link !== null && <OutsideLink label="Check the rules" url={link} />}
      </ListCard>
    </Section>
  );
}

export function FundingOffers({ goal }: FactsProps) {
  const offers = fundingMayApply(goal.funding, useToday());
  if (offers.length === 0) return null;
  return (
    <Section
      title={FUNDING_MAY_APPLY}
      detail="These offers are for England. Ask a college whether you can get one."
    >
      <ShortList about="Funding offers" first={2}>
        {offers.map(({ name, to }, place) => (
          <ListRow
            key={place}
            icon="wallet"
            hue="teal"
            title={name}
            detail={to ? `Until ${dateInWords(to, 'withYear')}` : 'No end date is set'}
          />
        ))}
      </ShortList>
    </Section>
  );
}

export function WhatItOpens({ goal }: FactsProps) {
  const openings = goal.terms ? whatItOpens(goal) : [];
  if (openings.length === 0) return null;
  return (
    <Section title="What it can lead to">
      <Card>
        <Bullets items={openings} icon="arrow-forward" />
      </Card>
    </Section>
  );
}
