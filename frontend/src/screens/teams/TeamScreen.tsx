import { teamView } from '@stepwell/domain/teams/views';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { Row, Stack } from '../../components/kit/Layout';
import { Waiting } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';
import { ListScreen } from '../../components/teams/ListScreen';
import { ObserveTab } from '../../components/teams/observations/ObserveTab';
import { PeopleTab } from '../../components/teams/PeopleTab';
import { RecordsTab } from '../../components/teams/RecordsTab';
import { ReviewTab } from '../../components/teams/ReviewTab';
import { reviewFigure, shortDate } from '../../components/teams/teamWords';
import { TrainingTab } from '../../components/teams/TrainingTab';
import { useOnline } from '../../hooks/app/useLearner';
import { useSetParams } from '../../navigation/useSetParams';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { useTheme } from '../../theme/useTheme';

const REVIEW = {
  value: 'review',
  label: 'Review',
  Body: ReviewTab,
  instruction: 'Press a piece of work to read it. Then sign it off or return it.',
} as const;

const ASSESSOR_TABS = [
  REVIEW,
  {
    value: 'observe',
    label: 'Observe',
    Body: ObserveTab,
    instruction: 'Press a person to read their observations, or to record one.',
  },
] as const;

const MANAGER_TABS = [
  {
    value: 'training',
    label: 'Training',
    Body: TrainingTab,
    instruction:
      'This shows who is up to date. Press a person to see their marks. Press Assign training to add more.',
  },
  REVIEW,
  {
    value: 'people',
    label: 'People',
    Body: PeopleTab,
    instruction: 'Copy or share the code to invite people. Everyone who has joined is listed under it.',
  },
  {
    value: 'records',
    label: 'Records',
    Body: RecordsTab,
    instruction: 'Search for a name, then press a record to see its dates and marks.',
  },
] as const;

/** Narrower than this, the header has no room for a name and the tabs have none for a count. */
const ROOMY_WIDTH = 360;
const LONGEST_HEADER_NAME = 20;

export function TeamScreen({ route: { params } }: PropsOf<'Team'>) {
  const { teamId, assignmentId } = params;
  const go = useGo();
  const setParams = useSetParams<'Team'>();
  const online = useOnline();
  const { wide, textScale } = useTheme();
  const roomy = useWindowDimensions().width / textScale >= ROOMY_WIDTH;
  const source = useTeamView(teamView, { view: 'team', teamId });
  const team = source.data;
  const tabs = team?.role === 'assessor' ? ASSESSOR_TABS : MANAGER_TABS;
  const { value: tab, Body, instruction } = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  const nameFits = team && (wide || (roomy && team.name.length <= LONGEST_HEADER_NAME));
  const toReview = team && team.reviewCount > 0 && reviewFigure(team.reviewCount);
  const assign = team?.role === 'manager' && !team.closedOn && (
    <Button icon="add" label="Assign training" onPress={() => go.to('ChooseTraining', { teamId })} />
  );

  return (
    <ListScreen
      title={nameFits ? team.name : 'Team'}
      instruction={instruction}
      frame="wide"
      back
      action={
        team && (
          <IconButton
            label="Team settings"
            icon="settings-outline"
            onPress={() => go.to('TeamSettings', { teamId })}
          />
        )
      }
      footer={!wide && tab === 'training' && assign}
    >
      {team ? (
        <>
          {!nameFits && (
            <Text variant="heading" level={2}>
              {team.name}
            </Text>
          )}
          {!online && (
            <Notice
              kind="offline"
              message="You are offline. These figures may be out of date, and changes need a connection."
            />
          )}
          {team.closedOn && (
            <Notice
              icon="archive"
              message={`This team closed on ${shortDate(team.closedOn)}. You can still read and export its records.`}
            />
          )}
          <Row gap="lg">
            <Stack grow>
              <Segmented
                tabs
                label="Team"
                options={tabs.map(({ value, label }) => ({
                  value,
                  label: value === 'review' && toReview && roomy ? `${label} (${toReview})` : label,
                }))}
                value={tab}
                onChange={(chosen) => setParams({ tab: chosen })}
              />
            </Stack>
            {wide && assign}
          </Row>
          {toReview && !roomy && tab === 'training' && (
            <Notice icon="file-tray-full" message={`You have ${toReview} to review.`} />
          )}
          <Body team={team} assignmentId={assignmentId} />
        </>
      ) : (
        <Waiting source={source} skeleton={[56, 150, 240]} />
      )}
    </ListScreen>
  );
}
