import { withPowersSaid } from '@stepwell/domain/core/notation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../../services/device/haptics';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { Markdown } from '../markdown/Markdown';
import { labelWith, useInk, VerdictIcon, type Verdict } from './verdicts';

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
  const { ink, tint } = useInk(verdict);
  const side = type('label').lineHeight + 10;
  return (
    <Touchable
      role={role}
      label={labelWith(verdict, withPowersSaid(text), status)}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-expanded={expanded}
      disabled={locked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={{
        paddingHorizontal: space.md,
        paddingVertical: 10,
        borderRadius: radius.lg,
        borderWidth: 2,
        borderColor: chosen || verdict || expanded ? ink : colours.divider,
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
        <VerdictIcon verdict={verdict} />
      </Row>
    </Touchable>
  );
}
