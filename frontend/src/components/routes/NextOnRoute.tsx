import type { Milestone } from '@stepwell/domain/routes/route';
import type { MyRoute } from '../../hooks/routes/useMyRoute';
import { useStudiedRoute } from '../../hooks/routes/useStudy';
import { Card, ListCard } from '../kit/Card';
import { ListRow, RowBody } from '../kit/ListRow';
import { OutsideLink } from '../kit/OutsideLink';
import { Section } from '../kit/Section';
import { stepLook } from './routeLooks';
import { StudyButton } from './StudyButton';

/** What follows a finished pathway: its real assessment or the next step outside, and the next step to study. */
export function NextOnRoute({ finished, ...mine }: MyRoute & { finished: Milestone }) {
  const { guide } = mine.career;
  const { startHere, nextOutside } = useStudiedRoute(mine);
  const outside = finished.kind === 'preparation' || finished.doneBy ? nextOutside : finished;
  return (
    <Section
      title={`Next on your route to ${guide.title}`}
      detail="Stepwell prepares you. It does not award qualifications."
    >
      {outside?.action && outside.link && (
        <ListCard>
          <ListRow {...stepLook(outside)} title={outside.title} detail={outside.detail} />
          <OutsideLink label={outside.action} url={outside.link} />
        </ListCard>
      )}
      {startHere && (
        <Card>
          <RowBody {...stepLook(startHere)} title={startHere.title} detail={startHere.detail} />
          <StudyButton step={startHere} jobId={guide.id} />
        </Card>
      )}
    </Section>
  );
}
