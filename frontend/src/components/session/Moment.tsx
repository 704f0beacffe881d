import type { ReactNode } from 'react';
import { radius, space } from '../../theme/metrics';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';

/** A pause between steps: a reward, or a choice to make. */
export function Moment({ picture, heading, text }: { picture: ReactNode; heading: string; text: string }) {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: space.xl, borderRadius: radius.xl }}>
      {picture}
      <Text variant="title" level={2} centred>
        {heading}
      </Text>
      <Text tone="quiet" centred>
        {text}
      </Text>
    </Card>
  );
}
