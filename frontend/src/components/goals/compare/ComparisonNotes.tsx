import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import type { Pair } from './measures';

/** What the weeks do and do not count. A notice that both courses carry is shown once. */
export function ComparisonNotes({ pair }: { pair: Pair }) {
  const [first, second] = pair;
  if (pair.every(({ goal }) => goal.goalType === 'job')) return null;
  const notices =
    first.notice === second.notice
      ? [{ title: 'About both courses', message: first.notice }]
      : pair.map(({ goal, notice }) => ({ title: `About the course for ${goal.title}`, message: notice }));
  return (
    <>
      <Text variant="small" tone="quiet">
        “At your pace” counts Stepwell’s lessons only. Getting the real qualification takes longer.
      </Text>
      {notices.map(
        ({ title, message }) => !!message && <Notice key={message} title={title} message={message} />,
      )}
    </>
  );
}
