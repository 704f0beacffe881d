import type { BundleState } from '../../hooks/downloads/useBundle';
import { ErrorNotice, Notice } from '../kit/Notice';

const BEING_WRITTEN =
  'Some of this is new, so the AI is writing it. You can close Stepwell. The download carries on when you next open it.';

export function DownloadNotice({ state: { writing, error } }: { state: BundleState }) {
  if (!writing) return <ErrorNotice error={error} />;
  return writing.problem ? (
    <Notice kind="warning" message={`${writing.problem} This download will carry on by itself.`} />
  ) : (
    <Notice icon="create" message={BEING_WRITTEN} />
  );
}
