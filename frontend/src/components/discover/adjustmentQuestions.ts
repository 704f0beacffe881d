import type { Adjustment } from '@stepwell/domain/adaptation/teachingPlan';
import { CHOICE_WORDS } from '../adaptation/choiceWords';
import type { IconName } from '../kit/Icon';
import type { RowWords } from '../kit/ListRow';

export interface AdjustmentQuestion {
  sets: Adjustment;
  question: string;
  yes: RowWords;
  no: RowWords;
}

function ask(
  sets: Adjustment,
  question: string,
  yes: string,
  no: string,
  noIcon: IconName,
): AdjustmentQuestion {
  const { icon, hue } = CHOICE_WORDS[sets];
  return { sets, question, yes: { title: yes, icon, hue }, no: { title: no, icon: noIcon, hue: 'pink' } };
}

export const ASK_ABOUT = {
  focus: ask(
    'shortSessions',
    'How long can you focus without a break?',
    'Up to 10 minutes',
    'I will choose the length',
    'hourglass',
  ),
  rewards: ask(
    'smallRewards',
    'Do small rewards keep you going?',
    'Yes, give me stars',
    'No, leave them out',
    'remove-circle',
  ),
  examples: ask(
    'examplesFirst',
    'What helps with a new kind of problem?',
    'Seeing one solved first',
    'Working it out myself',
    'construct',
  ),
  structure: ask(
    'fixedStructure',
    'Do you like to know what is coming?',
    'Yes, tell me first',
    'No, start at once',
    'play',
  ),
  wording: ask(
    'plainWording',
    'Which wording is easier for you?',
    'Short, plain sentences',
    'Full paragraphs',
    'document-text',
  ),
  steps: ask(
    'stepByStep',
    'How much do you like to see at once?',
    'One step at a time',
    'The whole idea',
    'albums',
  ),
  numbers: ask(
    'visualNumbers',
    'Do pictures help you with numbers?',
    'Yes, draw them',
    'Numbers are enough',
    'calculator',
  ),
  font: ask(
    'readableText',
    'Which letters are easier to read?',
    'Wider, with more space',
    'The standard letters',
    'book',
  ),
};
