import type { LocalDate } from '@stepwell/domain/core/dates';
import { arrivalInWords } from '@stepwell/domain/routes/words';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import type { MyRoute } from '../../hooks/routes/useMyRoute';
import { useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { useStudiedRoute } from '../../hooks/routes/useStudy';
import { useGo } from '../../navigation/useGo';
import { radius } from '../../theme/metrics';
import { HeroCard, ListCard } from '../kit/Card';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { PictureCard } from '../pictures/PictureCard';
import { NationNotice } from './NationNotice';
import { describeStep } from './routeLooks';
import { RouteTrail } from './RouteTrail';
import { StartingPointSheet } from './StartingPointSheet';

const OUTSIDE = 'Next, outside Stepwell';

export const spokenRoute = ({ career, route }: MyRoute, today: LocalDate) =>
  [
    `Your route to ${career.guide.title}`,
    ...route.milestones.map((step) => `${step.title}. ${describeStep(step, today)}`),
  ].join('\n');

function RouteOptions({ career: { guide, framework }, route }: MyRoute) {
  const go = useGo();
  const { choose } = useSaveRoute();
  const [sheet, setSheet] = useState<'start' | 'stop' | null>(null);
  const close = () => setSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon="git-branch"
          hue="amber"
          title="This job and its ways in"
          detail={`Your way in: ${route.name}`}
          onPress={() => go.to('GoalDetail', { goalType: 'job', goalRef: guide.id })}
        />
        <ListRow
          icon="person"
          hue="teal"
          title="Your starting point"
          detail="Your age, grades and where you live"
          onPress={() => setSheet('start')}
        />
        <ListRow
          icon="archive"
          hue="neutral"
          title="Stop following this route"
          detail="Nothing is lost."
          onPress={() => setSheet('stop')}
        />
      </ListCard>
      {sheet === 'start' && <StartingPointSheet framework={framework} onClose={close} />}
      {sheet === 'stop' && (
        <ConfirmSheet
          title="Stop following this route?"
          message={`Your pathways, ticks and results stay. You can choose ${guide.title} again at any time.`}
          confirmLabel="Stop following it"
          onConfirm={() => void choose({ jobId: null, wayId: null })}
          onClose={close}
        />
      )}
    </>
  );
}

export function RouteView(mine: MyRoute) {
  const { career } = mine;
  const route = useStudiedRoute(mine);
  const today = useToday();
  const [openId, setOpenId] = useState<string | null>(null);
  const arrived = route.milestones.at(-1)?.status === 'done';
  const next = arrived ? null : route.nextOutside;
  return (
    <>
      <PictureCard name={career.guide.field} icon={career.guide.icon} height={104}>
        <Stack gap="none">
          <Text variant="small" tone="quiet">
            Your route to
          </Text>
          <Row wrap align="baseline" gap="none" style={{ columnGap: 8 }}>
            <Text variant="display" level={2}>
              {career.guide.title}
            </Text>
            <Text tone={arrived ? 'good' : 'quiet'}>
              {arrived ? 'You have this job. Well done.' : arrivalInWords(route.months, today)}
            </Text>
          </Row>
        </Stack>
      </PictureCard>
      <NationNotice framework={career.framework} />
      <RouteTrail career={career} route={route} openId={openId} onOpen={setOpenId} />
      {next && (
        <Touchable
          label={`${OUTSIDE}: ${next.action}`}
          onPress={() => setOpenId(next.id)}
          style={{ borderRadius: radius.xl }}
        >
          <HeroCard>
            <Row>
              <Stack grow gap="none">
                <Text variant="small" tone="onFill">
                  {OUTSIDE}
                </Text>
                <Text variant="subheading" tone="onFill">
                  {next.action}
                </Text>
              </Stack>
              <Icon name="arrow-forward" tone="onFill" />
            </Row>
          </HeroCard>
        </Touchable>
      )}
      <Text variant="small" tone="quiet">
        This route is AI-written, for England. Its length is an estimate, and leaves out any wait for a course
        to start.
        {route.uncertain && ' It may change when you confirm what you already have.'}
      </Text>
      <RouteOptions career={career} route={route} />
    </>
  );
}
