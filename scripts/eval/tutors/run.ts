// Usage: npm run eval:tutor -- mrbench.json
import { modelForCommand } from '@stepwell/backend/model/environment';
import { announcesAnswer, givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import { runCommand } from '../../runCommand';
import { readDialogues, type Dialogue } from './dialogues';
import { outOf, runTutor } from './evaluate';

function guardFigures(dialogues: Dialogue[]) {
  const replies = dialogues.flatMap(({ question, replies }) =>
    replies.map(({ text, reveals }) => ({
      reveals,
      held: question ? givesAnswerAway(text, question) : announcesAnswer(text),
    })),
  );
  const heldOf = (...labels: string[]) =>
    outOf(replies.filter(({ reveals }) => labels.includes(reveals)).map(({ held }) => held));
  return {
    'Revealing, caught': heldOf('rightAnswer', 'wrongAnswer'),
    'Right answer only': heldOf('rightAnswer'),
    'Good, blocked': heldOf('nothing'),
  };
}

function printGuard(all: Dialogue[]) {
  const groups = {
    All: all,
    'With a key': all.filter(({ question }) => question),
    'No key': all.filter(({ question }) => !question),
  };
  const rows = Object.entries(groups).flatMap(([name, dialogues]) =>
    ['whole', 'tuning', 'held out'].map((part) => [
      `${name}, ${part}`,
      guardFigures(dialogues.filter(({ half }) => part === 'whole' || half === part)),
    ]),
  );
  console.log('The answer guard, on the file’s labelled replies. In the app, a question always has its key.');
  console.table(Object.fromEntries(rows));
}

runCommand(async () => {
  const path = process.argv[2];
  if (!path) throw new Error('Give the file to read: npm run eval:tutor -- mrbench.json');
  const model = modelForCommand(process.env);
  const dialogues = readDialogues(path);
  printGuard(dialogues);
  if (!model)
    return console.log('The tutor was not run. Set AI_BASE_URL, AI_MODEL and AI_API_KEY to run it.');
  console.log(`The tutor, with ${model.id}, on the dialogues that have a key.`);
  console.table(await runTutor(model, dialogues));
});
