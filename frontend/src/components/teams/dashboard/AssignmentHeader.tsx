import type { Assignment } from '@stepwell/domain/teams/assignment';
import type { TeamOverview } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { useSetParams } from '../../../navigation/useSetParams';
import { ChoiceSheet } from '../../kit/ChoiceSheet';
import { Banner } from '../Banner';
import { describeTerms } from '../teamWords';
import { AssignmentOptions } from './AssignmentOptions';

export function AssignmentHeader({ team, assignment }: { team: TeamOverview; assignment: Assignment }) {
  const setParams = useSetParams<'Team'>();
  const [sheet, setSheet] = useState<'switch' | 'edit' | null>(null);
  const close = () => setSheet(null);
  const openFirst = [...team.assignments].sort((a, b) => Number(!!a.withdrawnOn) - Number(!!b.withdrawnOn));
  const several = openFirst.length > 1;
  const kind = assignment.withdrawnOn ? 'Past training' : 'Training';
  return (
    <>
      <Banner
        actions={[
          several && {
            label: 'Switch',
            about: 'to other training',
            icon: 'swap-horizontal',
            onPress: () => setSheet('switch'),
          },
          !assignment.withdrawnOn && {
            label: 'Edit',
            about: 'this training',
            icon: 'create-outline',
            onPress: () => setSheet('edit'),
          },
        ]}
        lead={several ? `${kind} · ${openFirst.length} assigned` : kind}
        detail={describeTerms(assignment)}
        title={assignment.title}
      />
      {sheet === 'edit' && <AssignmentOptions assignment={assignment} today={team.today} onClose={close} />}
      {sheet === 'switch' && (
        <ChoiceSheet
          title="Choose training"
          options={openFirst.map((other) => ({
            value: other.id,
            title: other.title,
            detail: describeTerms(other),
            icon: other.withdrawnOn ? 'archive' : 'school',
            hue: other.withdrawnOn ? 'neutral' : 'teal',
          }))}
          value={assignment.id}
          onChange={(assignmentId) => setParams({ assignmentId })}
          onClose={close}
        />
      )}
    </>
  );
}
