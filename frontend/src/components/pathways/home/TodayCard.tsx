import type { LocalDate } from '@stepwell/domain/core/dates';
import { whenInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import { isUnderWay, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { DatedSession } from '@stepwell/domain/pathways/timetable';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useToday } from '../../../hooks/app/useToday';
import { useNextAction } from '../../../hooks/pathways/useNextAction';
import { useSessionAction } from '../../../hooks/pathways/useSessionAction';
import { useMyRoute } from '../../../hooks/routes/useMyRoute';
import { useShowRoute } from '../../../hooks/routes/useStartRoute';
import { useGo } from '../../../navigation/useGo';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../../kit/Button';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { PictureCard } from '../../pictures/PictureCard';
import { pictureOfPathway } from '../../pictures/pictureOf';
import { describeDeadline, describeStanding } from '../pathwayWords';
import { describeSession } from '../sessionLooks';
import { RouteLine } from '../../routes/RouteLine';
import { TutorPortrait } from '../../tutors/TutorPortrait';

const NO_GOAL = {
  lead: 'Your next step',
  headline: 'What could you become?',
  detail: 'Search for a job, a qualification or a skill.',
};

/** The timetable's next session. An assessment that was tried, or is for another day, never stands before a lesson. */
function nextUp({ timetable, today, progress }: LivePathway): DatedSession | undefined {
  const standsAside = (session: DatedSession) =>
    session.kind === 'assessment' && (session.date > today || session.assessment.id in progress.assessments);
  return timetable.find((session) => !standsAside(session)) ?? timetable[0];
}

export function describeToday(
  livePathway: LivePathway | undefined,
  today: LocalDate,
  job?: string,
): typeof NO_GOAL {
  if (!livePathway)
    return job ? { ...NO_GOAL, headline: `Your route to ${job}`, detail: 'See what to do next.' } : NO_GOAL;
  const { pathway, progress } = livePathway;
  const deadline = describeDeadline(livePathway, today);
  const next = nextUp(livePathway);
  if (!isUnderWay(livePathway) || !next)
    return { lead: describeStanding(livePathway, today), headline: pathway.title, detail: deadline ?? '' };

  const { title, detail } = describeSession(next);
  const size = next.kind === 'lessons' ? countOf(next.segment.estMinutes, 'minute') : detail;
  const hasWorked = [progress.lastStudied, progress.lastPractised].some((last) => last?.date === today);
  const rest = hasWorked ? 'Done for today' : 'Rest day';
  return {
    lead: next.date === today ? `Today · ${size}` : `${rest} · next ${whenInWords(next.date, today)}`,
    headline: title,
    detail: [pathway.title, deadline].filter(Boolean).join('\n'),
  };
}

export function Words({
  lead,
  headline,
  detail,
  pathway,
}: typeof NO_GOAL & Partial<Pick<LivePathway, 'pathway'>>) {
  return (
    <Stack grow gap="xs">
      <Text variant="label" tone="onFill">
        {lead}
      </Text>
      <Text variant={headline.length > 40 ? 'heading' : 'title'} tone="onFill" level={3}>
        {headline}
      </Text>
      {!!detail && (
        <Text variant="small" tone="onFill">
          {detail}
        </Text>
      )}
      {pathway && <RouteLine pathway={pathway} />}
    </Stack>
  );
}

export function TodayCard({ livePathway }: { livePathway: LivePathway }) {
  const today = useToday();
  const go = useGo();
  const { cramped } = useTheme();
  const action = useNextAction(livePathway);
  const { id, characterId } = livePathway.pathway;
  const tutor = TUTORS[characterId].name;
  const actionFor = useSessionAction(id);
  const next = isUnderWay(livePathway) ? nextUp(livePathway) : undefined;
  return (
    <PictureCard hero name={pictureOfPathway(livePathway)} height={104}>
      <Row align="flex-start">
        <Words {...describeToday(livePathway, today)} pathway={livePathway.pathway} />
        {!cramped && !livePathway.selfStudy && (
          <Touchable
            label={`${tutor} is your tutor. Choose a tutor`}
            onPress={() => go.to('Tutors', { pathwayId: id })}
            style={{ gap: space.xs, borderRadius: radius.sm }}
          >
            <TutorPortrait id={characterId} size={72} />
            <Text variant="caption" tone="onFill" centred>
              {tutor}
            </Text>
          </Touchable>
        )}
      </Row>
      <Button kind="onHero" {...(next && next.kind !== 'lessons' ? actionFor(next) : action)} />
    </PictureCard>
  );
}

export function FindGoalCard() {
  const go = useGo();
  const today = useToday();
  const showRoute = useShowRoute();
  const guide = useMyRoute().data?.career.guide;
  const job = guide?.title;
  return (
    <PictureCard hero name={guide?.field ?? 'signpost'}>
      <Row>
        <Words {...describeToday(undefined, today, job)} />
      </Row>
      {job ? (
        <Button kind="onHero" icon="footsteps" label="Open my route" onPress={showRoute} />
      ) : (
        <Button kind="onHero" icon="search" label="Find a goal" onPress={() => go.to('GoalSearch')} />
      )}
    </PictureCard>
  );
}
