import type { LocalDate } from '@stepwell/domain/core/dates';
import { countOf } from '@stepwell/domain/core/wording';
import { standardName } from '@stepwell/domain/teams/careStandards';
import { signaturesOn, signOffsIn, validityOf } from '@stepwell/domain/teams/inspection';
import type { ObservationRow } from '@stepwell/domain/teams/observation';
import type { Person } from '@stepwell/domain/teams/person';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import type { CompletionRow } from '@stepwell/domain/teams/rows';
import { Row, Stack } from '../../kit/Layout';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { OutcomeTag } from '../observations/OutcomeTag';
import { scoreInWords, shortDate } from '../teamWords';
import { Cell, type Column } from './RecordTable';

const VALIDITY_HUES = { Valid: 'good', Expiring: 'amber', Expired: 'neutral' } as const;

const PERSON: Column<Person> = {
  title: 'Person',
  flex: 20,
  cell: (row) => (
    <>
      <Cell strong text={row.name} notes={[row.email]} />
      {nameChangeOf(row) !== '' && (
        <Text variant="caption" tone="amber">
          {nameChangeOf(row)}
        </Text>
      )}
    </>
  ),
};

function SignOffs({ row }: { row: CompletionRow }) {
  const signOffs = signOffsIn(row);
  if (signOffs.length === 0) return <Cell text="None recorded" />;
  return (
    <Stack gap="xs">
      {signOffs.map(({ title, by }, place) => (
        <Stack key={place} gap="none">
          <Cell text={by} notes={[title]} />
        </Stack>
      ))}
    </Stack>
  );
}

export const trainingColumns = (today: LocalDate): Column<CompletionRow>[] => [
  PERSON,
  {
    title: 'Training',
    flex: 18,
    cell: (row) => <Cell text={row.title} notes={[row.round > 1 && 'Renewal']} />,
  },
  {
    title: 'Completed',
    flex: 11,
    cell: (row) => <Cell text={shortDate(row.completedOn)} notes={[row.late && 'Late']} />,
  },
  {
    title: 'Score',
    flex: 9,
    cell: (row) => (
      <Cell
        text={scoreInWords(row.score)}
        notes={[`${countOf(row.attempts, 'attempt')} at ${countOf(row.results.length, 'assessment')}`]}
      />
    ),
  },
  {
    title: 'Valid until',
    flex: 11,
    cell: (row) => (
      <Row wrap gap="xs">
        <Cell text={row.validUntil ? shortDate(row.validUntil) : 'No end date'} />
        <Tag label={validityOf(row, today)} hue={VALIDITY_HUES[validityOf(row, today)]} />
      </Row>
    ),
  },
  { title: 'Sign-offs', flex: 22, cell: (row) => <SignOffs row={row} /> },
];

export const OBSERVATION_COLUMNS: Column<ObservationRow>[] = [
  PERSON,
  { title: 'Standard', flex: 16, cell: (row) => <Cell text={standardName(row.standard)} /> },
  {
    title: 'Observed',
    flex: 13,
    cell: (row) => (
      <Row wrap gap="xs">
        <Cell text={shortDate(row.observedOn)} />
        <OutcomeTag observation={row} />
      </Row>
    ),
  },
  { title: 'What was seen', flex: 28, cell: (row) => <Cell text={row.note || 'Recorded by mistake'} /> },
  { title: 'Signatures', flex: 18, cell: (row) => <Cell text={signaturesOn(row).join('\n')} /> },
];
