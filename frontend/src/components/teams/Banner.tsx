import type { ComponentProps } from 'react';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { HeroCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

interface BannerProps {
  lead: string;
  title: string;
  /** Spreads the title's letters, so that a code is easy to read out. */
  spaced?: boolean;
  detail: string;
  actions?: (ComponentProps<typeof Button> | false)[];
}

/** A hero card whose buttons sit beside its words where there is room, and under them on a phone. */
export function Banner({ lead, title, spaced, detail, actions = [] }: BannerProps) {
  const { textScale, cramped } = useTheme();
  const buttons = actions.filter((action) => action !== false);
  return (
    <HeroCard>
      <Row wrap gap="lg">
        <Stack gap="xs" style={{ flexGrow: 100, flexShrink: 1, flexBasis: 260 * textScale }}>
          <Text variant="label" tone="onFill">
            {lead}
          </Text>
          <Text
            selectable
            variant={spaced ? 'display' : 'title'}
            tone="onFill"
            level={2}
            style={spaced && !cramped && { letterSpacing: 8 }}
          >
            {title}
          </Text>
          <Text variant="small" tone="onFill">
            {detail}
          </Text>
        </Stack>
        {buttons.length > 0 && (
          <Row stacks gap="sm" style={{ flexGrow: 1 }}>
            {buttons.map((button) => (
              <Button key={button.label} kind="onHero" style={{ flexGrow: 1 }} {...button} />
            ))}
          </Row>
        )}
      </Row>
    </HeroCard>
  );
}
