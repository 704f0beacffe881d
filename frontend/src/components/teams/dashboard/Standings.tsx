import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import type { StandingRow } from '@stepwell/domain/teams/rows';
import { standingsView, type Dashboard } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useListing } from '../../../hooks/teams/useListing';
import { useTeamView } from '../../../hooks/teams/useTeamView';
import { useGo } from '../../../navigation/useGo';
import { layout } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Chip } from '../../kit/Chip';
import { EmptyState } from '../../kit/EmptyState';
import { Row } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Initials } from '../Initials';
import { MarksSheet } from '../MarksSheet';
import { PeopleList } from '../PeopleList';
import { StandingCard } from '../StandingCard';
import { CardControls, StatusChips, type Arrangement } from './StandingControls';
import { StandingTable } from './StandingTable';

/** Narrower than this, or with larger text, the rows are cards. */
const TABLE_WIDTH = 860;

interface StandingsProps extends Pick<Dashboard, 'totals'> {
  teamId: string;
  assignmentId: string;
}

export function Standings({ totals, ...key }: StandingsProps) {
  const go = useGo();
  const { textScale } = useTheme();
  const asTable = useWindowDimensions().width - layout.sidebar >= TABLE_WIDTH && textScale <= 1;
  const [arrangement, setArrangement] = useState<Arrangement>({
    status: null,
    sort: 'sortName',
    descending: false,
  });
  const listing = useListing(arrangement);
  const [opened, setOpened] = useState<StandingRow | null>(null);
  const standings = useTeamView(standingsView, {
    view: 'standings',
    ...key,
    ...listing.asked,
    ...arrangement,
  });

  const onArrange = (changes: Partial<Arrangement>) => setArrangement({ ...arrangement, ...changes });
  const manyMatch = listing.asked.search !== '' && (listing.pages.page > 0 || !!standings.data?.next);
  const inNameOrder = manyMatch && (arrangement.sort !== 'sortName' || arrangement.descending);
  const arranging = { arrangement, onArrange, totals };
  const advice = arrangement.status
    ? 'Nobody has this status now.'
    : 'Share the team code from the People tab.';

  return (
    <Section title="Progress by person">
      <PeopleList
        listing={listing}
        source={standings}
        controls={
          <>
            <Row wrap gap="sm" justify={asTable ? 'space-between' : 'flex-start'}>
              {asTable ? <StatusChips {...arranging} /> : <CardControls {...arranging} />}
              <Chip icon="download-outline" label="Export" onPress={() => go.to('TeamExport', key)} />
            </Row>
            {inNameOrder && (
              <Notice message="These matches are in name order. Type more of the name to sort them." />
            )}
          </>
        }
        empty={<EmptyState icon="people" hue="neutral" title="Nobody here" message={advice} />}
      >
        {(rows) =>
          asTable ? (
            <StandingTable rows={rows} {...arranging} onOpen={setOpened} />
          ) : (
            rows.map((row) => (
              <StandingCard
                key={row.uid}
                title={row.name}
                note={nameChangeOf(row)}
                row={row}
                leading={<Initials name={row.name} />}
                onPress={() => setOpened(row)}
              />
            ))
          )
        }
      </PeopleList>
      {opened && <MarksSheet title="Progress and marks" row={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
