import type { Adjustment, TeachingPlan } from './teachingPlan';

const LEAD_LINES: Record<TeachingPlan['lead'], string[]> = {
  audio: [],
  text: [],
  diagram: ['Where it helps, describe a simple picture that the learner can imagine or sketch.'],
  task: ['Give the learner something small to try first, then explain why it works.'],
};

const ADJUSTMENT_LINES: [Adjustment, string][] = [
  ['shortSessions', 'Keep each reply brief.'],
  ['oneThingOnScreen', 'Make one point or ask one question at a time.'],
  ['variedTasks', 'Vary what you ask the learner to do from one turn to the next.'],
  ['smallRewards', 'Point out each small success, and say exactly what went well.'],
  ['audioFirst', 'Your reply is read aloud. Write for the ear, with no tables or symbols.'],
  ['readableText', 'Use short paragraphs and common words. Never comment on spelling.'],
  ['fixedStructure', 'Use the same order in every reply. Ask before you change topic or activity.'],
  ['plainWording', 'Use short, literal sentences, with no idioms, metaphors or sarcasm.'],
  ['explicitInstructions', 'End by saying exactly what the learner should do next.'],
  ['stepByStep', 'Give one small step, then wait for the learner before the next.'],
  ['extraRecaps', 'Recap the last point in one sentence before you add a new one.'],
  ['visualNumbers', 'Explain numbers with a number line, a bar or everyday objects.'],
  ['calculator', 'A calculator is welcome, unless working by hand is the skill being taught.'],
  ['noTimePressure', 'Never mention speed or time.'],
  ['examplesFirst', 'Show a worked example of a similar problem before you ask the learner to try.'],
  ['pauseBeforeAnswer', 'Ask the learner for their reason before you confirm an answer.'],
  ['tryBeforeHints', 'Invite a first try before you give a hint.'],
  ['workExamples', 'Where it fits, show how the idea is used at work.'],
];

/**
 * The plan as instructions for a model, one sentence each. None names a condition or holds the learner's
 * own words. `jobTitle` is the catalogue's title for `plan.careerJobId`.
 */
export function adjustmentsFor(plan: TeachingPlan, jobTitle?: string): string[] {
  return [
    ...LEAD_LINES[plan.lead],
    ...ADJUSTMENT_LINES.filter(([key]) => plan[key]).map(([, line]) => line),
    ...(jobTitle ? [`The job that the learner is aiming for is: ${jobTitle}.`] : []),
  ];
}
