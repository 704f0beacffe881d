import { workView } from '@stepwell/domain/teams/reviewViews';
import { WorkReview } from '../../components/assessments/WorkReview';
import { Button } from '../../components/kit/Button';
import { ListCard } from '../../components/kit/Card';
import { FormTextField } from '../../components/kit/FormTextField';
import { Row } from '../../components/kit/Layout';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { Loadable } from '../../components/kit/Loadable';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { QueuedRow } from '../../components/teams/ReviewTab';
import { useReview } from '../../hooks/teams/useReview';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

export function ReviewWorkScreen({
  route: {
    params: { teamId, reviewId },
  },
}: PropsOf<'ReviewWork'>) {
  const source = useTeamView(workView, { view: 'work', teamId, reviewId }, 'still');
  const { control, decide, deciding, error, unsaved, loadFile } = useReview(teamId, reviewId);
  return (
    <Screen
      title="Review work"
      instruction="Read the work. At the end, press Sign off to pass it. To ask for changes, write a comment and press Return."
      back
    >
      <Loadable source={source}>
        {({ queued, work }) => (
          <>
            <ListCard>
              <QueuedRow work={queued} />
            </ListCard>
            <WorkReview work={work} loadFile={loadFile} />
            <Section title="Your decision">
              {queued.own ? (
                <Notice
                  icon="lock-closed"
                  message="You cannot sign off your own work. It waits until someone else manages this team."
                />
              ) : (
                <>
                  <FormTextField
                    control={control}
                    name="comment"
                    label="Comment"
                    hint="They will see this. If you return the work, say what to change."
                    lines={3}
                  />
                  <ErrorNotice error={error} />
                  <Row stacks>
                    <Button
                      kind="secondary"
                      icon="arrow-undo"
                      label="Return"
                      style={{ flexGrow: 1 }}
                      busy={deciding === 'return'}
                      onPress={() => decide(queued, false)}
                    />
                    <Button
                      icon="checkmark"
                      label="Sign off"
                      style={{ flexGrow: 1 }}
                      busy={deciding === 'signOff'}
                      onPress={() => decide(queued, true)}
                    />
                  </Row>
                </>
              )}
            </Section>
          </>
        )}
      </Loadable>
      <LeaveGuard when={unsaved} message="Your comment has not been sent." />
    </Screen>
  );
}
