import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../../services/device/haptics';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { Markdown } from '../markdown/Markdown';

const VERDICTS = {
  right: { hue: 'good', icon: 'checkmark-circle', words: 'Right' },
  wrong: { hue: 'amber', icon: 'close-circle', words: 'Not right' },
  missed: { hue: 'good', icon: 'checkmark-circle-outline', words: 'This was right' },
} as const;
export type Verdict = keyof typeof VERDICTS;

interface OptionCardProps {
  text: string;
  /** A letter or a place in the order. */
  badge: string;
  role: 'radio' | 'checkbox' | 'button';
  chosen: boolean;
  /** Said after the text by a screen reader. */
  status?: string;
  expanded?: boolean;
  verdict?: Verdict;
  locked?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function OptionCard({
  text,
  badge,
  role,
  chosen,
  status,
  expanded,
  verdict,
  locked,
  onPress,
  children,
}: OptionCardProps) {
  const { colours, type } = useTheme();
  const mark = verdict && VERDICTS[verdict];
  const { ink, tint } = colours.hues[mark?.hue ?? 'accent'];
  const side = type('label').lineHeight + 10;
  return (
    <Touchable
      role={role}
      label={[text, status, mark?.words].filter(Boolean).join('. ')}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-expanded={expanded}
      disabled={locked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={{
        padding: space.md,
        borderRadius: radius.lg,
        borderWidth: 2,
        borderColor: chosen || mark || expanded ? ink : colours.divider,
        backgroundColor: chosen ? tint : colours.card,
      }}
    >
      <Row stacks>
        <View
          style={[
            { width: side, height: side, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
            { borderRadius: role === 'checkbox' ? radius.sm : radius.round, borderColor: colours.edge },
            chosen && { borderColor: ink, backgroundColor: ink },
          ]}
        >
          <Text variant="label" tone={chosen ? 'page' : 'quiet'}>
            {badge}
          </Text>
        </View>
        <Stack gap="xs" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Markdown text={text} variant="body" />
          {children}
        </Stack>
        {mark && <Icon name={mark.icon} size={24} tone={mark.hue} />}
      </Row>
    </Touchable>
  );
}
