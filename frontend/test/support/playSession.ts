import { rightResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import type { Askable } from '@stepwell/domain/templates/template';
import { screen, within } from '@testing-library/react-native';
import { gesturesFor } from '../../../test/support/gestures';
import { MAIN_BUTTON, OPEN_QUESTION, questionShownIn } from '../../../test/support/sessionScreen';
import { labelled, press, settle, type, until } from './fingers';

async function answerRightly(questions: Askable[]) {
  const question = questionShownIn(
    within(screen.getByLabelText('This step')).getByTestId(OPEN_QUESTION).props.testID,
    questions,
  );
  for (const { name, text } of gesturesFor(showQuestion(question, ''), rightResponse(question)))
    await (text === undefined ? press(name) : type(name, text));
}

export async function playToSummary(questions: Askable[]) {
  for (;;) {
    const button = (await until('the main button', () => labelled(MAIN_BUTTON)[0])).props.accessibilityLabel;
    await settle();
    if (button === 'Done') return;
    if (button === 'Check') await answerRightly(questions);
    await press(button);
    if (button === 'Finish') await screen.findByLabelText('Done');
  }
}
