import { useWindowDimensions } from 'react-native';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { HeroCard } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { WorkPicture, type WorkPictureProps } from './WorkPicture';

const NARROW = 360;

/** The longest word has to fit beside the picture. */
function sizeOf(title: string) {
  const longest = Math.max(...title.split(' ').map(({ length }) => length));
  if (longest > 13 || title.length > 36) return 'heading';
  return longest > 11 || title.length > 22 ? 'title' : 'display';
}

export function PictureHero({ lead, title, ...picture }: WorkPictureProps & { lead: string; title: string }) {
  const { cramped, textScale } = useTheme();
  const narrow = useWindowDimensions().width / textScale < NARROW;
  return (
    <HeroCard style={{ paddingVertical: space.md, paddingRight: space.sm }}>
      <Row stacks gap="xs">
        <Stack grow={!cramped} gap="none">
          <Text variant="small" tone="onFill">
            {lead}
          </Text>
          <Text variant={cramped ? 'heading' : sizeOf(title)} tone="onFill" level={2}>
            {title}
          </Text>
        </Stack>
        <WorkPicture width={narrow ? 92 : 136} {...picture} />
      </Row>
    </HeroCard>
  );
}
