import { countOf } from '@stepwell/domain/core/wording';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../../kit/Icon';
import { Row } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { StatTiles } from '../../kit/StatTiles';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';

const LOOKS = {
  answered: { icon: 'create', hue: 'accent', label: 'Answered' },
  flagged: { icon: 'flag', hue: 'amber', label: 'Flagged' },
  blank: { icon: 'ellipse-outline', hue: 'neutral', label: 'To answer' },
} as const;

interface QuizOverviewProps {
  questions: { id: string; answered: boolean; flagged: boolean }[];
  onOpen: (place: number) => void;
  locked: boolean;
}

/** Every question at a glance, before handing in. */
export function QuizOverview({ questions, onOpen, locked }: QuizOverviewProps) {
  const { colours, textScale } = useTheme();
  const blank = questions.filter(({ answered }) => !answered).length;
  return (
    <>
      <StatTiles
        stats={[
          { ...LOOKS.answered, figure: String(questions.length - blank) },
          { ...LOOKS.flagged, figure: String(questions.filter(({ flagged }) => flagged).length) },
          { ...LOOKS.blank, figure: String(blank) },
        ]}
      />
      <Section title="Your questions" detail={locked ? undefined : 'Press a number to go back to it.'}>
        <Row wrap gap="sm">
          {questions.map(({ id, answered, flagged }, place) => {
            const state = LOOKS[answered ? 'answered' : 'blank'];
            const looks = flagged ? [state, LOOKS.flagged] : [state];
            return (
              <Touchable
                key={id}
                label={[`Question ${place + 1}`, ...looks.map(({ label }) => label)].join('. ')}
                disabled={locked}
                onPress={() => onOpen(place)}
                style={{
                  minWidth: 48 + 16 * textScale,
                  alignItems: 'center',
                  padding: space.sm,
                  borderRadius: radius.md,
                  backgroundColor: colours.hues[flagged ? 'amber' : state.hue].tint,
                }}
              >
                <Text variant="subheading">{place + 1}</Text>
                <Row gap="xs">
                  {looks.map(({ icon, hue }) => (
                    <Icon key={icon} name={icon} size={16} tone={hue} />
                  ))}
                </Row>
              </Touchable>
            );
          })}
        </Row>
      </Section>
      {blank > 0 && (
        <Notice
          kind="warning"
          message={`${countOf(blank, 'question has', 'questions have')} no full answer. A blank earns no mark.`}
        />
      )}
    </>
  );
}
