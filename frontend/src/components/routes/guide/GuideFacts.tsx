import type { Career } from '@stepwell/domain/careers/published';
import { CONDITIONS } from '@stepwell/domain/careers/vocabulary';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { needsOf, payInWords } from '@stepwell/domain/routes/words';
import { useState } from 'react';
import { Bullets } from '../../kit/Bullets';
import { Card, ListCard } from '../../kit/Card';
import { FoldingRow } from '../../kit/FoldingRow';
import { Row, Stack } from '../../kit/Layout';
import { ListRow, RowBody } from '../../kit/ListRow';
import { OutsideLink } from '../../kit/OutsideLink';
import { Section } from '../../kit/Section';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { ReportMistake } from '../../questions/ReportMistake';
import { NEED_TAGS } from '../routeLooks';

export function PayCard({ guide, framework }: Career) {
  const { amount, label, source } = payInWords(guide, framework);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="small" tone="quiet">
          {label}
        </Text>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="display">{amount}</Text>
          {guide.inDemand && (
            <Stack>
              <Tag icon="trending-up" hue="good" label="In demand" />
            </Stack>
          )}
        </Row>
        {guide.payNote && <Text variant="small">{guide.payNote}</Text>}
        <Text variant="small" tone="quiet">
          {source}
        </Text>
      </Stack>
    </Card>
  );
}

export function Needs({ guide, framework }: Career) {
  const needs = needsOf(guide, framework);
  if (needs.length === 0) return null;
  return (
    <Section title="Licences, checks and age limits">
      <ListCard>
        {needs.map(({ need, title, detail }) => (
          <ListRow key={need + title} title={title} detail={detail ?? undefined}>
            <Tag {...NEED_TAGS[need]} />
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}

export function TheWork({ guide }: Career) {
  return (
    <Section title="A typical day">
      <Card>
        <Bullets icon="checkmark" items={guide.day} />
      </Card>
      <Card>
        <RowBody icon="time" hue="blue" title={`${guide.hours} hours a week`} />
        <Row wrap gap="sm">
          {guide.conditions.map((condition) => (
            <Tag key={condition} label={CONDITIONS[condition]} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

export function AboutGuide({ guide, framework }: Career) {
  const [open, setOpen] = useState(false);
  const { england, ...others } = framework.nations;
  const demand = guide.inDemand ? ' Demand is from Skills England.' : '';
  return (
    <Section
      title="About this guide"
      detail={`AI-written, and dated ${dateInWords(`${guide.checked}-01`, 'month')}. Its facts are for England.${demand} Check with the employer or college before you pay for anything.`}
    >
      <ListCard>
        <OutsideLink label={`Free advice: ${england.service}`} url={england.link} />
        <FoldingRow title="If you live outside England" open={open} onChange={setOpen} />
        {open &&
          Object.values(others).map(({ name, service, link }) => (
            <OutsideLink key={name} label={`${name}: ${service}`} url={link} />
          ))}
      </ListCard>
      <ReportMistake guideId={guide.id} />
    </Section>
  );
}
