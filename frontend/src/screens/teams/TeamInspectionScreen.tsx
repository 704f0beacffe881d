import { dateInWords } from '@stepwell/domain/core/dateWords';
import { listOf } from '@stepwell/domain/core/wording';
import { ONLY_AN_EMPLOYER } from '@stepwell/domain/teams/careStandards';
import { inspectionView } from '@stepwell/domain/teams/recordViews';
import { useState } from 'react';
import { EmptyState } from '../../components/kit/EmptyState';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';
import { Banner } from '../../components/teams/Banner';
import { OBSERVATION_COLUMNS, trainingColumns } from '../../components/teams/inspection/columns';
import { RecordTable } from '../../components/teams/inspection/RecordTable';
import { ListScreen } from '../../components/teams/ListScreen';
import { PeopleList } from '../../components/teams/PeopleList';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

const PARTS = [
  {
    value: 'training',
    label: 'Training',
    empty: 'A row appears here each time someone completes their training.',
    caveat:
      'Lessons and questions are AI-written, and quizzes are not supervised. These are not regulated certificates.',
  },
  {
    value: 'observations',
    label: 'Observations',
    empty: 'A row appears here each time an assessor or a manager records an observation at work.',
    caveat: `The latest observation of each standard is the one that counts. ${ONLY_AN_EMPLOYER}`,
  },
] as const;

export function TeamInspectionScreen({ route: { params } }: PropsOf<'TeamInspection'>) {
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('training');
  const { empty, caveat } = PARTS.find(({ value }) => value === part) ?? PARTS[0];
  const listing = useListing({ part });
  const source = useTeamView(inspectionView, {
    view: 'inspection',
    teamId: params.teamId,
    part,
    ...listing.asked,
  });
  const page = source.data;
  const managers = page?.staff.filter(({ role }) => role === 'manager').map(({ name }) => name) ?? [];
  const dated = page && `on ${dateInWords(page.asOf, 'withYear')}`;
  const passes = page?.rows.filter((row) => 'completedOn' in row) ?? [];
  const observations = page?.rows.filter((row) => 'observedOn' in row) ?? [];
  return (
    <ListScreen
      title="Inspection view"
      instruction="This table lists the team’s records by person. Choose Training or Observations, or search for a name."
      frame="wide"
      back
    >
      {page && (
        <Banner
          lead={`Training record ${dated}`}
          title={page.teamName}
          detail={`Managed by ${listOf(managers)}`}
        />
      )}
      <Segmented tabs label="Kind of record" options={PARTS} value={part} onChange={setPart} />
      <PeopleList
        listing={listing}
        source={source}
        empty={<EmptyState icon="clipboard" title="No records yet" message={empty} />}
      >
        {() =>
          page && passes.length > 0 ? (
            <RecordTable
              label={`${page.teamName}: training ${dated}`}
              columns={trainingColumns(page.asOf)}
              rows={passes}
            />
          ) : (
            <RecordTable
              label={`${page?.teamName}: observations ${dated}`}
              columns={OBSERVATION_COLUMNS}
              rows={observations}
            />
          )
        }
      </PeopleList>
      <Text variant="small" tone="quiet">
        {`${caveat} People type their own names, and Stepwell does not check them. All dates are UK dates.`}
      </Text>
    </ListScreen>
  );
}
