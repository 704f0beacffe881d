import type { Page } from '@playwright/test';
import { nextAttemptNumber, readAttemptContext } from '@stepwell/backend/assessments/attempts';
import { bankKeys, questionsToIssue } from '@stepwell/backend/assessments/quizBanks';
import { findPaper, questionsOn } from '@stepwell/backend/assessments/sealedPapers';
import { userRef } from '@stepwell/backend/core/documents';
import { readParts } from '@stepwell/backend/courses/store';
import { ATTEMPTS, attemptSchema } from '@stepwell/domain/assessments/attempt';
import { drawQuiz } from '@stepwell/domain/assessments/draw';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { createLearner } from '../../../dev/seed/learners';
import { builtInGoal } from '../../../dev/seed/pathways';
import { assignedPathwayCourse, assignGoal, createTeam } from '../../../dev/seed/teamCalls';
import { daysFromToday, expect, ports, press, shown } from './fixtures';
import { respond } from './session';

export const assessmentUrl = (pathway: Pathway, assessmentId: string) =>
  `/assessment/${pathway.id}/${assessmentId}`;

export async function assignedTo(member, manager?, terms = {}) {
  const team = await createTeam(
    ports,
    manager ?? (await createLearner(ports, { name: 'Priya Nair' })),
    'Harbour Kitchen',
    [member],
  );
  const goal = await builtInGoal(ports, 'food-safety');
  const key = await assignGoal(ports, team, { ...goal, dueDate: daysFromToday(30), ...terms });
  return { ...team, course: await assignedPathwayCourse(ports, member, key) };
}

export async function storedAttempts({ uid }: { uid: string }) {
  const { docs } = await userRef(ports.db, uid).collection(ATTEMPTS).orderBy('submittedAt').get();
  return docs.map((snapshot) => attemptSchema.parse(snapshot.data()));
}

/** The questions of the learner's next attempt, with their keys. An assigned quiz must have been opened. */
export async function nextPaper(
  { id: pathwayId, userId }: Pathway,
  assessmentId: string,
): Promise<Question[]> {
  const key = { userId, pathwayId, assessmentId };
  const context = await readAttemptContext(ports.db, key);
  const { pathway, assessment } = context;
  if (pathway.assignment) return questionsOn(ports.db, await findPaper(ports.db, context));
  const parts = await readParts(ports.db, pathway.courseId, bankKeys(assessment, false));
  return drawQuiz(
    questionsToIssue(
      parts.flatMap((part) => part ?? []),
      pathway,
    ),
    userId,
    await nextAttemptNumber(ports.db, key),
  );
}

/** Answers an open quiz from the question at `from`, the first `right` of them rightly, and stops at the review page. */
export async function answerQuiz(page: Page, paper: Question[], { from = 0, right = paper.length } = {}) {
  for (const [place, question] of [...paper.entries()].slice(from)) {
    await expect(shown(page, `Question ${place + 1} of ${paper.length}`)).toBeVisible();
    await respond(page, question, place < right ? rightResponse(question) : wrongResponse(question));
    await press(page, /^(Next|Review answers)$/);
  }
}

export async function writeAnswers(page: Page, texts: string[]) {
  for (const [place, text] of texts.entries()) await page.getByRole('textbox').nth(place).fill(text);
}

export const fileOf = (name: string, start: string, bytes = start.length) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.concat([Buffer.from(start)], bytes),
});

export async function chooseFiles(page: Page, button: string, ...files: ReturnType<typeof fileOf>[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(files);
}

export async function addNote(page: Page, button: string, text: string) {
  await press(page, button);
  await page.getByRole('textbox', { name: 'Your note' }).fill(text);
  await press(page, 'Add note');
}

/** An Exif block that says "turn a quarter clockwise", and gives a latitude of 51° 30′ north. */
const EXIF = Buffer.from(
  [
    'ffe10064457869660000', // The segment and its name
    '4d4d002a000000080002', // Big-endian, with two tags
    '011200030000000100060000', // Orientation 6
    '88250004000000010000002600000000', // Where the GPS tags are
    '000200010002000000024e000000', // North
    '00020005000000030000004400000000', // Where the latitude is
    '00000033000000010000001e000000010000000000000001',
  ].join(''),
  'hex',
);

/** A portrait photo as a phone stores it: 3,000 by 2,000 pixels on its side, with tags. */
export async function sidewaysPhoto(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('This browser cannot draw.');
    for (const [band, colour] of ['teal', 'wheat', 'tomato'].entries()) {
      pen.fillStyle = colour;
      pen.fillRect(band * 1000, 0, 1000, 2000);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1] ?? '';
  });
  const jpeg = Buffer.from(base64, 'base64');
  return {
    name: 'Worktop.jpeg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]),
  };
}

/** Makes one decision of a scenario in stages, and goes on if a button is named. */
export async function decide(page: Page, choice: RegExp, onward?: string) {
  await page.getByRole('radio', { name: choice }).click();
  await press(page, 'Do this');
  if (onward) await press(page, onward);
}

/** Ticks every key point, and the mistake that is named. */
export async function markMyself(page: Page, mistake?: RegExp) {
  await press(page, 'Mark it myself');
  do {
    await press(page, 'Next');
    const points = page
      .getByRole('group', { name: /in your answer/ })
      .getByRole('checkbox', { checked: false });
    await points.first().waitFor();
    while ((await points.count()) > 0) await points.first().click();
    for (const box of mistake ? await page.getByRole('checkbox', { name: mistake }).all() : [])
      await box.click();
  } while (await page.getByRole('button', { name: 'Next', exact: true }).isVisible());
  await press(page, 'See my result');
}

/** Says which skill a portfolio shows. */
export const tickFirstSkill = (page: Page) => page.getByRole('checkbox').first().click();
