import { listOf } from '../core/wording';
import { describeDiagram } from '../diagrams/diagram';
import type { WrittenWork } from './attempt';
import { asksForEvidence, type WrittenBrief } from './brief';

export function taskOf(brief: WrittenBrief): string {
  return brief.type === 'scenario' ? brief.situation : brief.task;
}

export const materialsOf = (brief: WrittenBrief) => (asksForEvidence(brief) ? [] : (brief.materials ?? []));

/** The task with all that comes with it, for the marker or to be read aloud. */
export const taskInWords = (brief: WrittenBrief) =>
  [taskOf(brief), ...materialsOf(brief).map(describeDiagram)].join('\n\n');

export const wordCountOf = (text: string) => text.match(/\S+/g)?.length ?? 0;

/** The questions that a piece of work's `texts` answer, in order. */
export function promptsOf(brief: WrittenBrief): string[] {
  if (brief.type === 'writing') return [brief.spoken ? 'What you say' : 'Your draft'];
  return brief.type === 'scenario' ? [brief.question] : brief.reflectionPrompts;
}

/** "step 2" or "steps 2 and 5", or nothing when no item is lacking. */
function placesOf<T>(noun: string, items: readonly T[], lacks: (item: T, index: number) => boolean): string {
  const places = items.flatMap((item, index) => (lacks(item, index) ? String(index + 1) : []));
  return places.length === 0 ? '' : `${noun}${places.length > 1 ? 's' : ''} ${listOf(places)}`;
}

/** What must still be done before the work can be handed in. The phone and the server both ask. */
export function stillToDo(
  brief: WrittenBrief,
  { texts, stepsDone, evidence }: Omit<WrittenWork, 'skillIds'>,
): string[] {
  const unanswered = placesOf('question', promptsOf(brief), (_, index) => !texts[index]?.trim());
  if (!asksForEvidence(brief)) return unanswered ? ['Write or say your answer.'] : [];

  const steps = brief.type === 'practical' ? brief.steps : [];
  const unticked = placesOf('step', steps, ({ id }) => !stepsDone.includes(id));
  const unproven = placesOf(
    'step',
    steps,
    (step) => step.needsEvidence && !evidence.some(({ stepId }) => stepId === step.id),
  );
  return [
    unticked && `Tick ${unticked}.`,
    unproven && `Add evidence to ${unproven}.`,
    brief.type === 'portfolio' && evidence.length === 0 ? 'Add a photo, a PDF or a note.' : '',
    unanswered && `Answer reflection ${unanswered}.`,
  ].filter(Boolean);
}
