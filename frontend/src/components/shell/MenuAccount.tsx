import { useLearner } from '../../hooks/app/useLearner';
import { useAccount } from '../../hooks/profile/useAccount';
import { space } from '../../theme/metrics';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { SignOut } from './SignOut';

export function MenuAccount() {
  const { email } = useLearner();
  const account = useAccount();
  return (
    <Row gap="xs" style={{ marginTop: 'auto', paddingLeft: space.md }}>
      <Stack grow gap="none">
        <Text variant="label">{account.data?.displayName}</Text>
        <Text variant="small" tone="quiet">
          {email}
        </Text>
      </Stack>
      <SignOut>
        {(ask) => <IconButton label="Sign out" icon="log-out-outline" tone="quiet" onPress={ask} />}
      </SignOut>
    </Row>
  );
}
