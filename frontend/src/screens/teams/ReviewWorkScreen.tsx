import { isQueriedPass } from '@stepwell/domain/assessments/wayForward';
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

const PASS_STANDS =
  'Nobody loses a pass by querying its mark, so you cannot return this. You can sign it off in your name, or only reply. The mark stays either way.';

export function ReviewWorkScreen({
  route: {
    params: { teamId, reviewId },
  },
}: PropsOf<'ReviewWork'>) {
  const source = useTeamView(workView, { view: 'work', teamId, reviewId }, 'still');
  const passStands = !!source.data && isQueriedPass(source.data.work, source.data.work.passMark);
  const { control, decide, deciding, error, unsaved, loadFile } = useReview(teamId, reviewId, passStands);
  return (
    <Screen
      title="Review work"
      instruction={`Read the work. At the end, press Sign off. If it is not good enough, write a comment and press ${passStands ? 'Reply only' : 'Return'}.`}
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
                  message="You cannot sign off your own work. Another manager or an assessor can."
                />
              ) : (
                <>
                  {passStands && <Notice title="They have passed already" message={PASS_STANDS} />}
                  <FormTextField
                    control={control}
                    name="comment"
                    label="Comment"
                    hint={`They will see this. ${passStands ? 'If you do not sign it off, say why.' : 'If you return the work, say what to change.'}`}
                    lines={3}
                  />
                  <ErrorNotice error={error} />
                  <Row stacks>
                    <Button
                      kind="secondary"
                      icon={passStands ? 'chatbubble' : 'arrow-undo'}
                      label={passStands ? 'Reply only' : 'Return'}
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
