import { useState } from 'react';

/** Runs a sign-in step and keeps its error. There is no query client before an account is open. */
export function useSignInStep() {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  async function run(action: () => Promise<unknown>): Promise<void> {
    if (state.busy) return;
    setState({ busy: true });
    await action().then(
      () => setState({ busy: false }),
      (error) => setState({ busy: false, error }),
    );
  }
  return { ...state, run };
}
