import type { Framework } from '@stepwell/domain/careers/framework';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { OutsideLink } from '../kit/OutsideLink';

/** Sends someone who lives outside England to their own careers service. */
export function NationNotice({ framework }: { framework: Framework }) {
  const nation = useSavedRoute().data?.start?.nation ?? 'england';
  if (nation === 'england') return null;
  const { name, service, link } = framework.nations[nation];
  return (
    <ListCard>
      <ListRow
        icon="location"
        hue="amber"
        title="These steps are for England"
        detail={`Courses, costs and checks can differ in ${name}.`}
      />
      <OutsideLink label={`Check with ${service}`} url={link} />
    </ListCard>
  );
}
