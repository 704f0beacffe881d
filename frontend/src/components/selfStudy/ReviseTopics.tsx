import { roundOnTopics } from '@stepwell/domain/selfStudy/round';
import { Round, ROUND_TITLE } from './Round';
import { WithNotebook } from './WithNotebook';

/** The Mind Palace's "Revise now", for concepts that came from self-study. */
export function ReviseTopics({ pathwayId, topicIds }: { pathwayId: string; topicIds: string[] }) {
  return (
    <WithNotebook pathwayId={pathwayId} title={ROUND_TITLE}>
      {(notebook) => {
        const topics = notebook.topics.filter(({ id }) => topicIds.includes(id));
        return <Round notebook={notebook} items={roundOnTopics(topics, notebook.cards)} />;
      }}
    </WithNotebook>
  );
}
