import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { Route } from '@stepwell/domain/routes/route';
import { entryInWords } from '@stepwell/domain/routes/words';
import { useState } from 'react';
import type { MyRoute } from '../../../hooks/routes/useMyRoute';
import { useSaveRoute } from '../../../hooks/routes/useSavedRoute';
import type { WaysInState } from '../../../hooks/routes/useWaysIn';
import { spokenLine } from '../../goals/goalWords';
import { Card, ListCard } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Choice } from '../../kit/Choice';
import { FoldingRow } from '../../kit/FoldingRow';
import { Row, Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { NationNotice } from '../NationNotice';
import { EARNING_WORDS, routeLength, WAY_LOOKS } from '../routeLooks';
import { RouteTrail } from '../RouteTrail';
import { StartingPointSheet } from '../StartingPointSheet';
import { StartingQuestions } from '../StartingQuestions';

const whyUnfunded = ({ milestones }: Route) =>
  milestones.find(({ unfunded, doneBy }) => unfunded && !doneBy)?.unfunded;

function WayCard({
  route,
  reason,
  ...choice
}: {
  route: Route;
  reason?: string;
  selected: boolean;
  onPress: () => void;
}) {
  const length = factLine(routeLength(route), EARNING_WORDS[route.earning]);
  const caution = whyUnfunded(route) ? 'Funding has ended' : route.uncommon && 'Less common';
  return (
    <Choice
      {...choice}
      {...WAY_LOOKS[route.kind]}
      role="radio"
      title={route.name}
      detail={`${length}\n${route.cost}`}
      label={spokenLine(route.name, length, route.cost, caution, reason && 'Best fit', reason)}
    >
      {(reason || caution) && (
        <Stack gap="xs">
          <Row wrap gap="xs">
            {reason && <Tag icon="sparkles" hue="good" label="Best fit" />}
            {caution && <Tag hue="amber" label={caution} />}
          </Row>
          {reason && <Text variant="small">{reason}</Text>}
        </Stack>
      )}
    </Choice>
  );
}

function ChosenWay({ career, route }: MyRoute) {
  const [unfolded, setUnfolded] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const unfunded = whyUnfunded(route);
  return (
    <>
      {unfunded && <Notice kind="warning" message={unfunded} />}
      <ListCard>
        <ListRow
          title={`${route.name}: usual entry needs`}
          detail={entryInWords(route.entry).join('\n') || 'No set grades'}
        >
          {route.note && <Text variant="small">{route.note}</Text>}
        </ListRow>
        <FoldingRow
          icon="footsteps"
          title={`See your ${countOf(route.milestones.length, 'step')}`}
          detail={route.startHere ? `Start today with: ${route.startHere.title}` : undefined}
          open={unfolded}
          onChange={setUnfolded}
        />
      </ListCard>
      {unfolded && <RouteTrail preview career={career} route={route} openId={openId} onOpen={setOpenId} />}
    </>
  );
}

export function WaysIn({ ways }: { ways: WaysInState }) {
  const {
    career,
    routes,
    reason,
    chosen,
    saved: { start },
  } = ways;
  const { setStart } = useSaveRoute();
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title="Ways in, from where you are"
      detail={
        start ? 'These times and costs are for England.' : 'Four taps show how long each way would take you.'
      }
    >
      {start ? (
        <Row wrap gap="sm">
          <Chip icon="person" label="My answers" onPress={() => setEditing(true)} />
          <Chip
            role="checkbox"
            icon="cash-outline"
            label="Earn as I learn"
            selected={start.needsToEarn}
            onPress={() => void setStart({ needsToEarn: !start.needsToEarn })}
          />
        </Row>
      ) : (
        <Card>
          <StartingQuestions
            nations={career.framework.nations}
            answers={ways.answers}
            onChange={ways.setAnswers}
          />
        </Card>
      )}
      <NationNotice framework={career.framework} />
      <Stack gap="sm" role="radiogroup" aria-label="Ways in">
        {routes.map((route, place) => (
          <WayCard
            key={route.wayId}
            route={route}
            reason={place === 0 ? reason : undefined}
            selected={route === chosen}
            onPress={() => ways.pick(route.wayId)}
          />
        ))}
      </Stack>
      {chosen.uncertain && (
        <Text variant="small" tone="quiet">
          These times may change when you confirm what you already have.
        </Text>
      )}
      <ChosenWay career={career} route={chosen} />
      {editing && <StartingPointSheet framework={career.framework} onClose={() => setEditing(false)} />}
    </Section>
  );
}
