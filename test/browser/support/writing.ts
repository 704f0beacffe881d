import type { Page } from '@playwright/test';

const WRITING = { status: 'writing', passed: 4, wanted: 9, problem: null, retryInMs: 0 };
export const OUTAGE =
  'The AI that writes this course is not answering. Failed tries do not use your allowance.';

/** The test stack has no model, so this holds back a built-in course's parts as if they were being written. */
export async function holdWriting(page: Page) {
  const course = { written: [] as string[], problem: null as string | null, overdue: false };
  const writing = () =>
    course.problem
      ? { ...WRITING, status: 'stopped', problem: course.problem }
      : { ...WRITING, overdue: course.overdue };
  await page.route(/\/(getCourseParts|getQuiz)$/, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    const parts = result.parts?.map((part) => (course.written.includes(part.kind) ? part : null));
    const held = parts && !parts.includes(null) ? result : { parts, writing: writing() };
    await route.fulfill({ response, json: { result: held } });
  });
  return course;
}
