import { MESSAGES } from '@stepwell/domain/core/messages';
import { useOnline } from '../../hooks/app/useLearner';
import { Notice } from '../kit/Notice';

export function TutorOfflineBanner() {
  return useOnline() ? null : <Notice kind="offline" message={MESSAGES.tutorOffline} />;
}
