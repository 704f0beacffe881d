import type { ChoiceKey } from '@stepwell/domain/adaptation/planTeaching';
import type { RowWords } from '../kit/ListRow';

type Words = Required<RowWords>;

const words = (icon: Words['icon'], hue: Words['hue'], title: string, detail: string): Words => ({
  icon,
  hue,
  title,
  detail,
});

/** Each adaptation's name, and what it does. */
export const CHOICE_WORDS: Record<ChoiceKey, Words> = {
  diagramFirst: words('image', 'blue', 'Diagrams before text', 'A lesson opens with its picture.'),
  textFirst: words('book', 'amber', 'Text first', 'A lesson opens with its explanation.'),
  taskFirst: words('hand-left', 'teal', 'A task first', 'A lesson opens with something to try.'),
  shortSessions: words('timer', 'amber', '10-minute sessions', 'No session is longer than this.'),
  oneThingOnScreen: words(
    'phone-portrait',
    'blue',
    'One thing on screen',
    'Each part goes away when you finish it. Decoration is hidden.',
  ),
  variedTasks: words('shuffle', 'purple', 'Varied tasks', 'You never get three of one kind in a row.'),
  smallRewards: words('star', 'amber', 'Small rewards', 'You are rewarded during a session.'),
  audioFirst: words('headset', 'pink', 'Read aloud first', 'The sentence being read is marked.'),
  readableText: words('text', 'accent', 'Clearer font', 'Letters and lines have more space.'),
  creamPage: words('color-palette', 'amber', 'Cream page', 'A warm background has less glare.'),
  visualPathway: words('footsteps', 'teal', 'Pathway in pictures', 'A drawing shows where you are.'),
  fixedStructure: words(
    'map',
    'teal',
    'Same structure every time',
    'An agenda comes first. Nothing changes without asking.',
  ),
  plainWording: words('chatbox', 'blue', 'Plain wording', 'Sentences are short and literal.'),
  explicitInstructions: words('checkbox', 'good', 'Exact instructions', 'Every screen says what to do.'),
  stepByStep: words('reorder-four', 'purple', 'One step at a time', 'You choose when to see the next step.'),
  extraRecaps: words('refresh', 'pink', 'Extra recaps', 'The last lesson is summed up before the next.'),
  visualNumbers: words(
    'stats-chart',
    'blue',
    'Numbers as pictures',
    'Questions come with number lines and bars.',
  ),
  calculator: words('calculator', 'teal', 'Calculator', 'It is there unless working by hand is the skill.'),
  noTimePressure: words('cafe', 'good', 'No time pressure', 'Nothing is timed.'),
  examplesFirst: words('list', 'accent', 'Worked examples first', 'You see every step before you try.'),
  pauseBeforeAnswer: words('pause', 'amber', 'Check fast answers', 'Stepwell asks if you are sure.'),
  tryBeforeHints: words('bulb', 'purple', 'Try before a hint', 'You are invited to try first.'),
  workExamples: words('briefcase', 'good', 'Links to work', 'Your tutor shows how ideas are used in a job.'),
  bestTime: words('sunny', 'amber', 'Your best time of day', 'Stepwell suggests it when you plan.'),
};
