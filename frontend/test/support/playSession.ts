import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse } from '@stepwell/domain/questions/score';
import { screen } from '@testing-library/react-native';
import { MAIN_BUTTON, questionShownIn } from '../../../test/support/sessionScreen';
import { labelled, press, settle, textIn, type, until } from './fingers';

async function answerRightly(questions: Question[]) {
  const question = questionShownIn(textIn(screen.getByLabelText('This step')), questions);
  for (const part of rightResponse(question))
    await (question.type === 'number' ? type(/^Your answer/, part) : press(part));
}

export async function playToSummary(questions: Question[]) {
  for (;;) {
    const button = (await until('the main button', () => labelled(MAIN_BUTTON)[0])).props.accessibilityLabel;
    await settle();
    if (button === 'Done') return;
    if (button === 'Check') await answerRightly(questions);
    await press(button);
    if (button === 'Finish') await screen.findByLabelText('Done');
  }
}
