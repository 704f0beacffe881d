import type { JobList } from '@stepwell/domain/suggestions/jobList';
import { useState } from 'react';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { Row, Stack } from '../kit/Layout';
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

export function FiguresNote() {
  return (
    <Text variant="small" tone="quiet">
      Pay is for a year of full-time work, once qualified. It comes from the Office for National Statistics or
      the National Careers Service. The other facts come from our AI-written guides, and are for England.
    </Text>
  );
}
