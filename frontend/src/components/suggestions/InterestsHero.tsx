import { INTERESTS } from '@stepwell/domain/careers/vocabulary';
import { INTEREST_WORDS } from '@stepwell/domain/suggestions/jobsForYou';
import { interestsOf, strongestInterests, type Likes } from '@stepwell/domain/suggestions/likes';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Polygon, Text as SvgText } from 'react-native-svg';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { HeroCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

const [WIDTH, HEIGHT, REACH] = [196, 132, 46];
/** An interest of nothing still has a corner, so that the shape can be seen. */
const LEAST = 0.15;
const SIDE_BY_SIDE_FROM = 375;

function corner(place: number, reach: number) {
  const angle = (place * Math.PI) / 3;
  return { x: WIDTH / 2 + reach * Math.sin(angle), y: HEIGHT / 2 - reach * Math.cos(angle) };
}

const outline = (shares: number[]) =>
  shares.map((share, place) => Object.values(corner(place, share * REACH)).join(',')).join(' ');

const strength = (share: number) => ['low', 'medium', 'high'][Math.round(share * 2)];

function InterestShape({ shares, width }: { shares: number[]; width: number }) {
  const { colours, type } = useTheme();
  const ink = colours.onFill;
  const spoken = shares.map((share, place) => `${INTERESTS[place]} ${strength(share)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`Your interests: ${spoken}`} style={{ alignSelf: 'center' }}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={width} height={(width * HEIGHT) / WIDTH}>
        {[1, 0.5].map((ring) => (
          <Polygon
            key={ring}
            points={outline(shares.map(() => ring))}
            fill="none"
            stroke={ink}
            opacity={0.35}
          />
        ))}
        <Polygon
          points={outline(shares.map((share) => LEAST + share * (1 - LEAST)))}
          fill={ink}
          fillOpacity={0.4}
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {INTERESTS.map((interest, place) => {
          const upright = place % 3 === 0;
          const outwards = place < 3 ? 'start' : 'end';
          const { x, y } = corner(place, REACH + (upright ? 11 : 5));
          return (
            <SvgText
              key={interest}
              x={x}
              y={y + 4}
              fill={ink}
              fontSize={12}
              fontFamily={type('small').fontFamily}
              textAnchor={upright ? 'middle' : outwards}
            >
              {interest.charAt(0).toUpperCase() + interest.slice(1)}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}

export function interestsInWords(likes: Likes) {
  const [first, second] = strongestInterests(likes);
  if (!first) return { lead: 'From your answers', title: 'No clear favourite yet' };
  return {
    lead: 'You most enjoy',
    title: INTEREST_WORDS[first],
    also: second && `and ${INTEREST_WORDS[second].toLowerCase()}`,
  };
}

export function InterestsHero({ likes }: { likes: Likes }) {
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const sideBySide = width / textScale >= SIDE_BY_SIDE_FROM;
  const { lead, title, also } = interestsInWords(likes);
  return (
    <HeroCard
      style={
        sideBySide && {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 0,
          paddingVertical: space.md,
          paddingRight: space.sm,
        }
      }
    >
      <Stack grow={sideBySide} gap="none">
        <Text variant="small" tone="onFill">
          {lead}
        </Text>
        <Text variant="heading" tone="onFill" level={2}>
          {title}
        </Text>
        {also && (
          <Text variant="small" tone="onFill">
            {also}
          </Text>
        )}
      </Stack>
      <InterestShape shares={interestsOf(likes)} width={Math.min(WIDTH * textScale, width - 4 * space.lg)} />
    </HeroCard>
  );
}
