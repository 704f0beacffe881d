import { countOf, listOf } from '@stepwell/domain/core/wording';
import { LESSON_MINUTES } from '@stepwell/domain/courses/outline';
import type { Journey } from '@stepwell/domain/pathways/journey';
import { conceptIn, type Setting } from '@stepwell/domain/session/setting';
import { titleOf } from '@stepwell/domain/session/standing';
import type { Stage } from '@stepwell/domain/session/state';
import type { LiveSession } from '../../hooks/session/useSession';
import { RowBody, type RowWords } from '../kit/ListRow';
import { Stack } from '../kit/Layout';
import { RouteStrip } from '../pathway/RouteStrip';
import { Callout, StepCard } from './StepCard';

const LESSON_PARTS = {
  text: 'the idea',
  diagram: 'a picture',
  example: 'an example',
  task: 'a task',
  question: 'questions',
  recap: 'a recap',
};

function wordsFor(stage: Stage, setting: Setting): Omit<RowWords, 'title'> {
  switch (stage.kind) {
    case 'warmUp':
      return {
        icon: 'sunny',
        hue: 'amber',
        detail: stage.conceptIds.map((id) => conceptIn(setting, id)?.label).join('\n'),
      };
    case 'lesson':
      return {
        icon: 'book',
        hue: 'accent',
        detail: setting.plan.noTimePressure
          ? 'Lesson, at your own speed'
          : `Lesson, about ${LESSON_MINUTES} minutes`,
      };
    case 'check':
      return { icon: 'flash', hue: 'pink', detail: 'You choose whether to do it' };
    default:
      return { icon: 'refresh', hue: 'blue', detail: 'See what you remember' };
  }
}

export function Agenda({ session, setting, journey }: LiveSession & { journey?: Journey }) {
  const { visualPathway, fixedStructure, lead } = setting.plan;
  const stages = session.stages.filter(({ kind }) => kind !== 'agenda');
  const parts = new Set([LESSON_PARTS[lead === 'audio' ? 'text' : lead], ...Object.values(LESSON_PARTS)]);
  return (
    <Stack gap="lg">
      {visualPathway && journey && (
        <StepCard look={{ label: 'Where you are', icon: 'footsteps', hue: 'teal' }}>
          <RouteStrip journey={journey} />
        </StepCard>
      )}
      <StepCard
        look={{ label: 'Agenda', icon: 'map', hue: 'accent' }}
        heading={`This session has ${countOf(stages.length, 'part')}`}
      >
        {stages.map((stage, place) => (
          <RowBody key={place} title={`${place + 1}. ${titleOf(stage)}`} {...wordsFor(stage, setting)} />
        ))}
      </StepCard>
      {fixedStructure && session.kind === 'lesson' && (
        <Callout
          label="The same order every time"
          icon="repeat"
          hue="teal"
          text={`Lessons go in this order: ${listOf([...parts])}. Some lessons have fewer parts. Nothing changes unless you say yes.`}
        />
      )}
    </Stack>
  );
}
