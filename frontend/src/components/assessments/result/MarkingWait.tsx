import type { Attempt } from '@stepwell/domain/assessments/attempt';
import { filesIn, uploadPath } from '@stepwell/domain/assessments/evidence';
import { useLearner } from '../../../hooks/app/useLearner';
import { useObservable } from '../../../hooks/app/useObservable';
import { useMarkingWait } from '../../../hooks/assessments/useMarkingWait';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { messageOf, Notice } from '../../kit/Notice';
import { ProgressBar } from '../../kit/ProgressBar';
import { Spinner } from '../../kit/Spinner';
import { Text } from '../../kit/Text';

function Uploads({ attempt, unsentIds }: { attempt: Attempt; unsentIds: string[] }) {
  const shares = useObservable(useLearner().uploads);
  return filesIn(attempt.evidence).map(({ id, name }) => {
    const share = unsentIds.includes(id) ? (shares[uploadPath(attempt.userId, id)] ?? 0) : 1;
    return (
      <Stack key={id} gap="xs">
        <Text variant="small">{`${name} · ${Math.floor(share * 100)}% sent`}</Text>
        <ProgressBar label={`Sending ${name}`} share={share} />
      </Stack>
    );
  });
}

/** Says how far an unmarked attempt has got, and why it is waiting. */
export function MarkingWait({ attempt, assigned }: { attempt: Attempt; assigned: boolean }) {
  const { online, stored, slow, unsentFileIds, refusal, error, retry, withoutModel } =
    useMarkingWait(attempt);
  const again = { label: 'Try again now', onPress: retry };
  if (refusal) return <Notice kind="error" title="This has not been sent" message={refusal} action={again} />;
  if (!online) {
    return (
      <Notice
        kind="offline"
        title="You are offline"
        message="Your work is saved on this device. It is sent and marked when you connect."
      />
    );
  }
  if (error) {
    return (
      <>
        <Notice
          kind="warning"
          title="Not marked yet. Your work is safe."
          message={messageOf(error)}
          action={again}
        />
        {attempt.texts.length > 0 && (
          <Button
            kind="secondary"
            label={assigned ? 'Send it to my manager' : 'Mark it myself instead'}
            {...withoutModel}
          />
        )}
      </>
    );
  }
  const title = stored ? 'Marking your work' : 'Sending your work';
  return (
    <Card>
      <RowBody
        leading={<Spinner label={title} />}
        title={title}
        detail="You can leave this screen. The result will be here."
      />
      {!stored && <Uploads attempt={attempt} unsentIds={unsentFileIds} />}
      {!stored && slow && <Button kind="secondary" {...again} />}
    </Card>
  );
}
