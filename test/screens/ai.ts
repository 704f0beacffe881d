import { submitAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { keyPointMarker } from '../../dev/standIns/keyPointMarker';
import { assessmentUrl } from '../browser/support/assessments';
import { ports, press, shown, signIn } from '../browser/support/fixtures';
import { claimModel, holdTutorCalls, NOT_ASKED_YET, sendMessage } from '../browser/support/tutor';
import type { Tour } from './tour';

export const aiTour: Tour = async ({ page, learner, capture }) => {
  async function scrollTo(words: string, name: string) {
    await shown(page, words).first().scrollIntoViewIfNeeded();
    await capture(name);
  }
  const sam = await learner();
  const food = await startPathway(ports, sam, 'food-safety');
  const assessmentId = 'food-safety-birthday-table';
  await submitAttempt(ports, sam, food, assessmentId);
  await claimModel(page);
  await signIn(page, sam, assessmentUrl(food.pathway, assessmentId));
  await press(page, /^Ready to mark/);
  await scrollTo('Ask the AI to mark it', 'unmarked');
  await press(page, 'Ask the AI to mark it');
  await scrollTo('Can an AI read', 'question');

  const answerCall = await holdTutorCalls(page);
  await page.goto(`/session/${food.pathway.id}`);
  await sendMessage(page, 'Is a hair in the soup a hazard?');
  await answerCall(NOT_ASKED_YET);
  await scrollTo('Can an AI read', 'question-in-chat');
  await press(page, 'Allow the AI');
  await answerCall({ text: 'Yes. Which type of hazard is it?', notice: null });
  await scrollTo('Report this reply', 'reply');

  await page.goto('/settings');
  await scrollTo('AI replies and marking', 'setting');

  await submitAttempt({ ...ports, marker: keyPointMarker }, sam, food, assessmentId, { shareRight: 0.75 });
  await page.goto(assessmentUrl(food.pathway, assessmentId));
  await press(page, /^Not passed yet/);
  await press(page, 'Report this mark');
  await scrollTo('This mark is sent', 'report');
};
