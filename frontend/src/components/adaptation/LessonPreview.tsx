import type { ChoiceKey } from '@stepwell/domain/adaptation/planTeaching';
import { diagramSchema } from '@stepwell/domain/diagrams/diagram';
import { useTeaching } from '../../hooks/adaptation/useTeachingPlan';
import { DiagramView } from '../diagrams/DiagramView';
import { Stack } from '../kit/Layout';
import { Markdown } from '../markdown/Markdown';
import { NumberedLines } from '../session/BlockView';
import { Callout, StepCard } from '../session/StepCard';
import { CHOICE_WORDS } from './choiceWords';

const SAMPLE = {
  text: 'A quarter is what you get by sharing something into four equal parts, so a quarter of £20 comes to £5.',
  plain: ['A quarter is 1 of 4 equal parts.', 'Divide by 4 to find it.', 'A quarter of £20 is £5.'],
  diagram: diagramSchema.parse({
    kind: 'barModel',
    title: 'A quarter of £20',
    bars: [
      {
        label: '£20',
        parts: ['cool', 'neutral', 'neutral', 'neutral'].map((tone) => ({ size: 1, label: '£5', tone })),
      },
    ],
  }),
};

/** What a lesson shows with an adjustment on, and then with it off. Those left out change the card itself. */
const EXTRAS: Partial<Record<ChoiceKey, [label: string, on: string, off?: string]>> = {
  textFirst: ['This lesson opens with', 'The idea, in words.'],
  taskFirst: ['Make a guess', 'Four friends share £20. How much does each get?'],
  shortSessions: ['This session', 'Up to 2 lessons, in 10 minutes.', 'You choose 5, 10, 20 or 30 minutes.'],
  oneThingOnScreen: ['Earlier cards', 'They are put away.', 'They stay above this one.'],
  variedTasks: ['Coming next', 'Choose an answer, then type one, then match pairs.'],
  smallRewards: ['You earned a star', '3 in a row.'],
  audioFirst: ['Being read aloud', 'The reading starts by itself.'],
  visualPathway: ['Where you are', 'A drawing of your modules opens the session.'],
  fixedStructure: ['Agenda', '1. Warm-up\n2. Find a quarter\n3. Quick check'],
  explicitInstructions: ['What to do', 'Read the card. Then press Continue.'],
  extraRecaps: ['Last lesson', 'To find a half, divide by 2.'],
  calculator: ['Beside the question', 'A calculator, for sums such as 20 ÷ 4.'],
  noTimePressure: ['This lesson', 'Take your time.', 'About 5 minutes.'],
  examplesFirst: [
    'A quarter of £12',
    '12 ÷ 4 = 3, so it is £3. Now you try one.',
    'Work it out. A hint is there if you want it.',
  ],
  pauseBeforeAnswer: ['Sure?', 'That was quick. Read it once more, then check.'],
  tryBeforeHints: ['Try it first', 'If you still want a hint, ask again.'],
  workExamples: ['At work', 'A cook uses this to make a quarter of a recipe.'],
};

/** A short lesson card as the learner's plan now draws it, with whatever else one adjustment adds. */
export function LessonPreview({ about }: { about?: ChoiceKey }) {
  const { plan, choices } = useTeaching();
  const isOn = choices.some(({ key, on }) => key === about && on);
  const [label = '', whenOn, whenOff] = (about && EXTRAS[about]) ?? [];
  const extra = isOn ? whenOn : whenOff;
  // Steps would hide a change of wording, and a picture would push any other change out of sight.
  const inSteps = plan.stepByStep && about !== 'plainWording';
  const shows = (key: ChoiceKey) => !about || about === key;
  const pictureFirst = plan.lead === 'diagram' && shows('diagramFirst');
  const picture = <DiagramView diagram={SAMPLE.diagram} />;
  return (
    <Stack aria-live="polite">
      <StepCard look={{ label: 'Example lesson card', icon: 'eye', hue: 'accent' }}>
        {about && !!extra && <Callout {...CHOICE_WORDS[about]} label={label} text={extra} />}
        {pictureFirst && picture}
        {inSteps ? (
          <NumberedLines lines={SAMPLE.plain} shown={1} hue="accent" />
        ) : (
          <Markdown text={plan.plainWording ? SAMPLE.plain.join('\n\n') : SAMPLE.text} />
        )}
        {plan.visualNumbers && shows('visualNumbers') && !pictureFirst && picture}
      </StepCard>
    </Stack>
  );
}
