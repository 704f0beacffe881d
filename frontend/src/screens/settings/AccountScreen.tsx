import { dateInWords } from '@stepwell/domain/core/dateWords';
import { localDateOf } from '@stepwell/domain/core/dates';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { HeroCard, ListCard } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Row, Stack } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Tag } from '../../components/kit/Tag';
import { Text } from '../../components/kit/Text';
import { EmailSheet } from '../../components/settings/EmailSheet';
import { NameSheet } from '../../components/settings/NameSheet';
import { PageLinks } from '../../components/settings/PageLinks';
import { PasswordSheet } from '../../components/settings/PasswordSheet';
import { VerifyEmail } from '../../components/settings/VerifyEmail';
import { useLearner } from '../../hooks/app/useLearner';
import { useAccount } from '../../hooks/profile/useAccount';
import { useSendReset } from '../../hooks/settings/useAccountChanges';
import { useEmailVerified } from '../../hooks/settings/useEmailVerification';
import { useSignInOnReturn } from '../../hooks/settings/useFollowEmail';

export function AccountScreen() {
  const { email, hasPassword, providers } = useLearner();
  const account = useAccount();
  const verified = useEmailVerified();
  const reset = useSendReset();
  const [editing, setEditing] = useState<'name' | 'email' | 'password' | null>(null);
  const [newEmail, setNewEmail] = useState<string | null>(null);
  const isChanging = newEmail !== null && newEmail.toLowerCase() !== email;
  useSignInOnReturn();
  const close = () => setEditing(null);
  function awaitLink(sentTo: string) {
    setNewEmail(sentTo);
    close();
  }
  return (
    <Screen title="Your account" instruction="Press Name, Email or Password to change it." back>
      <Loadable source={{ ...account, data: account.data ?? undefined }} skeleton={[110, 210]}>
        {({ displayName, createdAt }) => (
          <>
            <HeroCard>
              <Row stacks>
                <Icon name="person-circle" size={56} tone="onFill" />
                <Stack gap="none" style={{ flexShrink: 1 }}>
                  <Text variant="title" tone="onFill" level={2}>
                    {displayName}
                  </Text>
                  <Text tone="onFill">
                    Joined {dateInWords(localDateOf(new Date(createdAt)), 'withYear')}
                  </Text>
                </Stack>
              </Row>
            </HeroCard>
            <ListCard>
              <ListRow icon="person" title="Name" detail={displayName} onPress={() => setEditing('name')} />
              <ListRow
                icon="mail"
                hue="teal"
                title="Email"
                detail={email}
                onPress={() => setEditing('email')}
              >
                {verified !== undefined && (
                  <Tag label={verified ? 'Verified' : 'Not verified'} hue={verified ? 'good' : 'amber'} />
                )}
              </ListRow>
              {hasPassword ? (
                <ListRow
                  icon="key"
                  hue="amber"
                  title="Password"
                  detail="Choose a new one."
                  onPress={() => setEditing('password')}
                />
              ) : (
                <ListRow
                  icon="key"
                  hue="amber"
                  title="Add a password"
                  detail={`You sign in with ${providers.join(' or ')}. Press here, and we will email you a link.`}
                  onPress={() => !reset.isPending && reset.mutate()}
                />
              )}
            </ListCard>
            {isChanging && (
              <Notice
                icon="mail-unread"
                title="Check your new email"
                message={`Open the link that we sent to ${newEmail}. Then sign in with that address on each device. No link is sent if another account uses it.`}
              />
            )}
            {verified === false && !isChanging && <VerifyEmail />}
            {editing === 'email' && <EmailSheet onSent={awaitLink} onClose={close} />}
            {editing === 'name' && <NameSheet current={displayName} onClose={close} />}
            {editing === 'password' && <PasswordSheet onClose={close} />}
          </>
        )}
      </Loadable>
      {hasPassword && (
        <Button
          kind="quiet"
          label="I have forgotten my password"
          busy={reset.isPending}
          onPress={reset.mutate}
        />
      )}
      <Section title="Your data">
        <PageLinks to={['ExportData', 'DeleteAccount']} />
      </Section>
    </Screen>
  );
}
