import { HELPLINES } from '@stepwell/domain/tutor/helplines';
import { Linking } from 'react-native';
import { ListCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { rowStyles } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { useToast } from '../kit/Toast';
import { Touchable } from '../kit/Touchable';

export function Helplines() {
  const toast = useToast();
  return (
    <ListCard>
      {HELPLINES.map(({ name, detail, contact, link }) => (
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
