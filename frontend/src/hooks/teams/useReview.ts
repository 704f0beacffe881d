import { zodResolver } from '@hookform/resolvers/zod';
import { decisionSchema } from '@stepwell/domain/teams/changes';
import { evidenceView } from '@stepwell/domain/teams/reviewViews';
import { queueView, type QueuedWork } from '@stepwell/domain/teams/views';
import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';
import { callKey } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { useChangeTeam } from './useChangeTeam';

/** A manager's comment and decision on one piece of work, and the way to its files. */
export function useReview(teamId: string, reviewId: string, passStands: boolean) {
  const go = useGo();
  const toast = useToast();
  const { server, queryClient } = useLearner();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(decisionSchema),
    defaultValues: { approved: true, comment: '' },
  });
  const approving = useWatch({ control, name: 'approved' });
  const { mutate, isPending, isSuccess, error } = useChangeTeam(() => {
    // Otherwise the queue would show this work again until it had been read afresh.
    void queryClient.resetQueries({ queryKey: [...callKey(queueView), { view: 'queue' }] });
    const unsigned = passStands ? 'Reply sent. Their pass stands.' : 'Returned with your comment.';
    toast.show(approving ? 'Signed off.' : unsigned);
    go.backTo('Team', { teamId, tab: 'review' });
  });

  return {
    control,
    error,
    deciding: isPending && (approving ? 'signOff' : 'return'),
    unsaved: formState.dirtyFields.comment === true && !isPending && !isSuccess,
    decide({ attemptId }: QueuedWork, approved: boolean) {
      if (isPending) return;
      setValue('approved', approved);
      void handleSubmit((decision) => mutate({ action: 'decide', teamId, reviewId, attemptId, decision }))();
    },
    loadFile: useCallback(
      (fileId: string) => server.call(evidenceView, { view: 'evidence', teamId, reviewId, fileId }),
      [server, teamId, reviewId],
    ),
  };
}
