import Svg, { Circle, Rect } from 'react-native-svg';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useSettings } from '../../hooks/app/useSettings';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import { PALETTES, type Colours } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Field } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

const THEMES = [
  { name: 'dark', label: 'Dark' },
  { name: 'light', label: 'Light' },
  { name: 'cream', label: 'Cream' },
] as const;

/** A small screen in one palette. */
function Swatch({ palette: { page, raised, text, edge, fill, hues } }: { palette: Colours }) {
  return (
    <Stack
      align="center"
      style={{ borderRadius: radius.md, borderWidth: 1, borderColor: raised, backgroundColor: page }}
    >
      <Svg aria-hidden width={72} height={64}>
        <Circle cx={11} cy={17} r={7} fill={hues.amber.ink} />
        <Rect x={23} y={11} width={38} height={5} rx={2.5} fill={text} />
        <Rect x={23} y={19} width={26} height={4} rx={2} fill={edge} />
        <Rect x={4} y={31} width={64} height={5} rx={2.5} fill={raised} />
        <Rect x={4} y={43} width={64} height={12} rx={5} fill={fill} />
      </Svg>
    </Stack>
  );
}

/** The cream page belongs to the account and covers the device's theme, so the three are one choice. */
export function ThemeChoice() {
  const { colours } = useTheme();
  const [{ theme }, change] = useSettings();
  const { creamPage } = useTeachingPlan();
  const saveProfile = useSaveProfile();

  function choose(name: keyof typeof PALETTES) {
    if (name !== 'cream') change({ theme: name });
    if (creamPage !== (name === 'cream')) void saveProfile({ adjustments: { creamPage: !creamPage } });
  }

  return (
    <Field label="Theme">
      <Row stacks gap="sm" align="stretch" role="radiogroup" aria-label="Theme">
        {THEMES.map(({ name, label }) => {
          const selected = name === (creamPage ? 'cream' : theme);
          return (
            <Touchable
              key={name}
              role="radio"
              label={label}
              aria-checked={selected}
              onPress={() => choose(name)}
              style={{
                flexGrow: 1,
                gap: space.xs,
                padding: space.xs,
                borderRadius: radius.lg,
                borderWidth: 2,
                borderColor: selected ? colours.hues.accent.ink : colours.divider,
                backgroundColor: colours.card,
              }}
            >
              <Swatch palette={PALETTES[name]} />
              <Row gap="xs" justify="center" style={{ paddingVertical: space.xs }}>
                {selected && <Icon name="checkmark-circle" size={16} tone="accent" />}
                <Text variant="label">{label}</Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}
