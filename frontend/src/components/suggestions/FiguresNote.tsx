import type { JobList } from '@stepwell/domain/suggestions/jobList';
import { useState } from 'react';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import type { Loading } from '../../utils/loading';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { TextLink } from '../kit/TextLink';
import { StartingPointSheet } from '../routes/StartingPointSheet';
import { useTheme } from '../../theme/useTheme';

/** Says what "5 years away" is counted from, and lets the learner change that. */
export function CountedFrom({ list }: { list: JobList }) {
  const [open, setOpen] = useState(false);
  const { cramped } = useTheme();
  const stated = !!useSavedRoute().data?.start;
  return (
    <Row stacks gap="sm">
      <Stack grow={!cramped}>
        <Text variant="small" tone="quiet">
          {stated ? 'Times count from your grades.' : 'Times assume no grades yet.'}
        </Text>
      </Stack>
      <TextLink label={stated ? 'Change grades' : 'Add my grades'} onPress={() => setOpen(true)} />
      {open && <StartingPointSheet framework={list} onClose={() => setOpen(false)} />}
    </Row>
  );
}

/** Above a list that could not be worked out afresh. */
export function LastListNotice({ source: { error, refetch } }: { source: Loading<unknown> }) {
  if (!error) return null;
  return (
    <Notice
      message="These times are from your last visit. They update when Stepwell can connect."
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}

export function FiguresNote() {
  return (
    <Text variant="small" tone="quiet">
      Pay is for a year of full-time work, once qualified. It comes from the Office for National Statistics or
      the National Careers Service. The other facts come from our AI-written guides, and are for England.
    </Text>
  );
}
