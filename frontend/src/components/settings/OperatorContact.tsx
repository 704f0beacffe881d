import { Linking } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import type { Operator } from '../../services/services';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { useToast } from '../kit/Toast';

const TITLE = 'Who runs Stepwell';

export const spokenOperator = ({ name, email }: Operator, detail: string) =>
  [TITLE, detail, name, email].join('\n');

export function OperatorContact({ detail }: { detail: string }) {
  const { name, email } = useServices().operator;
  const toast = useToast();
  const write = () =>
    void Linking.openURL(`mailto:${email}`).catch(() =>
      toast.show(`This device has no email app. Write to ${email}.`),
    );
  return (
    <Section title={TITLE} detail={detail}>
      <ListCard>
        <ListRow icon="mail" hue="blue" title={name} detail={email} onPress={write} />
      </ListCard>
    </Section>
  );
}
