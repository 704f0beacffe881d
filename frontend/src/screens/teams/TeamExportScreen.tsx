import { countOf } from '@stepwell/domain/core/wording';
import { exportView } from '@stepwell/domain/teams/views';
import { ScrollView } from 'react-native';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { RowBody } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { Pager } from '../../components/teams/Pager';
import { shortDate } from '../../components/teams/teamWords';
import { useCopy } from '../../hooks/teams/useCopy';
import { usePages } from '../../hooks/teams/usePages';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

export function TeamExportScreen({ route: { params } }: PropsOf<'TeamExport'>) {
  const { teamId, assignmentId = null } = params;
  const { copy } = useCopy();
  const pages = usePages();
  const source = useTeamView(
    exportView,
    { view: 'export', teamId, assignmentId, after: pages.after },
    'still',
  );
  const csv = source.data?.csv;
  return (
    <Screen
      title="Export"
      instruction="Press Copy the text, or select the part that you need. Then paste it into a spreadsheet."
      frame="wide"
      back
      footer={
        csv !== undefined && (
          <Button icon="copy-outline" label="Copy the text" onPress={() => copy('Text', csv)} />
        )
      }
    >
      <Loadable source={source} skeleton={[56, 280]}>
        {({ rowCount, asOf, next }) => (
          <>
            <RowBody
              icon="grid"
              hue="teal"
              title={assignmentId ? 'Progress by person' : 'Completion records'}
              detail={`${countOf(rowCount, 'row')} on ${shortDate(asOf)}, as comma-separated text (CSV). All dates are UK dates.`}
            />
            {next && <Notice message="There are more rows. Copy this page, then go to the next one." />}
            <Pager pages={pages} next={next} rowCount={rowCount} />
            <Card>
              <ScrollView horizontal tabIndex={0} role="region" aria-label="The text, one row to a line">
                <Text selectable variant="small">
                  {csv}
                </Text>
              </ScrollView>
            </Card>
          </>
        )}
      </Loadable>
    </Screen>
  );
}
