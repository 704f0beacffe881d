import { Text } from '../kit/Text';

/** Some names in the catalogue are whole sentences. */
const LONGEST_IN_LARGE_TYPE = 60;

export function Headline({ children: name }: { children: string }) {
  return (
    <Text variant={name.length > LONGEST_IN_LARGE_TYPE ? 'heading' : 'display'} level={2}>
      {name}
    </Text>
  );
}
