import type { HueName } from '../../theme/colours';
import { Bullets } from '../kit/Bullets';
import { Card } from '../kit/Card';
import type { IconName } from '../kit/Icon';
import { IconTile } from '../kit/IconTile';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';

export interface Facts {
  title: string;
  icon: IconName;
  hue: HueName;
  points: string[];
}

export const spokenFacts = (cards: Facts[]) =>
  cards.flatMap(({ title, points }) => [title, ...points]).join('\n');

export function FactCard({ title, icon, hue, points, mark = 'checkmark' }: Facts & { mark?: IconName }) {
  return (
    <Card>
      <Row stacks>
        <IconTile icon={icon} hue={hue} />
        <Text variant="subheading" level={2}>
          {title}
        </Text>
      </Row>
      <Bullets items={points} icon={mark} tone={hue} />
    </Card>
  );
}
