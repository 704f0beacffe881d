import { Notice } from '../kit/Notice';

export const NO_LESSONS = {
  title: 'No lessons yet',
  message:
    'You can take this goal as self-study, beside a course, a job or a book. Rate its topics, plan and log your study, make revision cards and keep evidence.',
};

export function NoLessonsNotice() {
  return <Notice icon="book" {...NO_LESSONS} />;
}
