import { useToast } from '../../components/kit/Toast';
import { copyText } from '../../services/teams/copyText';
import { sendText } from '../../services/teams/sendText';

/** `what` names the text in the message that follows, as in "Code copied." */
export function useCopy() {
  const toast = useToast();
  const sayCopied = (what: string) => toast.show(`${what} copied.`);
  return {
    copy: (what: string, text: string) => void copyText(text).then(() => sayCopied(what), toast.failure),
    share: (what: string, text: string) =>
      void sendText(text).then((outcome) => outcome === 'copied' && sayCopied(what), toast.failure),
  };
}
