import { letterOf } from '@stepwell/domain/questions/shown';
import { Fragment, useState } from 'react';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { MathsText } from '../../markdown/MathsText';
import type { AnswerProps } from '../answerProps';
import { OptionCard } from '../OptionCard';

/** One item at a time opens its list of partners. Choosing one opens the next item that has none. */
export function MatchAnswer({ question: { lefts, choices }, response, onChange, marking }: AnswerProps) {
  const { colours, cramped } = useTheme();
  const [reopened, setReopened] = useState<number | null>(null);
  const partners = lefts.map((_, place) => response[place] ?? '');
  const open = marking ? -1 : (reopened ?? partners.indexOf(''));

  function pair(choice: string) {
    const freed = partners.map((partner) => (partner === choice ? '' : partner));
    onChange(freed.map((partner, place) => (place === open ? choice : partner)));
    setReopened(null);
  }

  const list = (
    <Stack
      gap="sm"
      role="radiogroup"
      aria-label={`Matches for ${lefts[open]}`}
      style={{
        marginLeft: cramped ? 0 : space.lg,
        paddingLeft: space.md,
        borderLeftWidth: 2,
        borderColor: colours.hues.accent.ink,
      }}
    >
      {choices.map((choice, place) => {
        const owner = partners.indexOf(choice);
        const status = owner >= 0 && owner !== open ? `Used for item ${owner + 1}` : undefined;
        return (
          <OptionCard
            key={choice}
            text={choice}
            role="radio"
            badge={letterOf(place)}
            chosen={owner === open}
            status={status}
            onPress={() => pair(choice)}
          >
            {status && (
              <Text variant="caption" tone="quiet">
                {status}
              </Text>
            )}
          </OptionCard>
        );
      })}
    </Stack>
  );

  return (
    <Stack gap="sm" role="group" aria-label="Items to match">
      {lefts.map((left, place) => {
        const partner = partners[place];
        return (
          <Fragment key={left}>
            <OptionCard
              text={left}
              role="button"
              badge={String(place + 1)}
              chosen={!!partner}
              status={partner ? `Matched with ${partner}` : 'No match yet'}
              expanded={place === open}
              verdict={marking && (marking.key[place] === partner ? 'right' : 'wrong')}
              locked={!!marking}
              onPress={() => setReopened(place)}
            >
              {!!partner && (
                <Row gap="sm">
                  <Icon name="return-down-forward" size={18} tone="quiet" />
                  <MathsText text={partner} variant="strong" />
                </Row>
              )}
            </OptionCard>
            {place === open && list}
          </Fragment>
        );
      })}
    </Stack>
  );
}
