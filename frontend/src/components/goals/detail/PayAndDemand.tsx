import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import type { OccupationDemand, OccupationPay } from '@stepwell/domain/catalogue/labourMarket';
import { roughPounds } from '@stepwell/domain/routes/words';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';

const DEMAND_WORDS: Record<OccupationDemand['level'], string> = {
  critical: 'In very high demand',
  elevated: 'In higher demand than usual',
  notHigh: 'Not in high demand',
};

function describePay({ lowerQuartile: low, upperQuartile: high, year }: OccupationPay): string {
  const spread = low && high ? `Half earn from ${roughPounds(low)} to ${roughPounds(high)}. ` : '';
  return `${spread}Starting pay is usually lower.\nFull time, UK · Office for National Statistics, ${year}`;
}

export function PayAndDemand({ pay, demand }: Pick<JobDetail, 'pay' | 'demand'>) {
  const group = (pay ?? demand)?.group;
  if (!group) return null;
  return (
    <Section title="Pay and demand" detail={`For the group “${group}”. This job may differ.`}>
      <ListCard>
        {pay && (
          <ListRow
            icon="cash"
            hue="good"
            title={`About ${roughPounds(pay.median)} a year`}
            detail={describePay(pay)}
          />
        )}
        {demand && (
          <ListRow
            icon="people"
            hue="blue"
            title={DEMAND_WORDS[demand.level]}
            detail={`${demand.group === group ? '' : `${demand.group} · `}Skills England, ${demand.year}`}
          />
        )}
      </ListCard>
    </Section>
  );
}
