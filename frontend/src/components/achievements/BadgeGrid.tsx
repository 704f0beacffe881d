import { BADGE_CODES, BADGES, type BadgeCode, type BadgeFamily } from '@stepwell/domain/achievements/badges';
import { localDateOf } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import type { Summary } from '@stepwell/domain/progress/state';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { BadgeArt } from './BadgeArt';

const FAMILY_TITLES: Record<BadgeFamily, string> = {
  learning: 'Learning',
  returning: 'Coming back',
  revising: 'Remembering',
  proving: 'Proving it',
};

function BadgeTile({ code, summary }: { code: BadgeCode; summary: Summary }) {
  const { textScale } = useTheme();
  const [open, setOpen] = useState(false);
  const { name, how, target, count } = BADGES[code];
  const earnedAt = summary.achievements[code];
  const earned = earnedAt !== undefined;
  const reached = Math.min(target, count({ ...summary, today: useToday() }));
  const standing = earned
    ? `Earned on ${dateInWords(localDateOf(new Date(earnedAt)), 'withYear')}`
    : `Locked: ${reached} of ${target}`;
  const bar = !earned && (
    <Stack style={{ alignSelf: 'stretch' }}>
      <ProgressBar label={`Progress to ${name}`} share={reached / target} />
    </Stack>
  );

  return (
    <>
      <Card
        label={`${name}. ${standing}. ${how}`}
        onPress={() => setOpen(true)}
        style={{
          flexGrow: 1,
          flexBasis: '30%',
          minWidth: 88 * textScale,
          alignItems: 'center',
          gap: space.xs,
          padding: space.sm,
          paddingVertical: space.md,
        }}
      >
        <BadgeArt code={code} earned={earned} size={72} />
        <Text variant="caption" centred style={{ flexGrow: 1 }}>
          {name}
        </Text>
        {bar}
        <Text variant="caption" tone={earned ? 'good' : 'quiet'}>
          {earned ? 'Earned' : `${reached} of ${target}`}
        </Text>
      </Card>
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Stack align="center">
            <BadgeArt code={code} earned={earned} size={160} />
            <Text centred>{how}</Text>
            {bar}
            <Text variant="label" centred tone={earned ? 'good' : 'quiet'}>
              {standing}
            </Text>
          </Stack>
        </Sheet>
      )}
    </>
  );
}

export function BadgeGrid({ summary }: { summary: Summary }) {
  return Object.entries(FAMILY_TITLES).map(([family, title]) => (
    <Section key={family} title={title}>
      <Row wrap gap="sm" align="stretch">
        {BADGE_CODES.filter((code) => BADGES[code].family === family).map((code) => (
          <BadgeTile key={code} code={code} summary={summary} />
        ))}
      </Row>
    </Section>
  ));
}
