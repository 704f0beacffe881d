import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { screen } from '@testing-library/react-native';
import { gesturesFor } from '../../../test/support/gestures';
import { MAIN_BUTTON, questionShownIn } from '../../../test/support/sessionScreen';
import { labelled, press, settle, textIn, type, until } from './fingers';

async function answerRightly(questions: Question[]) {
  const question = questionShownIn(textIn(screen.getByLabelText('This step')), questions);
  for (const { name, text } of gesturesFor(showQuestion(question, ''), rightResponse(question)))
    await (text === undefined ? press(name) : type(name, text));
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
