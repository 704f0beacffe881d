import { letterOf } from '@stepwell/domain/questions/shown';
import { groupOf, placing } from '@stepwell/domain/questions/types/sort';
import { useState } from 'react';
import { haptics } from '../../../services/device/haptics';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { MathsText } from '../../markdown/MathsText';
import type { AnswerProps } from '../answerProps';
import { Readout } from '../boards/Board';
import { Tile } from '../Tile';
import { verdictIf } from '../verdicts';

/** Not green or amber, which mean right and wrong. */
const HUES = ['blue', 'pink', 'purple', 'teal'] as const;

/** One item is always chosen, so a tap on a group files it and chooses the next. A filed item can be taken back. */
export function SortAnswer({
  question: { lefts: items, choices: groups },
  response,
  onChange,
  marking,
}: AnswerProps) {
  const { hues } = useTheme().colours;
  const [picked, setPicked] = useState('');
  const inGroup = (group?: string) => items.filter((item) => groupOf(item, groups, response) === group);
  const waiting = inGroup(undefined);
  const current = waiting.includes(picked) ? picked : waiting[0];

  return (
    <Stack gap="sm">
      {waiting.length > 0 && (
        <Row gap="sm" wrap role="radiogroup" aria-label="Items to sort">
          {waiting.map((item) => (
            <Tile
              key={item}
              role="radio"
              text={item}
              chosen={!marking && item === current}
              locked={!!marking}
              onPress={() => setPicked(item)}
            />
          ))}
        </Row>
      )}
      {!marking && (
        <Readout
          text={current ? `Where does “${current}” go?` : 'All sorted. Tap an item to take it back.'}
        />
      )}
      {groups.map((group, place) => {
        const hue = HUES[place] ?? 'blue';
        return (
          <Stack
            key={group}
            gap="none"
            role="group"
            aria-label={`Group: ${group}`}
            style={{ borderRadius: radius.lg, backgroundColor: hues[hue].tint }}
          >
            <Touchable
              label={group}
              disabled={!!marking || !current}
              onPress={() => {
                haptics.select();
                onChange([...response, placing(current ?? '', group)]);
              }}
              style={{ padding: space.md, minHeight: 56, borderRadius: radius.lg }}
            >
              <Row gap="sm">
                <Text variant="label" tone={hue} style={{ flexShrink: 0 }}>
                  {letterOf(place)}
                </Text>
                <Stack grow>
                  <MathsText text={group} variant="strong" />
                </Stack>
                {!marking && !!current && <Icon name="add-circle" size={26} tone={hue} />}
              </Row>
            </Touchable>
            {inGroup(group).length > 0 && (
              <Row gap="sm" wrap style={{ padding: space.sm, paddingTop: 0 }}>
                {inGroup(group).map((item) => (
                  <Tile
                    key={item}
                    text={item}
                    label={marking ? item : `${item}. Take it out of ${group}`}
                    verdict={verdictIf(marking?.key.includes(placing(item, group)))}
                    locked={!!marking}
                    onPress={() => {
                      setPicked(item);
                      onChange(response.filter((entry) => entry !== placing(item, group)));
                    }}
                  />
                ))}
              </Row>
            )}
          </Stack>
        );
      })}
    </Stack>
  );
}
