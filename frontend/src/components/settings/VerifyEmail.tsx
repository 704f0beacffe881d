import { useSendVerification } from '../../hooks/settings/useEmailVerification';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { RowBody } from '../kit/ListRow';
import { Text } from '../kit/Text';

export function VerifyEmail() {
  const send = useSendVerification();
  return (
    <Card>
      <RowBody
        icon="mail-unread"
        hue="amber"
        title="Verify your email address"
        detail="Open the link that we email to you."
      />
      <Text>
        You can learn without doing this. A verified address gets a larger daily allowance, wherever Stepwell
        uses AI.
      </Text>
      <Button
        kind="secondary"
        icon="send"
        label={send.isSuccess ? 'Send the link again' : 'Send me a link'}
        busy={send.isPending}
        onPress={send.mutate}
      />
    </Card>
  );
}
