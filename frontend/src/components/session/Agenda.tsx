import { countOf, listOf } from '@stepwell/domain/core/wording';
import { hasPlacement, LESSON_MINUTES } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { conceptIn, type SessionContext } from '@stepwell/domain/session/context';
import { titleOf } from '@stepwell/domain/session/position';
import type { Stage } from '@stepwell/domain/session/state';
import type { LiveSession } from '../../hooks/session/useSession';
import { RowBody, type RowWords } from '../kit/ListRow';
import { Stack } from '../kit/Layout';
import { ModuleStrip } from '../pathways/ModuleStrip';
import { Callout, StepCard } from './StepCard';

const LESSON_PARTS = {
  text: 'the idea',
  diagram: 'a picture',
  example: 'an example',
  task: 'a task',
  recap: 'a recap',
};

function wordsFor(stage: Stage, context: SessionContext): Omit<RowWords, 'title'> {
  switch (stage.kind) {
    case 'warmUp':
      return {
        icon: 'sunny',
        hue: 'amber',
        detail: stage.conceptIds.map((id) => conceptIn(context, id)?.label).join('\n'),
      };
    case 'lesson':
      return {
        icon: 'book',
        hue: 'accent',
        detail: context.plan.noTimePressure
          ? 'Lesson, at your own speed'
          : `Lesson, about ${LESSON_MINUTES} minutes`,
      };
    case 'check':
      return { icon: 'flash', hue: 'pink', detail: 'You choose whether to do it' };
    default:
      return { icon: 'refresh', hue: 'blue', detail: 'See what you remember' };
  }
}

export function Agenda({ session, context, livePathway }: LiveSession & { livePathway?: LivePathway }) {
  const { visualPathway, fixedStructure, lead } = context.plan;
  const stages = session.stages.filter(({ kind }) => kind !== 'agenda');
  const parts = new Set([LESSON_PARTS[lead === 'audio' ? 'text' : lead], ...Object.values(LESSON_PARTS)]);
  const questions = hasPlacement(context.outline) ? 'There is a question after every one or two cards. ' : '';
  return (
    <Stack gap="lg">
      {visualPathway && livePathway && (
        <StepCard look={{ label: 'Where you are', icon: 'footsteps', hue: 'teal' }}>
          <ModuleStrip livePathway={livePathway} />
        </StepCard>
      )}
      <StepCard
        look={{ label: 'Agenda', icon: 'map', hue: 'accent' }}
        heading={`This session has ${countOf(stages.length, 'part')}`}
      >
        {stages.map((stage, place) => (
          <RowBody key={place} title={`${place + 1}. ${titleOf(stage)}`} {...wordsFor(stage, context)} />
        ))}
      </StepCard>
      {fixedStructure && session.kind === 'lesson' && (
        <Callout
          label="The same order every time"
          icon="repeat"
          hue="teal"
          text={`Lessons go in this order: ${listOf([...parts])}. Some lessons have fewer parts. ${questions}Nothing changes unless you say yes.`}
        />
      )}
    </Stack>
  );
}
