import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text, type Tone } from './Text';

export function Bullets({ items, icon, tone = 'accent' }: { items: string[]; icon: IconName; tone?: Tone }) {
  const { lineHeight } = useTheme().type('body');
  return (
    <Stack gap="sm" role="list">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start" role="listitem">
          <Stack style={{ height: lineHeight, justifyContent: 'center' }}>
            <Icon name={icon} size={18} tone={tone} />
          </Stack>
          <Text>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}
