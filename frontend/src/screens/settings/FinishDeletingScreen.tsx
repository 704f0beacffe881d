import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/shell/Screen';
import { DeleteButton } from '../../components/settings/DeleteButton';
import { useSignOut } from '../../hooks/app/useSignOut';

/** All that a half-deleted account can open. */
export function FinishDeletingScreen() {
  const signOut = useSignOut();
  return (
    <Screen
      title="Delete account"
      instruction="Press Finish deleting."
      footer={
        <>
          <DeleteButton label="Finish deleting" />
          <Button kind="quiet" label="Sign out" onPress={signOut.mutate} />
        </>
      }
    >
      <EmptyState
        icon="trash"
        hue="danger"
        title="Your account is partly deleted"
        message="You asked to delete it, and that did not finish. It cannot be opened again. When it is deleted, you can use the same email for a new account."
      />
    </Screen>
  );
}
