import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import { isLearnersTurn, pictureShown, piecesOf } from '@stepwell/domain/session/pieces';
import type { StepOf } from '@stepwell/domain/session/state';
import { PROMPTS } from '@stepwell/domain/session/wording';
import type { HueName } from '../../theme/colours';
import { DiagramView } from '../diagrams/DiagramView';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import { InView } from './Feed';
import { Callout, Point, StepCard, type StepLook } from './StepCard';
import { TaskBody } from './TaskBody';

const LOOKS = {
  explanation: { label: 'The idea', icon: 'bulb', hue: 'accent' },
  example: { label: 'Worked example', icon: 'footsteps', hue: 'purple' },
  diagram: { label: 'See it', icon: 'image', hue: 'blue' },
  task: { label: 'Try it', icon: 'hand-left', hue: 'teal' },
  recap: { label: 'Recap', icon: 'bookmark', hue: 'good' },
} satisfies Record<string, StepLook>;

export function NumberedLines({ lines, shown, hue }: { lines: string[]; shown: number; hue: HueName }) {
  return (
    <Stack aria-live="polite">
      {lines.slice(0, shown).map((line, place) => (
        <InView key={place}>
          <Point mark={place + 1} hue={hue} text={line} />
        </InView>
      ))}
      {shown < lines.length && (
        <Text variant="caption" tone="quiet">
          {lines.length - shown} more to come
        </Text>
      )}
    </Stack>
  );
}

interface BlockViewProps {
  step: StepOf<'block'>;
  plan: TeachingPlan;
  /** Left out once the step is finished. */
  onNotes?: (notes: string) => void;
}

export function BlockView(props: BlockViewProps) {
  const { step, plan } = props;
  const picture = pictureShown(step, plan);
  const drawn = picture && <BlockCard plan={plan} step={{ ...step, block: picture.block }} />;
  return (
    <Stack>
      {picture?.isFirst && drawn}
      <BlockCard {...props} />
      {!picture?.isFirst && drawn}
    </Stack>
  );
}

function BlockCard({ step, plan, onNotes }: BlockViewProps) {
  const { block } = step;
  const { shown, total } = piecesOf(step, plan);
  switch (block.type) {
    case 'explanation':
      return (
        <StepCard look={LOOKS.explanation} heading={block.heading}>
          {plan.stepByStep ? (
            <NumberedLines lines={block.plain} shown={shown} hue="accent" />
          ) : (
            <Markdown text={plan.plainWording ? block.plain.join('\n\n') : block.text} />
          )}
        </StepCard>
      );
    case 'example':
      return (
        <StepCard look={LOOKS.example} heading={block.heading}>
          <Markdown text={block.situation} />
          {block.diagram && <DiagramView diagram={block.diagram} />}
          <NumberedLines lines={block.steps} shown={shown} hue="purple" />
          {isLearnersTurn(step, plan) && (
            <Callout label="Your turn" icon="pencil" hue="purple" text={PROMPTS.yourTurn} />
          )}
          {shown === total && <Callout label="Result" icon="flag" hue="good" text={block.result} />}
        </StepCard>
      );
    case 'diagram':
      return (
        <StepCard look={LOOKS.diagram}>
          <DiagramView diagram={block.diagram} />
          <Markdown text={block.caption} variant="body" />
        </StepCard>
      );
    case 'task':
      return (
        <StepCard look={LOOKS.task} heading={block.heading}>
          <Markdown text={block.instruction} />
          <TaskBody notes={step.notes} onNotes={onNotes} lookFor={shown === total ? block.lookFor : []} />
        </StepCard>
      );
    case 'recap':
      return (
        <StepCard look={LOOKS.recap} heading="Key points">
          {block.points.map((point, place) => (
            <Point key={place} mark="checkmark" hue="good" text={point} />
          ))}
        </StepCard>
      );
    case 'question':
      return null;
  }
}
