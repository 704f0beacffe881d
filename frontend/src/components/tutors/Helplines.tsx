import {
  ABOUT_HELPLINES,
  HELPLINES,
  TALK_TO_SOMEONE,
  type Helpline,
} from '@stepwell/domain/tutors/helplines';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { rowStyles } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { useToast } from '../kit/Toast';
import { Touchable } from '../kit/Touchable';

function HelplineList({ lines }: { lines: Helpline[] }) {
  const toast = useToast();
  return (
    <ListCard>
      {lines.map(({ name, detail, contact, link }) => (
        <Touchable
          key={name}
          role="link"
          label={`${name}. ${detail} ${contact}`}
          onPress={() =>
            void Linking.openURL(link).catch(() =>
              toast.show(`This device cannot do that. ${contact} from a phone.`),
            )
          }
          style={rowStyles.row}
        >
          <Row>
            <Stack grow gap="none">
              <Text variant="strong">{name}</Text>
              <Text variant="small" tone="quiet">
                {detail}
              </Text>
              <Text variant="strong" tone="teal">
                {contact}
              </Text>
            </Stack>
            <Icon name={link.startsWith('sms:') ? 'chatbubble' : 'call'} tone="teal" />
          </Row>
        </Touchable>
      ))}
    </ListCard>
  );
}

export function Helplines() {
  return HELPLINES.map(({ heading, lines }) => (
    <Stack key={heading} gap="sm">
      <Text variant="label" level={3}>
        {heading}
      </Text>
      <HelplineList lines={lines} />
    </Stack>
  ));
}

/** In the chat, the whole list would push the reply itself off the screen. */
export function HelplinesButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" icon="call" label={TALK_TO_SOMEONE} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="People who can help" onClose={() => setOpen(false)}>
          <Text tone="quiet">{ABOUT_HELPLINES}</Text>
          <Helplines />
        </Sheet>
      )}
    </>
  );
}

/** For a message that may have been a worry, when nothing else on screen says where help is. */
export function HelpOffer() {
  return (
    <Stack gap="sm">
      <Text variant="small" tone="quiet">
        If something is worrying you, a person will listen.
      </Text>
      <HelplinesButton />
    </Stack>
  );
}
