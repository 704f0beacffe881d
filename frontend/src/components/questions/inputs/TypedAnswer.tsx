import type { ShownBase } from '@stepwell/domain/questions/fields';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { space } from '../../../theme/metrics';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { TextField } from '../../kit/TextField';
import { MathsText } from '../../markdown/MathsText';
import type { AnswerProps } from '../answerProps';
import { MathsKeypad } from '../MathsKeypad';
import { VerdictIcon, verdictIf } from '../verdicts';

const LONGEST = 60;

/** The answer as it is printed, where that is easier to read: a fraction, a power, or a long number with its commas. */
function printed(typed: string): string | null {
  if (/[/^]\S/.test(typed)) return typed;
  if (!/^[−-]?[1-9]\d{4,}(?:\.\d*)?$/.test(typed)) return null;
  return typed.replace(/\d+/, (whole) => whole.replace(/\B(?=(?:\d{3})+$)/g, ','));
}

interface TypedAnswerProps extends AnswerProps<ShownBase> {
  signs: string[];
  /** Stands before the box. */
  lead?: string;
}

/** One box for a piece of maths, filled from the keypad or a real keyboard. */
export function TypedAnswer({
  question: { unit },
  signs,
  lead,
  response,
  onChange,
  marking,
  onSubmit,
  folded,
  onFocus,
}: TypedAnswerProps) {
  const typed = response[0] ?? '';
  const echo = !marking && printed(typed);
  const change = (text: string) => onChange(text ? [text.slice(0, LONGEST)] : []);
  const [before, after] = unit === '£' ? [unit, ''] : [lead, unit];
  const beside = (text?: string) =>
    !!text && (
      <Text variant="subheading" style={{ maxWidth: '45%' }}>
        {text}
      </Text>
    );

  return (
    <Stack gap="sm">
      <Row gap="sm">
        {beside(before)}
        <Stack grow>
          <TextField
            hideLabel
            label={unit ? `Your answer, in ${unit}` : 'Your answer'}
            placeholder="Answer"
            inputMode="none"
            autoComplete="off"
            autoCorrect={false}
            autoCapitalize="none"
            maxLength={LONGEST}
            editable={!marking}
            value={typed}
            onChangeText={change}
            onFocus={onFocus}
            onSubmitEditing={onSubmit}
            action={
              marking && (
                <Stack style={{ padding: space.md }}>
                  <VerdictIcon verdict={verdictIf(marking.right)} />
                </Stack>
              )
            }
          />
        </Stack>
        {beside(after)}
      </Row>
      {!marking && !folded && (
        <MathsKeypad
          signs={signs}
          onKey={(text) => change(typed + text)}
          onDelete={() => change(typed.slice(0, -(signs.find((sign) => typed.endsWith(sign))?.length ?? 1)))}
        />
      )}
      {/* Below the keypad, so that no key moves when it appears. */}
      {!!echo && (
        <Row gap="sm" justify="center" wrap>
          <Text variant="small" tone="quiet">
            You wrote
          </Text>
          <MathsText text={echo} variant="heading" />
        </Row>
      )}
    </Stack>
  );
}

export const NumberAnswer = (props: AnswerProps<ShownBase>) => (
  <TypedAnswer {...props} signs={['.', '−', '/', ' ']} />
);

export const FractionAnswer = (props: AnswerProps) => <TypedAnswer {...props} signs={['/', '−', ' ']} />;

export const RatioAnswer = (props: AnswerProps) => <TypedAnswer {...props} signs={['.', ':', '/']} />;

export const TimeAnswer = (props: AnswerProps<ShownOf<'time'>>) => (
  <TypedAnswer {...props} signs={props.question.isLength ? ['.', ' h ', ' min'] : [':', ' am', ' pm']} />
);

export function ExpressionAnswer(props: AnswerProps<ShownOf<'expression'>>) {
  const { subject, letters, signs } = props.question;
  return <TypedAnswer {...props} lead={subject} signs={[...'.+−×', ...letters, ...'()/²^', ...signs]} />;
}
